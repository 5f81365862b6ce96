import {ascendingBy, bucketBy, indexById} from '../../domain/collections';
import Problem, {attempt, isProblem} from '../../domain/Problem';
import {wallClock, wholeNumber} from '../../domain/rules/fieldRules';
import {RECORDS, SCHEMA_VERSION} from '../../domain/rules/recordRules';
import {FAMILIES, RECORD_TYPES, shelvesWith} from '../shelves';
import {BACKUP_MARKER, checkFileSize, LIST_TYPES} from './backupFormat';
import {createChecker} from './createChecker';
import {restoredOrder} from './restoredOrder';

const RECORDS_PER_STEP = 200;
const CHECKING_SHARE = 0.4;

// Runs `read`, and has a Problem say which record it is about.
const at = (type, index, read) => {
  const result = attempt(read);
  if (!isProblem(result)) return result;
  Object.assign(result.params, {type, position: index + 1});
  throw result;
};

const parseFile = text => {
  // The picker has measured the bytes, and counting them here would stall the
  // screen. No text is longer than its bytes.
  checkFileSize(text.length);
  let file;
  try {
    file = JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    throw new Problem('notJson');
  }
  if (file?.format !== BACKUP_MARKER) throw new Problem('noMarker');
  // Decoding leaves this mark for bytes that are not UTF-8. An export escapes it.
  if (text.includes('\ufffd')) throw new Problem('notUtf8');
  const version = attempt(() => wholeNumber(file.schemaVersion));
  if (isProblem(version) || version < 1) throw new Problem('noVersion');
  if (version > SCHEMA_VERSION) throw new Problem('newerBackup');
  const missing = LIST_TYPES.find(type => !Array.isArray(file[type]));
  if (missing) throw new Problem('notAList', {field: missing});
  return file;
};

// Replaces each record by its checked form, in place to spare memory.
const checkLists = async (file, pace) => {
  const total = LIST_TYPES.reduce(
    (count, type) => count + file[type].length,
    0,
  );
  const check = createChecker();
  for (const type of LIST_TYPES) {
    const list = file[type];
    for (let index = 0; index < list.length; index++) {
      list[index] = at(type, index, () => check(type, list[index]));
      if ((index + 1) % RECORDS_PER_STEP === 0)
        await pace((CHECKING_SHARE * RECORDS_PER_STEP) / total);
    }
  }
};

const inOrder = lines => {
  lines.forEach((line, index) => {
    line.position ??= index;
  });
  return lines.sort(ascendingBy(line => line.position));
};

const shelve = async (file, settings, pace) => {
  const ingredientsById = indexById(file.ingredients);
  const shelves = shelvesWith(settings);
  const completers = {
    recipes: ({recipes, recipeLines}) => ({
      recipes,
      recipeLines: inOrder(recipeLines),
    }),
    orders: ({orders: [order], orderLines, payments}) =>
      restoredOrder(order, inOrder(orderLines), payments, ingredientsById),
  };
  for (const type of LIST_TYPES.filter(name => name in FAMILIES)) {
    const {pageSize, children, key} = FAMILIES[type];
    const buckets = children.map(child =>
      bucketBy(file[child], record => record[key]),
    );
    for (const [index, record] of file[type].entries()) {
      const family = {[type]: [record]};
      children.forEach((child, n) => {
        family[child] = buckets[n].get(record.id) ?? [];
      });
      const complete = completers[type]?.(family) ?? family;
      for (const name of [type, ...children]) {
        const page = (shelves[name][Math.floor(index / pageSize)] ??= []);
        for (const each of complete[name]) page.push(each);
      }
      if (type === 'orders')
        await pace((1 - CHECKING_SHARE) / file.orders.length);
    }
  }
  return shelves;
};

// Checks a whole backup and lays it out as shelves, or throws a Problem that
// says where the file is wrong. It touches no stored data.
export const readBackup = async (text, pace) => {
  const file = parseFile(text);
  const settings = at('settings', 0, () => RECORDS.settings(file.settings));
  await checkLists(file, pace);
  const madeAt = attempt(() => wallClock(file.exportedAt));
  return {
    shelves: await shelve(file, settings, pace),
    madeAt: isProblem(madeAt) ? null : madeAt,
    lacks: Array.isArray(file.lacks)
      ? RECORD_TYPES.filter(type => file.lacks.includes(type))
      : [],
  };
};
