import {pricedFrom} from '../../domain/costing/lineCost';
import {decimalAndFraction, exact} from '../../domain/numbers/exact';
import {
  unitCostOf,
  withRememberedFigures,
  withSummaries,
} from '../../domain/orders/orderRecord';
import {hasLivePrices} from '../../domain/orders/stages';
import Problem from '../../domain/Problem';
import {baseUnitOf} from '../../domain/units/convert';

const SUMMARY_FIELDS = [
  'sourceRecipeName',
  'snapshotBaseServings',
  'labourHours',
  'decorationCost',
];

// A file edited by hand may change a field but not the detail behind it, and
// then there is no telling which one is meant.
const checkFraction = (record, field, fraction) => {
  if (fraction && decimalAndFraction(exact(fraction))[0] !== record[field]) {
    throw new Problem('disagrees', {field});
  }
};

export const checkExactAmount = record =>
  checkFraction(record, 'amount', record.exactAmount);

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

// Fills in what a backup may leave out, and the figures that lists remember.
export const restoredOrder = (
  stored,
  storedLines,
  payments,
  ingredientsById,
) => {
  const onlyPart = {
    name: stored.sourceRecipeName,
    baseServings: stored.snapshotBaseServings,
    servings: null,
    recipeId: null,
    recipeRevision: 0,
  };
  checkFraction(stored, 'labourHours', stored.exactHours);
  const order = withSummaries(
    stored.parts.length ? stored : {...stored, parts: [onlyPart]},
  );
  const field = SUMMARY_FIELDS.find(name => order[name] !== stored[name]);
  if (field) throw new Problem('disagrees', {field});
  if (storedLines.some(line => line.part >= order.parts.length)) {
    throw new Problem('danglingId', {field: 'part'});
  }
  const lines = storedLines.map(line =>
    withBasis(line, order, ingredientsById.get(line.ingredientId)),
  );
  return {
    orders: [withRememberedFigures(order, lines, payments)],
    orderLines: lines,
    payments,
  };
};
