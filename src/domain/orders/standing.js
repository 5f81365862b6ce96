import {bucketBy} from '../collections';
import {isBelowCost} from '../costing/earnings';
import {daysBetween} from '../dates';
import {exact, STORED_ZERO, storedText, sum} from '../numbers/exact';
import {payable} from '../numbers/money';
import {isFinished} from './stages';

// Lists read these remembered figures, so they never load or cost a line.
export const figuresToRemember = (figures, currency) => ({
  price: storedText(figures.price),
  paid: storedText(figures.paid),
  balance: storedText(figures.balance),
  excluded: figures.excluded.length,
  isBelowCost: isBelowCost(figures, currency),
});

const hasBalanceDue = ({remembered: {balance}}) =>
  balance !== STORED_ZERO && balance[0] !== '-';

export const isCurrent = order =>
  order.stage === 'delivered'
    ? hasBalanceDue(order)
    : order.stage !== 'cancelled';

// The one amount that says most about an order, and what to call it.
export const standingOf = ({stage, remembered: {paid, balance}}) => {
  if (stage === 'cancelled') return {name: 'kept', amount: paid};
  if (balance === STORED_ZERO) {
    return stage === 'delivered' && paid !== STORED_ZERO
      ? {name: 'paidInFull', amount: paid}
      : {name: 'settled', amount: balance};
  }
  const isQuote = stage === 'enquiry' && paid === STORED_ZERO;
  return {name: isQuote ? 'quoted' : 'balance', amount: balance};
};

// 'overdue', 'today', 'tomorrow' or null. `now` is a wall-clock time, like
// `dueAt`, so the two compare as text.
export const urgencyOf = ({stage, dueAt}, now) => {
  if (isFinished(stage)) return null;
  if (dueAt < now) return 'overdue';
  return ['today', 'tomorrow'][daysBetween(now, dueAt)] ?? null;
};

// Enquiries are quotes, not money owed, and no overpayment offsets a debt.
export const totalsByCurrency = orders =>
  [...bucketBy(orders.filter(isCurrent), order => order.currency)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, group]) => {
      const totalOf = (figure, wanted) =>
        sum(
          group
            .filter(wanted)
            .map(order => payable(exact(order.remembered[figure]), currency)),
        );
      return {
        currency,
        owed: totalOf(
          'balance',
          order => order.stage !== 'enquiry' && hasBalanceDue(order),
        ),
        quoted: totalOf('price', order => order.stage === 'enquiry'),
      };
    });
