import {
  THREE_DECIMAL_CURRENCIES,
  WHOLE_UNIT_CURRENCIES,
} from '../../constants/currencies';
import {exact, isZero, rounded, sum} from './exact';

export const shownPlaces = currency =>
  THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;

export const payablePlaces = currency =>
  WHOLE_UNIT_CURRENCIES.includes(currency) ? 0 : shownPlaces(currency);

export const payable = (value, currency) =>
  rounded(value, payablePlaces(currency));

// What a "Rounding" row must show so that the rows add up to the total on
// screen, or null when they already do.
export const roundingGap = (rows, total, currency) => {
  const shown = value => rounded(value, shownPlaces(currency));
  const gap = shown(total).sub(sum(rows.map(shown)));
  return isZero(gap) ? null : gap;
};

// Up to three round prices above `price`: 277.09 gives 278, 280 and 300.
export const neatPricesAbove = price => {
  const digits = String(price.n / price.d).length;
  const finest = exact(`1${'0'.repeat(Math.max(0, digits - 3))}`);
  const steps = [1, 5, 10, 20, 50]
    .slice(0, digits < 3 ? digits + 1 : 5)
    .map(n => finest.mul(n));
  return steps
    .map(step => price.div(step).ceil().mul(step))
    .filter((neat, at, all) => neat.gt(at ? all[at - 1] : price))
    .slice(0, 3);
};
