import {costByCurrency} from '../../src/domain/costing/lineCost';
import {previewIngredient} from '../../src/store/commands/ingredients';
import {selectPricedRecipeLines} from '../../src/store/selectors';
import {openKitchen, openWithCake} from './kitchen';

const recipeCosts = (kitchen, {id}) =>
  costByCurrency(selectPricedRecipeLines(kitchen.getState(), id)).map(
    ({currency, total}) => `${total} ${currency}`,
  );

const preview = async (kitchen, ingredient) => {
  const {recipes, orders} = await kitchen.dispatch(
    previewIngredient(ingredient),
  );
  return {
    recipes: recipes.map(({id}) => id),
    orders: orders.map(({order, losesLine, before, after}) => ({
      id: order.id,
      losesLine,
      suggested: [before, after].map(({suggested}) => String(suggested)),
    })),
  };
};

test.each([
  ['1.00', '1000', 'g', '250', '0.25 USD'],
  ['12.00', '12', 'pc', '1', '1 USD'],
])(
  'at %s per %s %s, %s cost %s',
  async (packPrice, packQty, packUnit, amount, cost) => {
    const kitchen = await openKitchen();
    const ingredient = await kitchen.addIngredient({
      packPrice,
      packQty,
      packUnit,
    });
    const recipe = await kitchen.addRecipe({
      lines: [[ingredient, amount, packUnit]],
    });
    expect(recipeCosts(kitchen, recipe)).toEqual([cost]);
  },
);

test('a recipe has one cost for each currency, and an order leaves the others out', async () => {
  const {kitchen, recipe, order, butter} = await openWithCake();
  await kitchen.editIngredient(butter, {currency: 'EUR'});
  expect(recipeCosts(kitchen, recipe)).toEqual(['2 USD', '8 EUR']);
  expect(await kitchen.figures(order)).toMatchObject({
    ingredients: '5',
    excluded: ['Butter'],
  });
});

describe('the preview of an ingredient’s edit', () => {
  test('lists the open orders that a new price reaches, and saves nothing', async () => {
    const {kitchen, order, recipe, butter} = await openWithCake();
    await kitchen.advanceTo(await kitchen.addOrder({recipe}), 'baking');
    expect(await preview(kitchen, {...butter, packPrice: '5.4000'})).toEqual({
      recipes: [],
      orders: [{id: order.id, losesLine: false, suggested: ['100', '110']}],
    });
    expect(await kitchen.figures(order)).toMatchObject({suggested: '100'});
  });

  test.each([{packUnit: 'pc'}, {packUnit: 'ml'}, {currency: 'EUR'}])(
    'names what would lose a line to %j',
    async changes => {
      const {kitchen, order, recipe, butter} = await openWithCake();
      expect(await preview(kitchen, {...butter, ...changes})).toEqual({
        recipes: [expect.any(String), recipe.id],
        orders: [{id: order.id, losesLine: true, suggested: ['100', '71.43']}],
      });
    },
  );

  test.each([
    {name: 'Best butter'},
    {packPrice: '16.0000', packQty: '1.0000', packUnit: 'kg'},
    {id: 'new'},
  ])('is empty for %j, which changes no cost', async changes => {
    const {kitchen, butter} = await openWithCake();
    expect(await preview(kitchen, {...butter, ...changes})).toEqual({
      recipes: [],
      orders: [],
    });
  });
});

test('a new price reaches open orders that a launch left on disk', async () => {
  const {kitchen, order, recipe, butter} = await openWithCake();
  for (let count = 0; count < 90; count++)
    await kitchen.addOrder({recipe, customerId: order.customerId});
  const relaunched = await kitchen.restart();
  await relaunched.addIngredient({...butter, packPrice: '5.4000'});
  expect(relaunched.record('orders', order.id).remembered.price).toBe(
    '110.0000',
  );
});
