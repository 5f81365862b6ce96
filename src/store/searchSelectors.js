import {createSelector} from '@reduxjs/toolkit';
import {
  customerKey,
  nameKey,
  orderKey,
  pastOrderKey,
  searcherOf,
} from '../domain/search';
import {
  selectCustomers,
  selectCustomersById,
  selectIngredients,
  selectOrdersLatestFirst,
  selectRecipes,
} from './selectors';

// Each gives a function from a query to the matching records.

const searcher = (selectRecords, keyOf) =>
  createSelector(selectRecords, records => searcherOf(records, keyOf));

const orderSearcher = keyFor =>
  createSelector(
    [selectOrdersLatestFirst, selectCustomersById],
    (orders, customers) => searcherOf(orders, keyFor(customers)),
  );

export const selectIngredientSearch = searcher(selectIngredients, nameKey);
export const selectRecipeSearch = searcher(selectRecipes, nameKey);
export const selectCustomerSearch = searcher(selectCustomers, customerKey);
export const selectPastOrderSearch = orderSearcher(pastOrderKey);

const selectBuiltSearch = createSelector(
  [
    selectCustomerSearch,
    orderSearcher(orderKey),
    selectRecipeSearch,
    selectIngredientSearch,
  ],
  (customers, orders, recipes, ingredients) => query => ({
    customers: customers(query),
    orders: orders(query),
    recipes: recipes(query),
    ingredients: ingredients(query),
  }),
);

// Home holds this from launch on, so nothing is sorted until the first query.
export const selectSearchOfEverything = createSelector(
  state => state.shelves,
  shelves => query => selectBuiltSearch({shelves})(query),
);
