import fc from 'fast-check';
import {withAmount} from '../../src/domain/costing/lineCost';
import {newId} from '../../src/domain/newId';
import {withHours} from '../../src/domain/orders/orderRecord';
import {withoutPart} from '../../src/domain/orders/snapshots';
import {movesFrom} from '../../src/domain/orders/stages';
import {UNIT_CODES} from '../../src/domain/units/convert';
import {removeIngredient} from '../../src/store/commands/ingredients';
import {moveOrder} from '../../src/store/commands/orders';
import {putRecipe, removeRecipe} from '../../src/store/commands/recipes';
import {
  selectAllOrders,
  selectIngredients,
  selectRecipes,
  selectRecipesUsing,
} from '../../src/store/selectors';
import {fraction} from '../domain/properties';
import {openKitchen} from './kitchen';

// Random histories of a bakery. An edit is [name, data], and names its records
// by a number that `pick` wraps around whatever exists by then.

export const pick = (records, n) => records[n % records.length];
export const ordersOf = kitchen => selectAllOrders(kitchen.getState());
export const ingredientsOf = kitchen => selectIngredients(kitchen.getState());
const recipesOf = kitchen => selectRecipes(kitchen.getState());

const decimals = (min, max) =>
  fc
    .integer({min, max: max * 10000})
    .map(n => `${Math.floor(n / 10000)}.${String(n % 10000).padStart(4, '0')}`);

const index = fc.nat(99);
const plain = fields => fc.record(fields, {noNullPrototype: true});
export const servings = fc.integer({min: 1, max: 1000});
const currency = fc.constantFrom(
  'USD',
  'USD',
  'USD',
  'USD',
  'USD',
  'KWD',
  'JPY',
);
const unit = fc.constantFrom(...UNIT_CODES);

const pack = plain({
  currency,
  packPrice: decimals(0, 50),
  packQty: decimals(5000, 1500),
  packUnit: unit,
  densityGPerMl: fc.option(decimals(1000, 2)),
});

const recipe = plain({
  baseServings: fc.integer({min: 1, max: 60}),
  lines: fc.array(fc.tuple(index, decimals(1, 500), unit), {
    minLength: 1,
    maxLength: 5,
  }),
});

const costs = plain({
  servings,
  hourlyRate: decimals(0, 40),
  decorationCost: decimals(0, 30),
  overheadCost: decimals(0, 10),
  marginPct: decimals(0, 94),
});

const newOrder = fc.tuple(index, currency, decimals(0, 9), costs);

const linesFor = (kitchen, lines) =>
  lines.map(([n, amount, lineUnit]) => [
    pick(ingredientsOf(kitchen), n),
    amount,
    lineUnit,
  ]);

// Recipes that use the ingredient go first, since they block its deletion.
export const deleteIngredient = async (kitchen, {id}) => {
  for (const user of selectRecipesUsing(kitchen.getState(), id)) {
    await kitchen.dispatch(removeRecipe(user.id));
  }
  await kitchen.dispatch(removeIngredient(id));
};

const addRecipe = (kitchen, {baseServings, lines}) =>
  kitchen.addRecipe({baseServings, lines: linesFor(kitchen, lines)});

const addOrder = (kitchen, [n, orderCurrency, labourHours, fields]) =>
  kitchen.addOrder({
    recipe: pick(recipesOf(kitchen), n),
    currency: orderCurrency,
    labourHours,
    ...fields,
  });

const PANTRY_EDITS = {
  repack: [
    fc.tuple(index, pack),
    (kitchen, [n, fields]) =>
      kitchen.editIngredient(pick(ingredientsOf(kitchen), n), fields),
  ],
  rename: [
    index,
    (kitchen, n) =>
      kitchen.editIngredient(pick(ingredientsOf(kitchen), n), {
        name: `Renamed ${n}`,
      }),
  ],
  replaceIngredient: [
    fc.tuple(index, pack, recipe),
    async (kitchen, [n, fields, replacement]) => {
      await deleteIngredient(kitchen, pick(ingredientsOf(kitchen), n));
      await kitchen.addIngredient({name: `Replacement ${n}`, ...fields});
      await addRecipe(kitchen, replacement);
    },
  ],
  rewriteRecipe: [
    fc.tuple(index, recipe),
    (kitchen, [n, {baseServings, lines}]) =>
      kitchen.dispatch(
        putRecipe({
          recipe: {...pick(recipesOf(kitchen), n), baseServings},
          lines: linesFor(kitchen, lines).map(([{id}, amount, lineUnit]) => ({
            id: newId(),
            ingredientId: id,
            amount,
            unit: lineUnit,
          })),
        }),
      ),
  ],
};

