import {exact, isZero} from '../numbers/exact';
import {hasLivePrices, isFinished} from '../orders/stages';
import {isBelowCost} from './earnings';

// The ways in which a price may be too low without her knowing, gravest first.
// Each is {name, isGrave, …what its text needs}.
export const cautionsAbout = ({order, lines}, figures, ingredientsById) => {
  const hasFixedCosts =
    !isZero(figures.labour) || !isZero(exact(order.decorationCost));
  const isOpen = !isFinished(order.stage);
  const empty = order.parts.filter(
    (_, at) => !lines.some(line => line.part === at),
  );
  const orphans = lines.filter(
    line => line.basis && !ingredientsById.has(line.ingredientId),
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
    isZero(figures.labour) && {name: 'unpaid'},
    isOpen &&
      hasFixedCosts &&
      order.reviewedServings !== null && {
        name: 'resized',
        from: order.reviewedServings,
        context: order.parts.some(part => part.servings)
          ? 'ownSizes'
          : undefined,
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
