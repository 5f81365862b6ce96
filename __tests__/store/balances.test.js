import {totalsByCurrency, urgencyOf} from '../../src/domain/orders/standing';
import {moveOrder} from '../../src/store/commands/orders';
import {removePayment} from '../../src/store/commands/payments';
import {selectAllOrders, selectCurrentOrders} from '../../src/store/selectors';
import {openWithCake} from './kitchen';

test('the balance follows deposits, refunds, edits and deletions', async () => {
  const {kitchen, order} = await openWithCake();
  const balance = async () => (await kitchen.figures(order)).balance;
  const deposit = await kitchen.addPayment(order, {amount: '40'});
  expect(await balance()).toBe('60');
  const refund = await kitchen.addPayment(order, {
    amount: '10',
    kind: 'refund',
  });
  expect(await balance()).toBe('70');
  await kitchen.addPayment(order, {...deposit, amount: '120'});
  expect(await balance()).toBe('-10');
  await kitchen.dispatch(removePayment(refund));
  expect(await balance()).toBe('-20');
});

test('a delivered order leaves Home once it is paid to the cent', async () => {
  const {kitchen, order} = await openWithCake({agreedPrice: '249.98'});
  await kitchen.advanceTo(order, 'delivered');
  await kitchen.addPayment(order, {amount: '179.99'});
  expect(selectCurrentOrders(kitchen.getState())).toHaveLength(1);
  await kitchen.addPayment(order, {amount: '69.99'});
  expect(await kitchen.figures(order)).toMatchObject({balance: '0'});
  expect(selectCurrentOrders(kitchen.getState())).toEqual([]);
});

test('the currency cannot change while there are payments', async () => {
  const {kitchen, order} = await openWithCake();
  await kitchen.addPayment(order);
  await expect(
    kitchen.editOrder(order, saved => ({
      order: {...saved.order, currency: 'EUR'},
    })),
  ).rejects.toMatchObject({code: 'currencyHasPayments'});
});

test('totals keep currencies, quotes and debts apart, and no overpayment offsets a debt', async () => {
  const {kitchen, recipe} = await openWithCake();
  const confirmed = async (currency, agreedPrice, amount) => {
    const order = await kitchen.addOrder({recipe, currency, agreedPrice});
    await kitchen.advanceTo(order, 'confirmed');
    await kitchen.addPayment(order, {amount});
    return order;
  };
  await confirmed('USD', '80', '30');
  await confirmed('USD', '20', '45');
  await confirmed('EUR', '70', '5');
  await kitchen.dispatch(
    moveOrder((await confirmed('GBP', '500', '1')).id, 'cancelled'),
  );

  expect(
    totalsByCurrency(selectAllOrders(kitchen.getState())).map(
      ({currency, owed, quoted}) => [currency, String(owed), String(quoted)],
    ),
  ).toEqual([
    ['EUR', '65', '0'],
    ['USD', '50', '100'],
  ]);
});

test.each([
  ['ready', '2027-01-04T12:01:00', true],
  ['ready', '2027-01-04T12:00:00', false],
  ['delivered', '2027-02-01T00:00:00', false],
  ['cancelled', '2027-02-01T00:00:00', false],
])(
  'whether a %s order due at noon on 4 January is overdue at %s: %s',
  (stage, now, overdue) => {
    expect(
      urgencyOf({stage, dueAt: '2027-01-04T12:00:00'}, now) === 'overdue',
    ).toBe(overdue);
  },
);

test('a yen price that ends in a half is settled by the amount shown', async () => {
  const {kitchen, order} = await openWithCake({
    currency: 'JPY',
    labourHours: '0',
    overheadCost: '1242.5',
    marginPct: '0',
  });
  expect(await kitchen.figures(order)).toMatchObject({
    suggested: '1252.5',
    balance: '1253',
  });
  await kitchen.addPayment(order, {amount: '1253'});
  expect(await kitchen.figures(order)).toMatchObject({balance: '0'});
});

test('a price that only rounding puts under its cost is not flagged', async () => {
  const {order} = await openWithCake({
    currency: 'KWD',
    overheadCost: '5.004',
    marginPct: '0',
  });
  expect(order.remembered).toMatchObject({
    price: '45.0000',
    isBelowCost: false,
  });
});