// These take the order to change.
const ORDER_EDITS = {
  recost: [
    fc.tuple(costs, fc.nat(600)),
    (kitchen, target, [fields, minutes]) =>
      kitchen.editOrder(target, ({order}) => ({
        order: withHours({...order, ...fields}, fraction(minutes).div(60)),
      })),
  ],
  addPart: [
    fc.tuple(index, fc.option(servings.map(String))),
    (kitchen, target, [n, own]) =>
      kitchen.addPart(target, pick(recipesOf(kitchen), n), own),
  ],
  dropFirstPart: [
    fc.constant(null),
    (kitchen, target) =>
      kitchen.editOrder(target, ({order, lines}) => {
        if (order.parts.length === 1) return {};
        const cake = withoutPart({parts: order.parts, lines}, 0);
        return {order: {...order, parts: cake.parts}, lines: cake.lines};
      }),
  ],
  changeAmount: [
    fc.tuple(index, fc.integer({min: 1, max: 900})),
    (kitchen, target, [n, sevenths]) =>
      kitchen.editOrder(target, ({lines}) => ({
        lines: lines.map(line =>
          line === pick(lines, n)
            ? withAmount(line, fraction(sevenths).div(7))
            : line,
        ),
      })),
  ],
  pay: [
    fc.tuple(
      fc.integer({min: 1, max: 300}),
      fc.constantFrom('deposit', 'payment', 'refund'),
    ),
    (kitchen, target, [amount, kind]) =>
      kitchen.addPayment(target, {amount, kind}),
  ],
  move: [
    fc.tuple(index, fc.boolean()),
    (kitchen, {id}, [n, holdsPrice]) => {
      const stages = Object.values(
        movesFrom(kitchen.record('orders', id).stage),
      ).filter(Boolean);
      return kitchen.dispatch(moveOrder(id, pick(stages, n), {holdsPrice}));
    },
  ],
  freeze: [
    fc.constant(null),
    (kitchen, target) =>
      kitchen.record('orders', target.id).stage === 'cancelled'
        ? null
        : kitchen.advanceTo(target, 'baking'),
  ],
};

const editsFrom = table =>
  fc.oneof(
    ...Object.entries(table).map(([name, [data]]) =>
      fc.tuple(fc.constant(name), data),
    ),
  );

export const pantryEdit = editsFrom(PANTRY_EDITS);
export const orderEdit = editsFrom(ORDER_EDITS);

export const editPantry = (kitchen, [name, data]) =>
  PANTRY_EDITS[name][1](kitchen, data);
export const editOrder = (kitchen, order, [name, data]) =>
  ORDER_EDITS[name][1](kitchen, order, data);

export const histories = plain({
  packs: fc.array(pack, {minLength: 2, maxLength: 5}),
  recipes: fc.array(recipe, {minLength: 1, maxLength: 3}),
  orders: fc.array(newOrder, {minLength: 2, maxLength: 3}),
  edits: fc.array(fc.tuple(index, fc.oneof(pantryEdit, orderEdit, orderEdit)), {
    maxLength: 20,
    size: 'max',
  }),
});

// Resolves with the kitchen as the history leaves it.
export const liveThrough = async ({packs, recipes, orders, edits}) => {
  const kitchen = await openKitchen();
  for (const [n, fields] of packs.entries())
    await kitchen.addIngredient({name: `Ingredient ${n}`, ...fields});
  for (const fields of recipes) await addRecipe(kitchen, fields);
  for (const fields of orders) await addOrder(kitchen, fields);
  for (const [n, edit] of edits) {
    await (edit[0] in PANTRY_EDITS
      ? editPantry(kitchen, edit)
      : editOrder(kitchen, pick(ordersOf(kitchen), n), edit));
  }
  return kitchen;
};
