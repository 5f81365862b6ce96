import {movesFrom} from '../../src/domain/orders/stages';
import {moveOrder, undoMove} from '../../src/store/commands/orders';
import {openKitchen, openWithCake} from './kitchen';

const DEARER_BUTTER = {packPrice: '5.4000'};

test.each([
  ['enquiry', {advance: 'confirmed', cancel: 'cancelled'}],
  ['confirmed', {advance: 'baking', back: 'enquiry', cancel: 'cancelled'}],
  ['baking', {advance: 'decorating', back: 'confirmed', cancel: 'cancelled'}],
  ['decorating', {advance: 'ready', back: 'baking', cancel: 'cancelled'}],
  ['ready', {advance: 'delivered', back: 'decorating', cancel: 'cancelled'}],
  ['delivered', {back: 'ready'}],
  ['cancelled', {reopen: 'enquiry'}],
])('from %s the moves are %j', (stage, moves) => {
  expect(movesFrom(stage)).toEqual(moves);
});

test.each([
  ['enquiry', 'baking'],
  ['confirmed', 'confirmed'],
  ['delivered', 'cancelled'],
])('an order in %s cannot move to %s', async (from, to) => {
  const {kitchen, order} = await openWithCake();
  await kitchen.advanceTo(order, from);
  await expect(kitchen.dispatch(moveOrder(order.id, to))).rejects.toMatchObject(
    {code: 'noSuchMove'},
  );
  expect(kitchen.record('orders', order.id).stage).toBe(from);
});

test.each([
  ['enquiry', '32'],
  ['confirmed', '32'],
  ['baking', '25'],
  ['delivered', '25'],
])(
  'in %s, dearer butter leaves the ingredients at %s',
  async (stage, ingredients) => {
    const {kitchen, order, butter} = await openWithCake();
    await kitchen.advanceTo(order, stage);
    await kitchen.editIngredient(butter, DEARER_BUTTER);
    expect(await kitchen.figures(order)).toMatchObject({ingredients});
  },
);

test('freezing keeps a cost that four decimals per gram cannot hold', async () => {
  const kitchen = await openKitchen();
  const flour = await kitchen.addIngredient({
    packPrice: '0.5200',
    packQty: '1500.0000',
    packUnit: 'g',
  });
  const order = await kitchen.addOrder({
    recipe: await kitchen.addRecipe({lines: [[flour, '1500.0000', 'g']]}),
  });
  await kitchen.advanceTo(order, 'baking');
  expect(await kitchen.figures(order)).toMatchObject({ingredients: '0.52'});
});

test('cancelling freezes the costs, and reopening takes today’s', async () => {
  const {kitchen, order, butter} = await openWithCake();
  await kitchen.dispatch(moveOrder(order.id, 'cancelled'));
  await kitchen.editIngredient(butter, DEARER_BUTTER);
  expect(await kitchen.figures(order)).toMatchObject({suggested: '100'});
  await kitchen.dispatch(moveOrder(order.id, 'enquiry'));
  expect(await kitchen.figures(order)).toMatchObject({suggested: '110'});
});

describe('undo', () => {
  test('puts back the frozen prices that going back from baking replaced', async () => {
    const {kitchen, order, butter} = await openWithCake();
    await kitchen.addPayment(order);
    await kitchen.advanceTo(order, 'baking');
    await kitchen.editIngredient(butter, DEARER_BUTTER);
    const before = await kitchen.wholeOrder(order.id);

    await kitchen.dispatch(moveOrder(order.id, 'confirmed'));
    expect(await kitchen.figures(order)).toMatchObject({ingredients: '32'});
    await kitchen.dispatch(undoMove());

    expect(await kitchen.wholeOrder(order.id)).toEqual(before);
    expect(await (await kitchen.restart()).wholeOrder(order.id)).toEqual(
      before,
    );
  });

  test('lets go of a price held on confirming', async () => {
    const {kitchen, order} = await openWithCake();
    await kitchen.dispatch(
      moveOrder(order.id, 'confirmed', {holdsPrice: true}),
    );
    await kitchen.dispatch(undoMove());
    expect(kitchen.record('orders', order.id)).toEqual(order);
  });

  test.each([
    ['another write', kitchen => kitchen.addCustomer()],
    ['an undo', kitchen => kitchen.dispatch(undoMove())],
  ])('is gone after %s', async (_, next) => {
    const {kitchen, order} = await openWithCake();
    await kitchen.dispatch(moveOrder(order.id, 'cancelled'));
    await next(kitchen);
    await expect(kitchen.dispatch(undoMove())).rejects.toMatchObject({
      code: 'nothingToUndo',
    });
  });
});
