import {backup, expected} from '../fixtures/costingCases.json';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

const AMOUNTS = [
  'ingredients',
  'labour',
  'subtotal',
  'suggested',
  'paid',
  'balance',
  'profit',
];

const grouped = figure => figure.replace(/\B(?=(\d{3})+\.)/g, ',');

// The fixture's figures were worked out apart from the app, in exact fractions.
test("a backup restored through the file chooser shows each order's figures", async () => {
  const {app, baker, sees} = await newApp();
  await baker.restoreBackup(JSON.stringify(backup));
  expect(expected).toHaveLength(backup.orders.length);

  for (const [at, figures] of expected.entries()) {
    const {currency} = backup.orders[at];
    await app.type('home-search', figures.title);
    await app.tap('order-row', figures.title);
    for (const name of AMOUNTS) {
      const text = `${grouped(figures[name])} ${currency}`;
      await sees(
        `cost-${name}`,
        name === 'balance' ? text.replace(/^-(.*)/, '$1 overpaid') : text,
      );
    }
    expect(
      (await app.texts('cost-excluded')).map(text => parseInt(text, 10)),
    ).toEqual(figures.excluded ? [figures.excluded] : []);
    await app.tap('header-back');
  }
});
