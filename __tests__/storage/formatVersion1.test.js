import {priceOrder} from '../../src/domain/costing/orderPrice';
import {fixedText} from '../../src/domain/numbers/exact';
import {openBakery} from '../support/bakery';
import {
  bakeryWith,
  diskWith,
  fixtureText,
  ordersOf,
  recordsIn,
  recordsOf,
  sampleBackup,
} from './helpers/records';

// The two version 1 fixtures are never regenerated: every later version of the
// app must open them as they are.

const figuresOf = async (bakery, id) => {
  const {order, lines, payments} = await bakery.wholeOrder(id);
  const figures = priceOrder(order, lines, payments);
  const names = [
    'ingredients',
    'labour',
    'subtotal',
    'suggested',
    'paid',
    'balance',
    'profit',
  ];
  return {
    title: order.title,
    excluded: figures.excluded.length,
    ...Object.fromEntries(
      names.map(name => [name, fixedText(figures[name], 2)]),
    ),
  };
};

describe.each([
  [
    'stored data',
    () =>
      openBakery(
        diskWith(
          Object.entries(JSON.parse(fixtureText('storedVersion1.json'))),
        ),
      ),
  ],
  ['a backup', () => bakeryWith(sampleBackup())],
])('%s of version 1', (_, open) => {
  test('opens to its known figures', async () => {
    const bakery = await open();
    // (0.52 + 1.00) × 30/10 + 1.00 × (40/3)/4, then 2⅓ h at 15, 10 and 5.
    const costs = {
      excluded: 1,
      ingredients: '7.89',
      labour: '35.00',
      subtotal: '57.89',
    };
    expect(await figuresOf(bakery, 'wedding')).toEqual({
      ...costs,
      title: 'Wedding',
      suggested: '82.70',
      paid: '30.00',
      balance: '52.70',
      profit: '24.81',
    });
    expect(await figuresOf(bakery, 'birthday')).toEqual({
      ...costs,
      title: '誕生日',
      suggested: '115.79',
      paid: '0.00',
      balance: '115.79',
      profit: '57.90',
    });
    expect(ordersOf(bakery).map(order => order.remembered.balance)).toEqual([
      '52.7000',
      '115.7900',
    ]);
  });

  test('exports the same records, with every optional field', async () => {
    expect(await recordsOf(await open())).toEqual(
      recordsIn(fixtureText('backupVersion1.json')),
    );
  });
});

test('a backup without any optional field restores to its figures', async () => {
  const {backup, expected} = JSON.parse(fixtureText('costingCases.json'));
  const bakery = await (await bakeryWith(backup)).restart();
  const figures = await Promise.all(
    backup.orders.map(({id}) => figuresOf(bakery, id)),
  );
  expect(figures).toEqual(expected);
});
