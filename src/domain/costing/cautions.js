import {exact, isZero} from '../numbers/exact';
import {earningsOf} from './earnings';

// The ways in which a price may be too low without her knowing. `pricedFor` is the
// number of servings that labour and decoration were last thought about for.
export const cautionsAbout = (order, figures, pricedFor) => {
  const hasFixedCosts =
    !isZero(figures.labour) || !isZero(exact(order.decorationCost));
  return {
    isUnpaid: isZero(figures.labour),
    isBelowCost: earningsOf(order, figures).isBelowCost,
    resizedFrom:
      hasFixedCosts && pricedFor && pricedFor !== order.servings
        ? pricedFor
        : null,
  };
};
