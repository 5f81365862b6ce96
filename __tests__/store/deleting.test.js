import {removeCustomer} from '../../src/store/commands/customers';
import {removeIngredient} from '../../src/store/commands/ingredients';
import {removeOrder} from '../../src/store/commands/orders';
import {removeRecipe} from '../../src/store/commands/recipes';
import {selectRecipeLines, selectRecipesUsing} from '../../src/store/selectors';
import {openWithCake} from './kitchen';

test('an ingredient cannot be deleted while a recipe uses it', async () => {
  const {kitchen, flour, recipe} = await openWithCake();
  await expect(
    kitchen.dispatch(removeIngredient(flour.id)),
  ).rejects.toMatchObject({code: 'ingredientInUse'});
  expect(selectRecipesUsing(kitchen.getState(), flour.id)).toEqual([recipe]);
});

test('an order keeps the name and cost of a deleted recipe and ingredient', async () => {
  const {kitchen, flour, recipe, order} = await openWithCake();
  await kitchen.dispatch(removeRecipe(recipe.id));
  await kitchen.dispatch(removeIngredient(flour.id));

  const {order: saved, lines} = await kitchen.wholeOrder(order.id);
  expect(selectRecipeLines(kitchen.getState(), recipe.id)).toEqual([]);
  expect(kitchen.record('ingredients', flour.id)).toBeUndefined();
  expect(saved.sourceRecipeName).toBe('Sponge');
  expect(lines.map(line => line.ingredientName)).toEqual(['Flour', 'Butter']);
  expect(await kitchen.figures(order)).toMatchObject({ingredients: '25'});
});

test('a customer can be deleted only once their orders are', async () => {
  const {kitchen, order} = await openWithCake();
  const removal = removeCustomer(order.customerId);
  await expect(kitchen.dispatch(removal)).rejects.toMatchObject({
    code: 'customerHasOrders',
  });
  await kitchen.dispatch(removeOrder(order.id));
  await kitchen.dispatch(removal);
  expect(kitchen.record('customers', order.customerId)).toBeUndefined();
});

test('an order takes its own lines and payments with it', async () => {
  const {kitchen, order, recipe} = await openWithCake();
  const other = await kitchen.addOrder({recipe});
  await kitchen.addPayment(order);
  await kitchen.addPayment(other);
  await kitchen.dispatch(removeOrder(order.id));

  const {orderLines, payments} = JSON.parse(await kitchen.exportText());
  expect([...orderLines, ...payments].map(({orderId}) => orderId)).toEqual([
    other.id,
    other.id,
    other.id,
  ]);
  await expect(kitchen.addPayment(order)).rejects.toMatchObject({
    code: 'orderGone',
  });
});
