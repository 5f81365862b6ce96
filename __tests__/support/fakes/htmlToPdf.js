// react-native-html-to-pdf. The "PDF" that it writes is the HTML itself.
import {device, nativeError} from './device';

let converting = false;

export const generatePDF = jest.fn(async ({html, fileName}) => {
  if (converting) {
    throw nativeError('CONVERSION_IN_PROGRESS', 'Another is in progress');
  }
  if (device.pdfFault === 'hangs') {
    return new Promise(() => {});
  }
  converting = true;
  await Promise.resolve();
  converting = false;

  if (device.pdfFault === 'rejects') {
    throw nativeError('PDF_WRITE_FAILED', 'Error occurred generating the pdf');
  }
  const filePath = `/tmp/${fileName}.pdf`;
  if (device.pdfFault !== 'writesNothing') {
    device.files.set(filePath, Buffer.from(html));
  }
  return {filePath, numberOfPages: '1', base64: ''};
});
