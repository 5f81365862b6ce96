import {mapValues} from '../../domain/collections';
import {timestamp} from '../../domain/dates';
import Problem from '../../domain/Problem';
import {translate} from '../../locales/i18n';
import {writeBackup} from '../../storage/backup/writeBackup';
import {createPacer} from '../../storage/createPacer';
import {salvageRecords} from '../../storage/salvage';
import {LAZY_TYPES} from '../../storage/shelves';
import {selectSettings} from '../selectors';
import {exportNoted} from '../sessionSlice';
import {shelvesOpened} from '../shelvesSlice';
import {queued, storageFailure} from './queued';

// Streams every record to `append`. No write can come between two pages.
export const streamBackup = (append, onProgress) =>
  queued(({getState, disk}) => {
    const {shelves, session} = getState();
    // Memory holds no records then, and an empty backup would pass for a good one.
    if (session.status !== 'ready')
      throw new Problem(session.blockedBy ?? 'unreadable');
    const readerOf = (type, page) => async () =>
      shelves[type][page] ?? (await disk.read([{type, page}]))[0].records;
    const pages = mapValues(shelves, (own, type) =>
      (LAZY_TYPES.includes(type) ? shelves.orders : own).map((_, page) =>
        readerOf(type, page),
      ),
    );
    return writeBackup(
      {settings: selectSettings(getState()), pages},
      append,
      createPacer(onProgress),
    );
  });

// The same for a damaged disk. Resolves with the types of record that the
// backup lacks some of.
export const streamSalvage = (append, onProgress) =>
  queued(async ({keyValueStore}) => {
    const paceWhole = createPacer(onProgress);
    const pace = share => paceWhole(share / 2);
    const {lists, lacks} = await salvageRecords(
      keyValueStore,
      translate('recovery.unknownCustomer'),
      pace,
    );
    const pages = mapValues(lists, list => [() => list]);
    await writeBackup(
      {settings: lists.settings[0], pages, lacks},
      append,
      pace,
    );
    return lacks;
  });

export const noteExport = () =>
  queued(async ({dispatch, disk}) => {
    const now = timestamp();
    dispatch(exportNoted(now));
    // The backup itself is safe, so failing to note its date is no failure.
    await disk.noteExport(now).catch(() => {});
  });

// `shelves` come from readBackup.
export const replaceRecords = (shelves, onProgress) =>
  queued(async ({dispatch, disk}) => {
    dispatch(
      shelvesOpened({
        shelves: await disk
          .replace(shelves, createPacer(onProgress))
          .catch(storageFailure),
      }),
    );
  });
