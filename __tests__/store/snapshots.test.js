import {withAmount} from '../../src/domain/costing/lineCost';
import {
  recipeDifferences,
  recipeFromPart,
} from '../../src/domain/orders/snapshots';
import {putRecipe} from '../../src/store/commands/recipes';
import {
  selectPricedRecipeLines,
  selectRecipeLines,
} from '../../src/store/selectors';
import {fraction} from '../domain/properties';
import {deleteIngredient} from './histories';
import {openWithCake} from './kitchen';

describe('the differences from an edited recipe, at the order’s size', () => {
  const differencesAfter = async (
    {kitchen, recipe, order},
    fields,
    editLines,
  ) => {
    const lines = editLines(selectRecipeLines(kitchen.getState(), recipe.id));
    await kitchen.dispatch(putRecipe({recipe: {...recipe, ...fields}, lines}));
    const amounts = uses => uses.map(({value, unit}) => `${value} ${unit}`);
    return recipeDifferences(
      order.parts[0],
      (await kitchen.wholeOrder(order.id)).lines,
      kitchen.record('recipes', recipe.id),
      selectPricedRecipeLines(kitchen.getState(), recipe.id),
      order.servings,
    ).map(({name, before, after}) => [name, amounts(before), amounts(after)]);
  };

  test('name what was changed, removed and added, and the order stays as it was', async () => {
    const cake = await openWithCake();
    const oil = await cake.kitchen.addIngredient({name: 'Oil', packUnit: 'l'});
    expect(
      await differencesAfter(cake, {}, ([flour]) => [
        {...flour, amount: '800'},
        {id: 'oil', ingredientId: oil.id, amount: '1', unit: 'cup'},
      ]),
    ).toEqual([
      ['Flour', ['2500 g'], ['2000 g']],
      ['Butter', ['1250 g'], []],
      ['Oil', [], ['2.5 cup']],
    ]);
    expect(await cake.kitchen.figures(cake.order)).toMatchObject({
      ingredients: '25',
    });
  });

  test('are none for the same recipe written for twice the servings', async () => {
    const doubled = lines =>
      lines.map(line => withAmount(line, fraction(line.amount).mul(2)));
    expect(
      await differencesAfter(await openWithCake(), {baseServings: 20}, doubled),
    ).toEqual([]);
  });

  test('are none when only the order’s lines and the recipe’s notes changed', async () => {
    const cake = await openWithCake();
    await cake.kitchen.editOrder(cake.order, ({lines}) => ({
      lines: lines.slice(1),
    }));
    expect(
      await differencesAfter(cake, {notes: 'Sift twice'}, lines => lines),
    ).toEqual([]);
  });
});

describe('a recipe made from an order’s part', () => {
  const saveAsRecipe = async (kitchen, {id}) => {
    const {order, lines} = await kitchen.wholeOrder(id);
    const draft = recipeFromPart(
      'Rivera sponge',
      order.parts[0],
      lines,
      kitchen.ingredientsById(),
    );
    await kitchen.dispatch(putRecipe(draft));
    return kitchen.record('recipes', draft.recipe.id);
  };

  test('has the adjusted amounts exactly', async () => {
    const {kitchen, order} = await openWithCake();
    await kitchen.editOrder(order, ({lines: [flour, butter]}) => ({
      lines: [withAmount(flour, fraction('1000/3')), butter],
    }));
    const fresh = await kitchen.addOrder({
      recipe: await saveAsRecipe(kitchen, order),
      servings: 30,
    });
    expect(await kitchen.figures(fresh)).toMatchObject({ingredients: '26'});
    expect(kitchen.ingredientsById().size).toBe(2);
  });

  test('brings a deleted ingredient back once, at its last price', async () => {
    const {kitchen, order, butter} = await openWithCake();
    await deleteIngredient(kitchen, butter);
    await saveAsRecipe(kitchen, order);
    await saveAsRecipe(kitchen, order);
    expect([...kitchen.ingredientsById().values()]).toMatchObject([
      {name: 'Flour'},
      {
        name: 'Butter',
        currency: 'USD',
        packPrice: '4.0000',
        packQty: '250.0000',
        packUnit: 'g',
      },
    ]);
  });

  test('is refused for a line with neither an ingredient nor a price', async () => {
    const {kitchen, order} = await openWithCake();
    await kitchen.editOrder(order, ({lines}) => ({
      lines: [{...lines[0], ingredientId: null, basis: null}],
    }));
    await expect(saveAsRecipe(kitchen, order)).rejects.toMatchObject({
      code: 'lineWithoutPrice',
      params: {name: 'Flour'},
    });
  });
});
