import {bucketBy, sameData} from '../collections';
import {sum} from '../numbers/exact';
import {basisOf, exclusionOf, pricedFrom} from './lineCost';
import {costLines, priceCostedOrder, scaleOf} from './orderPrice';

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

// The slow half of a comparison, which only the lines, the currency and the price
// list can change: the lines costed then and now, in all and by ingredient.
export const costThenAndNow = (lines, currency, ingredientsById) => {
  const linesNow = atTodaysPrices(lines, ingredientsById);
  const byIngredient = some => bucketBy(some, line => line.ingredientId);
  const nowById = byIngredient(linesNow);
  return {
    before: costLines(lines, currency),
    after: costLines(linesNow, currency),
    ingredients: [...byIngredient(lines)].map(([id, own]) => ({
      name: nowById.get(id)[0].ingredientName,
      before: costLines(own, currency),
      after: costLines(nowById.get(id), currency),
    })),
  };
};

const ingredientChanges = (order, ingredients) => {
  const scales = order.parts.map(part => scaleOf(part, order.servings));
  const costOf = ({partSums}) =>
    partSums.length
      ? sum(partSums.flatMap((cost, at) => cost.mul(scales[at])))
      : null;
  return ingredients
    .map(({name, before, after}) => ({
      name,
      before: costOf(before),
      after: costOf(after),
    }))
    .filter(({before, after}) =>
      before && after ? !before.equals(after) : before !== after,
    );
};

// The order as it stands beside the same order at today's prices, or null where
// nothing differs. `dearerCosts` holds today's value of any field that has risen.
export const compareWithToday = (order, costed, dearerCosts = {}) => {
  const ingredients = ingredientChanges(order, costed.ingredients);
  const costs = Object.entries(dearerCosts).map(([field, after]) => ({
    field,
    before: order[field],
    after,
  }));
  if (!ingredients.length && !costs.length) return null;
  return {
    ingredients,
    costs,
    before: priceCostedOrder(order, costed.before),
    after: priceCostedOrder({...order, ...dearerCosts}, costed.after),
  };
};
