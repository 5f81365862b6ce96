import {priceOrder} from '../../domain/costing/orderPrice';
import {
  followIngredient,
  losesLine,
  sameCostBasis,
} from '../../domain/costing/priceChanges';
import {timestamp} from '../../domain/dates';
import {hasLivePrices} from '../../domain/orders/stages';
import Problem from '../../domain/Problem';
import {RECORDS} from '../../domain/rules/recordRules';
import {withoutRecord, withRecord} from '../../storage/shelves';
import {
  selectCurrentOrders,
  selectPricedRecipeLines,
  selectRecipesUsing,
  selectRecord,
  selectWholeOrder,
} from '../selectors';
import {withOrder} from './orders';
import {queued, write} from './queued';

const savedForm = (state, {id}) => selectRecord(state, 'ingredients', id);

const ordersAtStake = (state, ingredient) =>
  savedForm(state, ingredient)
    ? selectCurrentOrders(state)
        .filter(({stage}) => hasLivePrices(stage))
        .map(({id}) => id)
    : [];

const ordersReached = (state, ingredient) => {
  const before = savedForm(state, ingredient);
  return ordersAtStake(state, ingredient)
    .map(id => selectWholeOrder(state, id))
    .map(saved => ({
      saved,
      lines: followIngredient(saved.lines, before, ingredient),
    }))
    .filter(({saved, lines}) => lines !== saved.lines);
};

const checked = ingredient => {
  const now = timestamp();
  return RECORDS.ingredients({createdAt: now, ...ingredient, updatedAt: now});
};

// The record as saving these fields would leave it.
const editedForm = (state, fields) =>
  checked({...savedForm(state, fields), ...fields});

export const withIngredient = (shelves, ingredient) =>
  withRecord(shelves, 'ingredients', checked(ingredient));

// What saving would do: the recipes that would lose a line, and each open order
// whose cost would change, before and after.
export const previewIngredient = fields =>
  queued(async ({getState, loadOrders}) => {
    const ingredient = editedForm(getState(), fields);
    const before = savedForm(getState(), ingredient);
    if (!before || sameCostBasis(before, ingredient))
      return {recipes: [], orders: []};
    await loadOrders(ordersAtStake(getState(), ingredient));
    const state = getState();
    return {
      recipes: selectRecipesUsing(state, ingredient.id).filter(({id}) => {
        const lines = selectPricedRecipeLines(state, id);
        // A recipe is costed in the currency that the line had.
        return losesLine(
          lines,
          followIngredient(lines, before, ingredient),
          before.currency,
        );
      }),
      orders: ordersReached(state, ingredient)
        .map(({saved: {order, lines: linesBefore}, lines}) => ({
          order,
          losesLine: losesLine(linesBefore, lines, order.currency),
          before: priceOrder(order, linesBefore),
          after: priceOrder(order, lines),
        }))
        .filter(
          change =>
            change.losesLine ||
            !change.before.subtotal.equals(change.after.subtotal),
        ),
    };
  });

// Open orders take the new price in the same write.
export const putIngredient = fields =>
  write({
    orders: state => ordersAtStake(state, fields),
    change: state => {
      const ingredient = editedForm(state, fields);
      return ordersReached(state, ingredient).reduce(
        (shelves, {saved, lines}) => withOrder(shelves, saved, {lines}),
        withRecord(state.shelves, 'ingredients', ingredient),
      );
    },
  });

export const rememberUnit = (id, lastUnit) =>
  write({
    change: state =>
      withRecord(
        state.shelves,
        'ingredients',
        RECORDS.ingredients({...savedForm(state, {id}), lastUnit}),
      ),
  });

// Order lines keep the ingredient's name and price, so none has to change.
export const removeIngredient = id =>
  write({
    change: state => {
      if (selectRecipesUsing(state, id).length)
        throw new Problem('ingredientInUse');
      return withoutRecord(state.shelves, 'ingredients', id);
    },
  });
