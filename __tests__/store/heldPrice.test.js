import {withAmount} from '../../src/domain/costing/lineCost';
import {priceOrder} from '../../src/domain/costing/orderPrice';
import {outgrewAgreedPrice} from '../../src/domain/orders/heldPrice';
import {moveOrder} from '../../src/store/commands/orders';
import {putPayment} from '../../src/store/commands/payments';
import {fraction} from '../domain/properties';
import {openWithCake} from './kitchen';

const confirmHolding = (kitchen, {id}) =>
  kitchen.dispatch(moveOrder(id, 'confirmed', {holdsPrice: true}));

test('with the price held, dearer butter leaves the balance and lowers the profit', async () => {
  const {kitchen, order, butter} = await openWithCake();
  await confirmHolding(kitchen, order);
  await kitchen.addPayment(order, {amount: '40.0000'});
  await kitchen.editIngredient(butter, {packPrice: '5.4000'});
  expect(await kitchen.figures(order)).toMatchObject({
    price: '100',
    suggested: '110',
    balance: '60',
    profit: '23',
  });
});

test.each(['0.0000', '90.0000'])(
  'holding leaves an agreed price of %s as it is',
  async agreedPrice => {
    const {kitchen, order} = await openWithCake({agreedPrice});
    await confirmHolding(kitchen, order);
    expect(kitchen.record('orders', order.id).agreedPrice).toBe(agreedPrice);
  },
);

test('a price in yen is held at a whole yen, and can be paid off', async () => {
  const {kitchen, order} = await openWithCake({
    currency: 'JPY',
    labourHours: '0',
    decorationCost: '995',
  });
  const payment = {
    id: 'first',
    orderId: order.id,
    date: '2027-01-04',
    amount: '1429',
    kind: 'payment',
  };
  await kitchen.dispatch(putPayment(payment, {holdsPrice: true}));
  expect(await kitchen.figures(order)).toMatchObject({
    subtotal: '1000',
    suggested: '1428.57',
    price: '1429',
    balance: '0',
  });
});

describe('whether an edit outgrows the agreed price', () => {
  const outgrew = async (agreedPrice, fields, editLines = lines => lines) => {
    const {kitchen, order} = await openWithCake({agreedPrice});
    const saved = await kitchen.wholeOrder(order.id);
    const edited = {
      order: {...order, ...fields},
      lines: editLines(saved.lines),
    };
    return outgrewAgreedPrice(
      saved,
      edited,
      priceOrder(edited.order, edited.lines),
    );
  };

  test.each([
    {servings: 30},
    {labourHours: '3.0000'},
    {hourlyRate: '20.0000'},
    {decorationCost: '12.0000'},
    {overheadCost: '6.0000'},
    {marginPct: '40.0000'},
  ])('%j does', async fields => {
    expect(await outgrew('90.0000', fields)).toBe(true);
  });

  test('a changed amount does', async () => {
    expect(
      await outgrew('90.0000', {}, ([first, ...rest]) => [
        withAmount(first, fraction(900)),
        ...rest,
      ]),
    ).toBe(true);
  });

  test('reordered lines do not', async () => {
    expect(await outgrew('90.0000', {}, lines => [...lines].reverse())).toBe(
      false,
    );
  });

  test.each([
    ['new notes', '90.0000', {notes: 'No nuts'}],
    ['an order with no agreed price', null, {servings: 30}],
    [
      'a new size with a new price',
      '90.0000',
      {servings: 30, agreedPrice: '95.0000'},
    ],
    [
      'a change that meets the agreed price',
      '90.0000',
      {decorationCost: '3.0000'},
    ],
  ])('it does not for %s', async (_, agreedPrice, fields) => {
    expect(await outgrew(agreedPrice, fields)).toBe(false);
  });
});
