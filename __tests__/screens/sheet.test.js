import {device} from '../support/fakes/device';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, sees, mentions} = screenTest();

const openSheet = async fields => {
  await app.seed(async bakery => {
    const {cake} = await stockKitchen(fields)(bakery);
    await bakery.addPayment(cake);
  });
  await app.tap('order-row');
  await app.tap('order-pdf');
};

test('the sheet has every field and scaled line, but no cost or margin', async () => {
  await openSheet({notes: 'No nuts'});
  const wanted = [
    'Rivera',
    'Wed 13 Jan 2027',
    '25 servings',
    '2,500 g (2.5 kg)',
    'Enquiry',
    'No nuts',
    '100.00 USD',
    '40.00 USD',
    '60.00 USD',
  ];
  await mentions('sheet', ...wanted);
  await app.tap('sheet-share');
  const [{name, text}] = device.sharedFiles;
  expect(name).toBe('Birthday cake.pdf');
  wanted.forEach(part => expect(text).toContain(part));
  expect(text.match(/[\d.]+ USD/g)).toHaveLength(3);
  expect(text).toContain('size: letter');
});

test('excluded lines are still printed, on A4 where that is the paper', async () => {
  device.locale = {
    decimal: ',',
    group: '.',
    country: 'DE',
    uses24HourClock: true,
  };
  await openSheet({currency: 'EUR'});
  await app.tap('sheet-save');
  expect(device.savedFiles[0].text).toMatch(/size: a4.*Flour.*2\.500 g/s);
  await sees('toast', 'PDF saved');
});

test('her text stays text, in the page and in the file name', async () => {
  await openSheet({
    title: '../<script>alert(1)</script>',
    notes: '<img src=x> $t(common.save)',
  });
  await app.tap('sheet-share');
  const [{name, text}] = device.sharedFiles;
  expect(name).not.toMatch(/[/<>]/);
  expect(text).not.toMatch(/<script|<img/);
  expect(text).toContain('$t(common.save)');
});

test('dismissing changes nothing, and a failure is named', async () => {
  await openSheet();
  device.dismissSave = true;
  await app.tap('sheet-save');
  expect(device.savedFiles).toEqual([]);
  await sees(/^(toast|dialog)$/);
  device.pdfFault = 'rejects';
  await app.tap('sheet-share');
  await mentions('dialog', 'The PDF could not be made');
});

test("a cancelled order's sheet asks for no money", async () => {
  await app.seed(stockKitchen({stage: 'cancelled'}));
  await app.tap('filter-past');
  await app.tap('order-row');
  await app.tap('order-pdf');
  await mentions('sheet', 'BalanceNothing owed');
});
