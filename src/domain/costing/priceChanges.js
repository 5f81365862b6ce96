import {bucketBy, sameData} from '../collections';
import {sum} from '../numbers/exact';
import {baseCostOf, basisOf, exclusionOf, pricedFrom} from './lineCost';
import {priceOrder, scaleOf} from './orderPrice';

export const sameCostBasis = (one, other) =>
  one.currency === other.currency && sameData(basisOf(one), basisOf(other));

// Carries an ingredient's edit to the lines of an order whose prices are live.
// A new name alone leaves the price that a line holds as it is.
export const followIngredient = (lines, before, after) => {
  const isRepriced = !sameCostBasis(before, after);
  const isReached = line => line.ingredientId === after.id;
  if (!(isRepriced || before.name !== after.name) || !lines.some(isReached)) {
    return lines;
  }
  return lines.map(line => {
    if (!isReached(line)) return line;
    return isRepriced
      ? pricedFrom(line, after)
      : {...line, ingredientName: after.name};
  });
};

// A line whose ingredient is gone keeps its last known price.
export const atTodaysPrices = (lines, ingredientsById) =>
  lines.map(line => {
    const ingredient = ingredientsById.get(line.ingredientId);
    return ingredient ? pricedFrom(line, ingredient) : line;
  });

// Whether a line that counts now would be left out after an ingredient's edit.
export const losesLine = (before, after, currency) =>
  before.some(
    (line, at) =>
      !exclusionOf(line, currency) && exclusionOf(after[at], currency),
  );

const ingredientChanges = (order, linesThen, linesNow) => {
  const costOf = lines => {
    const costs = lines.map(line =>
      baseCostOf(line, order.currency)?.mul(
        scaleOf(order.parts[line.part], order.servings),
      ),
    );
    return costs.some(Boolean) ? sum(costs.filter(Boolean)) : null;
  };
  const byIngredient = lines => bucketBy(lines, line => line.ingredientId);
  const nowById = byIngredient(linesNow);
  return [...byIngredient(linesThen)]
    .map(([id, lines]) => ({
      name: nowById.get(id)[0].ingredientName,
      before: costOf(lines),
      after: costOf(nowById.get(id)),
    }))
    .filter(({before, after}) =>
      before && after ? !before.equals(after) : before !== after,
    );
};

// The order as it stands beside the same order at today's prices, or null where
// nothing differs. `dearerCosts` holds today's value of any field that has risen.
export const compareWithToday = (
  order,
  lines,
  ingredientsById,
  dearerCosts = {},
) => {
  const linesNow = atTodaysPrices(lines, ingredientsById);
  const ingredients = ingredientChanges(order, lines, linesNow);
  const costs = Object.entries(dearerCosts).map(([field, after]) => ({
    field,
    before: order[field],
    after,
  }));
  if (!ingredients.length && !costs.length) return null;
  return {
    ingredients,
    costs,
    before: priceOrder(order, lines),
    after: priceOrder({...order, ...dearerCosts}, linesNow),
  };
};
