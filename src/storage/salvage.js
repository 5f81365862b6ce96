import {ascendingBy, bucketBy, indexById} from '../domain/collections';
import {attempt, isProblem} from '../domain/Problem';
import {FIRST_SETTINGS, RECORDS} from '../domain/rules/recordRules';
import {
  keysOfPage,
  MANIFEST_KEY,
  pagesIn,
  parseManifest,
  parsePage,
  parsePieceKey,
} from './pieces';
import {RECORD_TYPES} from './shelves';

const pagesByManifest = async store => {
  const manifest = parseManifest(await store.getItem(MANIFEST_KEY));
  return pagesIn(manifest).map(place => ({
    ...place,
    keys: keysOfPage(manifest, place),
  }));
};

// Without a manifest: the newest generation that was completed.
const pagesByKeys = async store => {
  const pieces = (await store.getAllKeys())
    .map(parsePieceKey)
    .filter(piece => RECORD_TYPES.includes(piece?.type))
    .sort(
      (a, b) =>
        a.generation - b.generation || a.page - b.page || a.piece - b.piece,
    );
  const {generation} =
    pieces.filter(({type}) => type === 'settings').pop() ?? pieces[0] ?? {};
  const current = pieces.filter(piece => piece.generation === generation);
  return [
    ...bucketBy(current, ({type, page}) => `${type}/${page}`).values(),
  ].map(page => ({
    ...page[0],
    keys: page.map(({key}) => key),
  }));
};

const readPage = async (store, keys) => {
  const texts = await store.getMany(keys);
  return parsePage(keys.map(key => texts[key]).filter(text => text !== ''));
};

// Whatever can still be read from a damaged disk, as lists that make a valid
// backup, and the types of record that are incomplete.
export const salvageRecords = async (store, unknownCustomerName, pace) => {
  const pages = await pagesByManifest(store).catch(() => pagesByKeys(store));
  const lists = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
  const lacks = new Set();
  const pagesWithoutLines = new Set();

  // Lines come before orders, so that each order knows whether it lost its own.
  for (const {type, page, keys} of pages.sort(
    ascendingBy(one => one.type === 'orders'),
  )) {
    const records = await readPage(store, keys).catch(() => [null]);
    for (const stored of records) {
      const record = attempt(() => RECORDS[type](stored));
      if (isProblem(record)) {
        lacks.add(type);
        if (type === 'orderLines') pagesWithoutLines.add(page);
        continue;
      }
      // Without its lines an order would look cheaper, so its price is held.
      if (type === 'orders' && pagesWithoutLines.has(page)) {
        record.agreedPrice ??= stored.remembered.price;
      }
      lists[type].push(record);
    }
    await pace(1 / pages.length);
  }

  const keepLinked = (type, field, parentType) => {
    const parents = indexById(lists[parentType]);
    const kept = lists[type].filter(record => parents.has(record[field]));
    if (kept.length < lists[type].length) lacks.add(type);
    lists[type] = kept;
  };
  keepLinked('recipeLines', 'recipeId', 'recipes');
  keepLinked('recipeLines', 'ingredientId', 'ingredients');
  keepLinked('orderLines', 'orderId', 'orders');
  keepLinked('payments', 'orderId', 'orders');

  const customers = indexById(lists.customers);
  for (const id of new Set(lists.orders.map(order => order.customerId))) {
    if (customers.has(id)) continue;
    lists.customers.push({id, name: unknownCustomerName});
    lacks.add('customers');
  }
  if (!lists.settings.length) {
    lists.settings.push(FIRST_SETTINGS);
    lacks.add('settings');
  }
  return {lists, lacks: RECORD_TYPES.filter(type => lacks.has(type))};
};
