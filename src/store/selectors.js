import {createSelector} from '@reduxjs/toolkit';
import {ascendingBy, bucketBy, indexById} from '../domain/collections';
import {pricedFrom} from '../domain/costing/lineCost';
import {costThenAndNow} from '../domain/costing/priceChanges';
import {createFormat} from '../domain/createFormat';
import {awaitsPrices, thenAndNow} from '../domain/orders/reuse';
import {isCurrent} from '../domain/orders/standing';
import {nameKey} from '../domain/search';
import {startingUnit} from '../domain/units/convert';
import {translate} from '../locales/i18n';
import {locate} from '../storage/shelves';

const everyRecordOf = type =>
  createSelector(
    state => state.shelves[type],
    // Several times quicker than flat().
    pages => [].concat(...pages),
  );

const sortedByName = selectAll =>
  createSelector(selectAll, records =>
    records.slice().sort(ascendingBy(nameKey)),
  );

const byDueDate = ascendingBy(order => order.dueAt);

const selectAllIngredients = everyRecordOf('ingredients');
const selectAllCustomers = everyRecordOf('customers');
const selectAllRecipeLines = everyRecordOf('recipeLines');
export const selectAllOrders = everyRecordOf('orders');

export const selectSession = state => state.session;
export const selectSettings = state => state.shelves.settings[0][0];
export const selectFormat = createSelector(
  state => state.locale,
  locale => createFormat(locale, translate),
);

export const selectIngredients = sortedByName(selectAllIngredients);
export const selectRecipes = sortedByName(everyRecordOf('recipes'));
export const selectCustomers = sortedByName(selectAllCustomers);
export const selectIngredientsById = createSelector(
  selectAllIngredients,
  indexById,
);
export const selectCustomersById = createSelector(
  selectAllCustomers,
  indexById,
);

export const selectRecord = (state, type, id) =>
  id ? locate(state.shelves[type], id)?.record : undefined;

export const countRecords = (shelves, type) =>
  shelves[type].reduce((count, page) => count + page.length, 0);

export const selectCurrentOrders = createSelector(selectAllOrders, orders =>
  orders.filter(isCurrent).sort(byDueDate),
);

export const selectOrdersLatestFirst = createSelector(selectAllOrders, orders =>
  orders.slice().sort((a, b) => byDueDate(b, a)),
);

export const selectPastOrders = createSelector(
  selectOrdersLatestFirst,
  orders => orders.filter(order => !isCurrent(order)),
);

export const selectOrdersOfCustomer = createSelector(
  [selectAllOrders, (_, customerId) => customerId],
  (orders, customerId) =>
    orders
      .filter(order => order.customerId === customerId)
      .sort((a, b) => byDueDate(b, a)),
);

const NO_LINES = [];

const selectLinesByRecipe = createSelector(selectAllRecipeLines, lines =>
  bucketBy(lines, line => line.recipeId),
);

export const selectRecipeLines = (state, recipeId) =>
  selectLinesByRecipe(state).get(recipeId) ?? NO_LINES;

// A recipe's lines in the shape of order lines, at today's prices.
export const selectPricedRecipeLines = createSelector(
  [selectRecipeLines, selectIngredientsById],
  (lines, ingredients) =>
    lines.map(line => pricedFrom(line, ingredients.get(line.ingredientId))),
);

export const selectRecipesUsing = createSelector(
  [selectRecipes, selectLinesByRecipe, (_, ingredientId) => ingredientId],
  (recipes, linesByRecipe, ingredientId) =>
    recipes.filter(({id}) =>
      linesByRecipe.get(id)?.some(line => line.ingredientId === ingredientId),
    ),
);

export const selectStartingUnit = (state, ingredient) =>
  startingUnit(
    ingredient,
    ingredient.lastUnit ??
      selectAllRecipeLines(state).findLast(
        line => line.ingredientId === ingredient.id,
      )?.unit,
  );

const childrenOf = () =>
  createSelector([page => page, (_, orderId) => orderId], (page, orderId) =>
    page.filter(record => record.orderId === orderId),
  );
const linesOn = childrenOf();
const paymentsOn = childrenOf();

// {order, lines, payments}, or null until the order's page is loaded, or
// undefined if there is no such order. Compare it with shallowEqual.
export const selectWholeOrder = ({shelves}, id) => {
  const found = locate(shelves.orders, id);
  if (!found) return undefined;
  const lines = shelves.orderLines[found.page];
  const payments = shelves.payments[found.page];
  if (!lines || !payments) return null;
  return {
    order: found.record,
    lines: linesOn(lines, id),
    payments: paymentsOn(payments, id),
  };
};

// Remembered by the lines, so that typing in an order does not cost them again.
export const selectCostsThenAndNow = createSelector(
  [
    (_, lines) => lines,
    (_, lines, currency) => currency,
    selectIngredientsById,
  ],
  costThenAndNow,
);

// Then and now for a reused order whose prices she has yet to choose, or null.
export const selectOpenPriceChoice = createSelector(
  [
    (_, order) => order,
    (state, order, lines) =>
      awaitsPrices(order) &&
      selectCostsThenAndNow(state, lines, order.currency),
    selectSettings,
  ],
  (order, costed, settings) =>
    costed ? thenAndNow(order, costed, settings) : null,
);
