import {MAX_BACKUP_BYTES} from '../../constants/limits';
import {timestamp} from '../../domain/dates';
import Problem from '../../domain/Problem';
import {RECORDS, SCHEMA_VERSION} from '../../domain/rules/recordRules';
import {RECORD_TYPES} from '../shelves';

export const BACKUP_MARKER = 'cake-orders-backup';
export const LIST_TYPES = RECORD_TYPES.filter(type => type !== 'settings');

const APPEND_LENGTH = 256 * 1024;

export const tooLarge = () =>
  new Problem('fileTooLarge', {megabytes: MAX_BACKUP_BYTES / 1024 / 1024});

// Each half of a surrogate pair counts 2, as the pair takes 4 bytes.
const utf8Length = text =>
  text.length +
  text.replace(/[^\u0080-\uffff]+/g, '').length +
  text.replace(/[^\u0800-\ud7ff\ue000-\uffff]+/g, '').length;

// Writes a backup through `append`, a page at a time. `pages[type]` is a list of
// functions that each give one page's records. Every record passes the rules
// that a restore applies, so a file that is finished will restore.
export const writeBackup = async ({settings, pages, lacks}, append, pace) => {
  let bytes = 0;
  let pending = '';
  const flush = async () => {
    bytes += utf8Length(pending);
    if (bytes > MAX_BACKUP_BYTES) throw tooLarge();
    await append(pending);
    pending = '';
  };

  const ingredientIds = new Set();
  const exported = (type, stored) => {
    const record = RECORDS[type](stored);
    if (type === 'ingredients') ingredientIds.add(record.id);
    // Deleting an ingredient leaves old orders untouched on disk.
    if (type === 'orderLines' && !ingredientIds.has(record.ingredientId)) {
      record.ingredientId = null;
    }
    return JSON.stringify(record);
  };

  const head = {
    format: BACKUP_MARKER,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: timestamp(),
    lacks,
    settings: RECORDS.settings(settings),
  };
  pending = JSON.stringify(head).slice(0, -1);
  const pageCount = LIST_TYPES.flatMap(type => pages[type]).length;
  for (const type of LIST_TYPES) {
    pending += `,\n"${type}":[`;
    let separator = '\n';
    for (const readPage of pages[type]) {
      for (const record of await readPage()) {
        pending += separator + exported(type, record);
        separator = ',\n';
        if (pending.length >= APPEND_LENGTH) await flush();
      }
      await pace(1 / pageCount);
    }
    pending += ']';
  }
  pending += '}\n';
  await flush();
};
