import {timestamp} from '../../domain/dates';
import {RECORDS, SCHEMA_VERSION} from '../../domain/rules/recordRules';
import {
  BACKUP_MARKER,
  checkFileSize,
  LIST_TYPES,
  utf8Length,
} from './backupFormat';
import {createChecker} from './createChecker';

const APPEND_LENGTH = 256 * 1024;

// Writes a backup through `append`, a page at a time. `pages[type]` is a list of
// functions that each give one page's records. Every record passes the checks
// that a restore applies, so a file that is finished will restore.
export const writeBackup = async ({settings, pages, lacks}, append, pace) => {
  let bytes = 0;
  let pending = '';
  const flush = async () => {
    // A restore takes a bare replacement mark for damaged text.
    const text = pending.replace(/\ufffd/g, '\\ufffd');
    bytes += utf8Length(text);
    checkFileSize(bytes);
    await append(text);
    pending = '';
  };

  const check = createChecker();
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
        pending += separator + JSON.stringify(check(type, record));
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
