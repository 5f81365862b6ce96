import {checkLineCount, withSummaries} from '../../domain/orders/orderRecord';
import Problem from '../../domain/Problem';
import {RECORDS} from '../../domain/rules/recordRules';
import {LIST_TYPES} from './backupFormat';

const SUMMARY_FIELDS = [
  'sourceRecipeName',
  'snapshotBaseServings',
  'labourHours',
  'decorationCost',
];

// An order without `parts` is made of the one recipe that it names. A file
// edited by hand may change a summary but not the details behind it, and then
// there is no telling which is meant.
const completeOrder = stored => {
  const onlyPart = {
    name: stored.sourceRecipeName,
    baseServings: stored.snapshotBaseServings,
    servings: null,
    recipeId: null,
    recipeRevision: 0,
  };
  const order = withSummaries(
    stored.parts.length ? stored : {...stored, parts: [onlyPart]},
  );
  const field = SUMMARY_FIELDS.find(name => order[name] !== stored[name]);
  if (field) throw new Problem('disagrees', {field});
  return order.labourItems.length ? RECORDS.orders(order) : order;
};

// Everything that a backup's lists must satisfy. Export and restore share it,
// so a file that was written will be read. Give `check` the records in the order
// of LIST_TYPES: it returns each in its stored form, or throws a Problem.
export const createChecker = () => {
  const ids = Object.fromEntries(LIST_TYPES.map(type => [type, new Set()]));
  const partCounts = new Map();
  const lineCounts = {recipes: new Map(), orders: new Map()};

  const checkLink = (record, field, type) => {
    if (!ids[type].has(record[field])) throw new Problem('danglingId', {field});
  };

  const countLine = (type, id) => {
    const length = (lineCounts[type].get(id) ?? 0) + 1;
    checkLineCount({length});
    lineCounts[type].set(id, length);
  };

  const linked = {
    recipeLines: line => {
      checkLink(line, 'recipeId', 'recipes');
      checkLink(line, 'ingredientId', 'ingredients');
      countLine('recipes', line.recipeId);
      return line;
    },
    orders: stored => {
      checkLink(stored, 'customerId', 'customers');
      const order = completeOrder(stored);
      partCounts.set(order.id, order.parts.length);
      return order;
    },
    orderLines: line => {
      checkLink(line, 'orderId', 'orders');
      if (line.part >= partCounts.get(line.orderId)) {
        throw new Problem('danglingId', {field: 'part'});
      }
      countLine('orders', line.orderId);
      // A line outlives its ingredient, and keeps the old id on disk.
      if (!ids.ingredients.has(line.ingredientId)) line.ingredientId = null;
      return line;
    },
    payments: payment => {
      checkLink(payment, 'orderId', 'orders');
      return payment;
    },
  };

  return (type, stored) => {
    const read = RECORDS[type](stored);
    if (ids[type].has(read.id)) throw new Problem('duplicateId', {field: 'id'});
    const record = linked[type]?.(read) ?? read;
    ids[type].add(record.id);
    return record;
  };
};
