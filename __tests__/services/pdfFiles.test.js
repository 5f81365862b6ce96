import {generatePDF} from 'react-native-html-to-pdf';
import {savePdf, sharePdf} from '../../src/services/pdfFiles';
import {newScratchPath} from '../../src/services/scratchFiles';
import {openShareSheet as shareOnAndroid} from '../../src/services/shareSheet.android';
import {device, resetDevice} from '../support/fakes/device';

const sheet = {html: '<p>Flour</p>', title: 'Zoë 50% / ケーキ', paper: 'a4'};
const pdf = {name: 'Zoë 50 ケーキ.pdf', text: '<p>Flour</p>'};

beforeEach(resetDevice);
afterEach(() => jest.useRealTimers());

test('a shared sheet has her title, and stays for the receiving app', async () => {
  expect(await sharePdf(sheet)).toBeUndefined();
  await sharePdf({...sheet, html: '<p>Sugar</p>'});
  expect(device.sharedFiles).toEqual([pdf, {...pdf, text: '<p>Sugar</p>'}]);
  expect(device.files.size).toBe(2);
});

test('sheets left by an earlier launch are removed', async () => {
  jest.resetModules();
  const phone = require('../support/fakes/device').device;
  phone.files.set('/app cache/outgoing/1-1/Old.pdf', Buffer.from('old'));

  await require('../../src/services/pdfFiles').sharePdf(sheet);
  expect([...phone.files.values()].map(String)).toEqual([sheet.html]);
});

test("Android's share sheet gets the file, and its outcome is no failure", async () => {
  const path = await newScratchPath(pdf.name);
  device.files.set(path, Buffer.from(pdf.text));
  await shareOnAndroid(path, 'application/pdf');
  expect(device.sharedFiles).toEqual([pdf]);
});

test('a share sheet that cannot open is a failure', async () => {
  device.failShare = true;
  await expect(sharePdf(sheet)).rejects.toMatchObject({code: 'shareFailed'});
});

test('saving, dismissing and failing each leave no file behind', async () => {
  expect(await savePdf(sheet)).toBe('saved');
  device.failSave = true;
  await expect(savePdf(sheet)).rejects.toMatchObject({code: 'writeFailed'});
  device.dismissSave = true;
  expect(await savePdf(sheet)).toBe('dismissed');

  expect(device.savedFiles).toEqual([pdf]);
  expect(device.files.size).toBe(0);
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('%s paper is %d by %d points, and white', async (paper, width, height) => {
  await savePdf({...sheet, paper});
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({width, height, bgColor: '#FFFFFF'}),
  );
});

test('two sheets asked for at once are rendered in turn', async () => {
  await Promise.all([sharePdf(sheet), savePdf({...sheet, html: 'Second'})]);
  expect(device.sharedFiles).toEqual([pdf]);
  expect(device.savedFiles).toEqual([{...pdf, text: 'Second'}]);
});

test.each([
  ['rejects', 'renderFailed'],
  ['hangs', 'renderFailed'],
  ['writesNothing', 'writeFailed'],
])('a renderer that %s fails that sheet only', async (fault, code) => {
  jest.useFakeTimers();
  device.pdfFault = fault;
  const failure = sharePdf(sheet).catch(error => error);
  await jest.runAllTimersAsync();
  expect(await failure).toMatchObject({code});

  device.pdfFault = null;
  await sharePdf(sheet);
  expect(device.sharedFiles).toEqual([pdf]);
});
