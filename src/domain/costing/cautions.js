import {exact, isZero} from '../numbers/exact';
import {hasOwnSizes, sizeMismatch} from '../orders/ownSizes';
import {hasLivePrices, isFinished} from '../orders/stages';
import {isBelowCost} from './earnings';
import {exclusionOf} from './lineCost';

// The ways in which a price may be too low without her knowing, gravest first.
// Each is {name, isGrave, …what its text needs}.
export const cautionsAbout = ({order, lines}, figures, ingredientsById) => {
  const hasFixedCosts =
    !isZero(figures.labour) || !isZero(exact(order.decorationCost));
  const isOpen = !isFinished(order.stage);
  const empty = order.parts.filter(
    (_, at) => !lines.some(line => line.part === at),
  );
  const mismatch = isOpen && sizeMismatch(order);
  const margin = exact(order.marginPct);
  const orphans = lines.filter(
    line =>
      !ingredientsById.has(line.ingredientId) &&
      !exclusionOf(line, order.currency),
  );
  return [
    figures.excluded.length > 0 && {
      name: 'excluded',
      isGrave: true,
      count: figures.excluded.length,
    },
    isBelowCost(figures, order.currency) && {
      name: 'below',
      isGrave: true,
      loss: figures.profit.neg(),
    },
    empty.length > 0 && {
      name: 'empty',
      isGrave: true,
      names: empty.map(part => part.name),
    },
    mismatch && {
      name: 'sizes',
      isGrave: true,
      context: mismatch.isShort ? 'short' : 'over',
      from: mismatch.total,
    },
    isZero(figures.labour) && {name: 'unpaid'},
    isOpen && !isZero(margin) && margin.lt(1) && {name: 'thinMargin'},
    isOpen &&
      (hasFixedCosts || hasOwnSizes(order)) &&
      order.reviewedServings !== null && {
        name: 'resized',
        from: order.reviewedServings,
        context: hasOwnSizes(order) ? 'ownSizes' : undefined,
      },
    hasLivePrices(order.stage) &&
      orphans.length > 0 && {
        name: 'orphans',
        count: orphans.length,
        names: orphans.map(line => line.ingredientName),
      },
  ].filter(Boolean);
};

export const cautionText = (
  {name, count, context, names, loss, from},
  currency,
  format,
  t,
) =>
  t(`caution.${name}`, {
    count,
    context,
    names: names?.join(', '),
    loss: loss && format.money(loss, currency),
    from: from && format.servings(from),
  });
