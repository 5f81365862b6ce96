import {sameData} from '../collections';
import {exact, storedText} from '../numbers/exact';
import {payable} from '../numbers/money';

export const priceToHold = ({suggested}, currency) =>
  storedText(payable(suggested, currency));

const whatIsPriced = ({order, lines}) => [
  order.servings,
  order.parts.map(part => [part.baseServings, part.servings]),
  lines
    .map(line =>
      JSON.stringify([
        line.part,
        line.exactAmount ?? line.amount,
        line.unit,
        line.costCurrency,
        line.basis,
      ]),
    )
    .sort(),
  order.exactHours ?? order.labourHours,
  order.hourlyRate,
  order.decorationCost,
  order.overheadCost,
  order.marginPct,
];

// True when the baker changed the cake or its costs but left the agreed price,
// and the suggestion no longer matches it.
export const outgrewAgreedPrice = (saved, edited, figures) => {
  const {agreedPrice, currency} = edited.order;
  return (
    agreedPrice !== null &&
    agreedPrice === saved.order.agreedPrice &&
    !exact(agreedPrice).equals(payable(figures.suggested, currency)) &&
    !sameData(whatIsPriced(saved), whatIsPriced(edited))
  );
};

export const isUnderSuggestion = ({agreedPrice, currency}, {suggested}) =>
  agreedPrice !== null && exact(agreedPrice).lt(payable(suggested, currency));

// The agreed price per serving at the order's new size, where that is more than
// the suggestion. Otherwise null.
export const priceForNewSize = (order, agreedServings, suggested) => {
  const price = payable(
    exact(order.agreedPrice).mul(order.servings).div(agreedServings),
    order.currency,
  );
  return order.servings !== agreedServings && price.gt(exact(suggested))
    ? storedText(price)
    : null;
};
