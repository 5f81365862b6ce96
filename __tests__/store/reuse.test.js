import {costThenAndNow} from '../../src/domain/costing/priceChanges';
import {thenAndNow} from '../../src/domain/orders/reuse';
import {choosePrices} from '../../src/store/commands/orders';
import {putSettings} from '../../src/store/commands/settings';
import {selectSettings} from '../../src/store/selectors';
import {deleteIngredient} from './histories';
import {openWithCake} from './kitchen';

const compare = async (kitchen, {id}) => {
  const {order, lines} = await kitchen.wholeOrder(id);
  return thenAndNow(
    order,
    costThenAndNow(lines, order.currency, kitchen.ingredientsById()),
    selectSettings(kitchen.getState()),
  );
};

// A delivered order, reused after butter went from 4.00 to 5.40.
const reuseAfterPriceRise = async () => {
  const cake = await openWithCake();
  await cake.kitchen.advanceTo(cake.order, 'delivered');
  await cake.kitchen.editIngredient(cake.butter, {packPrice: '5.4000'});
  return {...cake, reuse: await cake.kitchen.reuse(cake.order)};
};

test('the notes and the agreed price come along only on request', async () => {
  const carried = {notes: 'No nuts', agreedPrice: '90.0000'};
  const {kitchen, order} = await openWithCake(carried);
  expect(await kitchen.reuse(order)).toMatchObject({
    notes: '',
    agreedPrice: null,
  });
  expect(
    await kitchen.reuse(order, {keepsNotes: true, keepsPrice: true}),
  ).toMatchObject(carried);
});

test('resizing scales every part, and neither labour nor decoration', async () => {
  const {kitchen, order, recipe} = await openWithCake();
  await kitchen.addPart(order, recipe, '10');
  expect(
    await kitchen.figures(await kitchen.reuse(order, {servings: 40})),
  ).toMatchObject({
    partCosts: ['40', '16'],
    labour: '30',
    decoration: '10',
  });
});

test('there is nothing to compare where nothing changed and no default rate is set', async () => {
  const {kitchen, order} = await openWithCake();
  expect(await compare(kitchen, await kitchen.reuse(order))).toBeNull();
});

test('then and now names each changed cost, the rate, the overhead and both prices', async () => {
  const {kitchen, reuse} = await reuseAfterPriceRise();
  await kitchen.dispatch(
    putSettings({defaultHourlyRate: '18.5', defaultOverhead: '12'}),
  );
  const {ingredients, costs, before, after} = await compare(kitchen, reuse);
  expect(
    ingredients.map(
      change => `${change.name} ${change.before} ${change.after}`,
    ),
  ).toEqual(['Butter 20 27']);
  expect(costs).toEqual([
    {field: 'hourlyRate', before: '15.0000', after: '18.5000'},
    {field: 'overheadCost', before: '5.0000', after: '12.0000'},
  ]);
  expect([before.suggested, after.suggested].map(String)).toEqual([
    '100',
    '130',
  ]);
});

test('lower defaults are not today’s prices', async () => {
  const {kitchen, order} = await openWithCake();
  await kitchen.dispatch(
    putSettings({defaultHourlyRate: '10', defaultOverhead: '1'}),
  );
  expect(await compare(kitchen, order)).toBeNull();
});

test('a default rate in another currency is not today’s rate', async () => {
  const {kitchen, order} = await openWithCake();
  await kitchen.dispatch(
    putSettings({defaultCurrency: 'EUR', defaultHourlyRate: '20'}),
  );
  expect(await compare(kitchen, order)).toBeNull();
});

test.each([
  ['old', '100'],
  ['today', '110'],
])(
  'choosing %s prices gives %s, and leaves the source alone',
  async (choice, suggested) => {
    const {kitchen, order, reuse} = await reuseAfterPriceRise();
    await kitchen.editOrder(reuse, saved => ({
      order: {...saved.order, awaitsPriceChoice: true},
    }));
    await kitchen.dispatch(choosePrices(reuse.id, {prices: choice}));
    expect(await kitchen.figures(reuse)).toMatchObject({suggested});
    expect(kitchen.record('orders', reuse.id).awaitsPriceChoice).toBe(false);
    expect(await kitchen.figures(order)).toMatchObject({suggested: '100'});
  },
);

test('a later price edit reaches a reuse, but a new name does not reprice it', async () => {
  const {kitchen, reuse, butter} = await reuseAfterPriceRise();
  await kitchen.editIngredient(butter, {name: 'Best butter'});
  expect(await kitchen.figures(reuse)).toMatchObject({ingredients: '25'});
  await kitchen.editIngredient(butter, {packPrice: '6.0000'});
  expect(await kitchen.figures(reuse)).toMatchObject({ingredients: '35'});
});

test('a deleted ingredient keeps its last known price among today’s', async () => {
  const {kitchen, reuse, flour} = await reuseAfterPriceRise();
  await deleteIngredient(kitchen, flour);
  await kitchen.dispatch(choosePrices(reuse.id, {prices: 'today'}));
  expect(await kitchen.figures(reuse)).toMatchObject({
    ingredients: '32',
    excluded: [],
  });
});
