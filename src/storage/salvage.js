import {bucketBy} from '../domain/collections';
import {attempt, isProblem} from '../domain/Problem';
import {decimal} from '../domain/rules/fieldRules';
import {FIRST_SETTINGS, RECORDS} from '../domain/rules/recordRules';
import {createChecker} from './backup/createChecker';
import {
  keysOfPage,
  lengthsOfPage,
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
    lengths: lengthsOfPage(manifest, place),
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

const readPage = async (store, {keys, lengths}) => {
  const found = await store.getMany(keys);
  const texts = keys.map(key => found[key]);
  if (lengths) return parsePage(texts, lengths);
  const inUse = texts.filter(Boolean);
  return parsePage(
    inUse,
    inUse.map(text => text.length),
  );
};

// Without its lines an order would look cheaper, so it keeps its last price.
const holdPrice = (order, stored) => {
  const price = attempt(() => decimal(stored.remembered?.price));
  if (!isProblem(price)) order.agreedPrice ??= price;
};

// Whatever can still be read from a damaged disk, as lists that make a valid
// backup, and the types of record that are incomplete.
export const salvageRecords = async (store, unknownCustomerName, pace) => {
  const pages = await pagesByManifest(store).catch(() => pagesByKeys(store));
  const lists = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
  const lacks = new Set();
  const ordersByPage = [];
  const check = createChecker();

  const keep = (type, stored) => {
    const record = attempt(() =>
      type === 'settings' ? RECORDS.settings(stored) : check(type, stored),
    );
    if (isProblem(record)) return null;
    lists[type].push(record);
    return record;
  };

  for (const type of RECORD_TYPES) {
    for (const place of pages.filter(one => one.type === type)) {
      // A page that cannot be read counts as one record that is refused.
      for (const stored of await readPage(store, place).catch(() => [null])) {
        // The stand-in is refused as a duplicate wherever the customer survives.
        if (
          type === 'orders' &&
          keep('customers', {id: stored?.customerId, name: unknownCustomerName})
        ) {
          lacks.add('customers');
        }
        const record = keep(type, stored);
        if (!record) lacks.add(type);
        if (record && type === 'orders') {
          (ordersByPage[place.page] ??= []).push([record, stored]);
        }
        if (!record && type === 'orderLines') {
          ordersByPage[place.page]?.forEach(pair => holdPrice(...pair));
        }
      }
      await pace(1 / pages.length);
    }
  }

  if (!lists.settings.length) {
    lists.settings.push(FIRST_SETTINGS);
    lacks.add('settings');
  }
  return {lists, lacks: RECORD_TYPES.filter(type => lacks.has(type))};
};
