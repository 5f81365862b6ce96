import {
  exact,
  HUNDRED,
  isNegative,
  isZero,
  rounded,
  roundedRatio,
} from '../numbers/exact';
import {payablePlaces, shownPlaces} from '../numbers/money';
import {hoursOf} from './orderPrice';

// What a price means for the baker. These figures are rounded for display.

const percentOf = (part, whole) =>
  isZero(whole) ? null : roundedRatio(part, whole.div(HUNDRED), 1);

export const markupFor = marginPct =>
  percentOf(exact(marginPct), HUNDRED.sub(exact(marginPct)));

// Null for a price of 0, which has no margin.
export const marginAt = (price, subtotal) =>
  percentOf(price.sub(subtotal), price);

// A price that only rounding has put under the cost is not below it.
export const isBelowCost = ({price, subtotal}, currency) =>
  [2, payablePlaces(currency)].every(places =>
    price.lt(rounded(subtotal, places)),
  ) && price.lt(subtotal);

export const earningsOf = (order, {price, subtotal, labour, profit}) => {
  const places = shownPlaces(order.currency);
  const servings = exact(order.servings);
  const hours = hoursOf(order);
  return {
    costPerServing: roundedRatio(subtotal, servings, places),
    pricePerServing: roundedRatio(price, servings, places),
    margin: percentOf(profit, price),
    perHour: isZero(hours)
      ? null
      : roundedRatio(labour.add(profit), hours, places),
  };
};

// Where the price goes, in percent. Below cost there is no profit, and the
// shares are of the cost.
export const sharesOf = figures => {
  const whole = isNegative(figures.profit) ? figures.subtotal : figures.price;
  if (isZero(whole)) return [];
  const onePercent = whole.div(HUNDRED);
  return ['ingredients', 'labour', 'decoration', 'overhead', 'profit']
    .map(name => ({
      name,
      percent: roundedRatio(figures[name], onePercent, 1),
    }))
    .filter(({percent}) => !isZero(percent) && !isNegative(percent));
};
