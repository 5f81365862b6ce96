import {bucketBy} from '../collections';
import {decimalAndFraction, exact, ONE, sum} from '../numbers/exact';
import {convertAmount, neverConverts, obstacleBetween} from '../units/convert';

// A "basis" is what a cost is worked out from: {packPrice, packQty, packUnit,
// densityGPerMl}. An ingredient is one, and each order line carries its own.
export const basisOf = ({packPrice, packQty, packUnit, densityGPerMl}) => ({
  packPrice,
  packQty,
  packUnit,
  densityGPerMl,
});

export const amountOf = line => exact(line.exactAmount ?? line.amount);

export const withAmount = (line, value) => {
  const [amount, exactAmount] = decimalAndFraction(value);
  return {...line, amount, exactAmount};
};

// The cost of an amount, or null where its unit does not convert to the pack's.
export const costOfAmount = (amount, unit, basis) =>
  convertAmount(amount, unit, basis.packUnit, basis.densityGPerMl)?.mul(
    exact(basis.packPrice).div(exact(basis.packQty)),
  ) ?? null;

export const costPerUnit = (unit, basis) => costOfAmount(ONE, unit, basis);

// Why a line is left out of a total in `currency`, or null if it counts.
export const exclusionOf = ({basis, unit, costCurrency}, currency) => {
  if (!basis) return 'noPrice';
  if (costCurrency !== currency) return 'otherCurrency';
  return obstacleBetween(unit, basis.packUnit, basis.densityGPerMl);
};

// A line's cost at base servings, or null if it is left out.
export const baseCostOf = (line, currency) =>
  exclusionOf(line, currency)
    ? null
    : costOfAmount(amountOf(line), line.unit, line.basis);

// The line with an ingredient's name and present price.
export const pricedFrom = (line, ingredient) => ({
  ...line,
  ingredientId: ingredient.id,
  ingredientName: ingredient.name,
  costCurrency: ingredient.currency,
  basis: basisOf(ingredient),
});

// 250 g of one thing must not turn into 250 pieces of another, so such a swap
// leaves the amount to be typed again, in `unit`.
export const swappedTo = (line, ingredient, unit) =>
  pricedFrom(
    neverConverts(line.unit, ingredient.packUnit)
      ? {...line, amount: null, exactAmount: null, unit}
      : line,
    ingredient,
  );

// A recipe's lines are each costed in their own currency.
const converts = line => !exclusionOf(line, line.costCurrency);

export const countExcluded = pricedLines =>
  pricedLines.filter(line => !converts(line)).length;

// A recipe's cost at `scale` times its base servings, one total per currency.
export const costByCurrency = (pricedLines, scale = ONE) =>
  [...bucketBy(pricedLines.filter(converts), line => line.costCurrency)].map(
    ([currency, lines]) => {
      const costs = lines.map(line => baseCostOf(line, currency).mul(scale));
      return {currency, costs, total: sum(costs)};
    },
  );
