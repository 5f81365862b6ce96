import {bucketBy} from '../collections';
import {isBelowCost} from '../costing/earnings';
import {exact, STORED_ZERO, storedText, sum} from '../numbers/exact';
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

// `now` is a wall-clock time, like `dueAt`, so the two compare as text.
export const isOverdue = (order, now) =>
  !isFinished(order.stage) && order.dueAt < now;

// Enquiries are quotes, not money owed, and no overpayment offsets a debt.
export const totalsByCurrency = orders =>
  [...bucketBy(orders.filter(isCurrent), order => order.currency)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, group]) => {
      const totalOf = (figure, wanted) =>
        sum(group.filter(wanted).map(order => exact(order.remembered[figure])));
      return {
        currency,
        owed: totalOf(
          'balance',
          order => order.stage !== 'enquiry' && hasBalanceDue(order),
        ),
        quoted: totalOf('price', order => order.stage === 'enquiry'),
      };
    });
