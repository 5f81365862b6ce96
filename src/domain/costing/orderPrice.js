import {exact, HUNDRED, roundedRatio, sum, ZERO} from '../numbers/exact';
import {payable} from '../numbers/money';
import {baseCostOf} from './lineCost';

// An order is made of parts, each the snapshot of one recipe. A part follows
// the order's servings unless it has its own.
export const servingsOf = (part, orderServings) =>
  exact(part.servings ?? orderServings);

export const scaleOf = (part, orderServings) =>
  servingsOf(part, orderServings).div(part.baseServings);

export const hoursOf = order => exact(order.exactHours ?? order.labourHours);

export const tallyPayments = payments => {
  const totalOf = wanted =>
    sum(payments.filter(wanted).map(({amount}) => exact(amount)));
  const received = totalOf(({kind}) => kind !== 'refund');
  const refunded = totalOf(({kind}) => kind === 'refund');
  return {received, refunded, paid: received.sub(refunded)};
};

// The slow half of pricing, which only the lines and the currency can change:
// each part's cost at its base servings.
export const costLines = (lines, currency) => {
  const costsByPart = [];
  const excluded = [];
  for (const line of lines) {
    const cost = baseCostOf(line, currency);
    if (cost) (costsByPart[line.part] ??= []).push(cost);
    else excluded.push(line);
  }
  return {partSums: costsByPart.map(sum), excluded};
};

// The quick half, which can follow every keystroke. All figures are exact but
// `suggested`, which is rounded to 2 decimals, and `balance`, which is payable.
export const priceCostedOrder = (order, {partSums, excluded}, paid = ZERO) => {
  const partCosts = order.parts.map((part, at) =>
    (partSums[at] ?? ZERO).mul(scaleOf(part, order.servings)),
  );
  const ingredients = sum(partCosts);
  const labour = hoursOf(order).mul(exact(order.hourlyRate));
  const decoration = exact(order.decorationCost);
  const overhead = exact(order.overheadCost);
  const subtotal = ingredients.add(labour.add(decoration).add(overhead));
  const costShare = HUNDRED.sub(exact(order.marginPct)).div(HUNDRED);
  const suggested = roundedRatio(subtotal, costShare, 2);
  const price =
    order.agreedPrice === null ? suggested : exact(order.agreedPrice);
  return {
    partCosts,
    excluded,
    ingredients,
    labour,
    decoration,
    overhead,
    subtotal,
    suggested,
    price,
    profit: price.sub(subtotal),
    paid,
    balance: payable(payable(price, order.currency).sub(paid), order.currency),
  };
};

export const priceOrder = (order, lines, payments = []) =>
  priceCostedOrder(
    order,
    costLines(lines, order.currency),
    tallyPayments(payments).paid,
  );
