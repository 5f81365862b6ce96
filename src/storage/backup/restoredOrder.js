import {pricedFrom} from '../../domain/costing/lineCost';
import {
  unitCostOf,
  withRememberedFigures,
} from '../../domain/orders/orderRecord';
import {hasLivePrices} from '../../domain/orders/stages';
import {baseUnitOf} from '../../domain/units/convert';

// A line without a basis takes its ingredient's while prices are live, and else
// the cost per base unit that it saved. A reused order keeps what it was given.
const withBasis = (line, order, ingredient) => {
  if (line.basis) return line;
  if (ingredient && hasLivePrices(order.stage) && !order.reusedFromId) {
    const priced = {
      ...pricedFrom(line, ingredient),
      ingredientName: line.ingredientName,
    };
    return {...priced, unitCostAtSave: unitCostOf(priced)};
  }
  if (line.unitCostAtSave === null) return line;
  return {
    ...line,
    basis: {
      packPrice: line.unitCostAtSave,
      packQty: '1.0000',
      packUnit: baseUnitOf(line.unit),
      densityGPerMl: null,
    },
  };
};

// Adds the prices that a backup may leave out, and the figures that lists remember.
export const restoredOrder = (
  order,
  storedLines,
  payments,
  ingredientsById,
) => {
  const lines = storedLines.map(line =>
    withBasis(line, order, ingredientsById.get(line.ingredientId)),
  );
  return {
    orders: [withRememberedFigures(order, lines, payments)],
    orderLines: lines,
    payments,
  };
};
