import {generatePDF} from 'react-native-html-to-pdf';
import {saveCopyOf} from './documentPicker';
import {safeFileName} from './safeFileName';
import {discardWithFolder, moveTo, newScratchPath} from './scratchFiles';
import {failAs} from './serviceError';
import {openShareSheet} from './shareSheet';

const PDF_TYPE = 'application/pdf';
const PAPER_POINTS = {
  letter: {width: 612, height: 792},
  a4: {width: 595, height: 842},
};
// Only iOS reads this. Android takes its margins from the page's @page rule.
const IOS_MARGIN_POINTS = 36;
// Android gives up by itself after 30 seconds; iOS never does.
const RENDER_TIMEOUT_MS = 35000;

let lastRender = Promise.resolve();

const renderInTime = (html, paper) => {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(reject, RENDER_TIMEOUT_MS);
    generatePDF({
      html,
      // A new name each time: iOS resolves even when its write fails, and an
      // older sheet must never be found in this one's place.
      fileName: `sheet-${Date.now()}`,
      ...PAPER_POINTS[paper],
      padding: IOS_MARGIN_POINTS,
      bgColor: '#FFFFFF',
    }).then(resolve, reject);
  })
    .catch(failAs('renderFailed'))
    .finally(() => clearTimeout(timer));
};

const renderToScratch = async ({html, title, paper}) => {
  const {filePath} = await renderInTime(html, paper);
  const path = await newScratchPath(safeFileName(title, 'pdf'));
  await moveTo(filePath, path);
  return path;
};

// The library has one web view, and so takes one job at a time.
const renderInTurn = sheet => {
  const render = lastRender.then(() => renderToScratch(sheet));
  lastRender = render.catch(() => {});
  return render;
};

// The file stays, since the receiving app reads it after the sheet closes.
export const sharePdf = async sheet => {
  const path = await renderInTurn(sheet);
  await openShareSheet(path, PDF_TYPE).catch(failAs('shareFailed'));
};

export const savePdf = async sheet => {
  const path = await renderInTurn(sheet);
  try {
    return await saveCopyOf(path, PDF_TYPE);
  } finally {
    await discardWithFolder(path);
  }
};
