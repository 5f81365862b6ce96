import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {dayOf} from '../domain/dates';
import Problem, {isProblem} from '../domain/Problem';
import {pickBackupFile, saveBackupFile} from '../services/backupFiles';
import {readBackup} from '../storage/backup/readBackup';
import {checkFileSize} from '../storage/backup/backupFormat';
import {createPacer} from '../storage/createPacer';
import {
  noteExport,
  replaceRecords,
  streamBackup,
  streamSalvage,
} from '../store/commands/backups';
import {countRecords, selectSession} from '../store/selectors';
import useAction from './useAction';
import useFormat from './useFormat';
import useProblemText from './useProblemText';
import usePrompts from './usePrompts';

const COUNTED_TYPES = [
  'orders',
  'customers',
  'recipes',
  'ingredients',
  'payments',
];

// The device layer knows the size limit only by its code.
const nameSizeLimit = error => {
  if (error.code === 'tooLarge' && !isProblem(error)) checkFileSize(Infinity);
  throw error;
};

// Export and restore. `progress` is {label, share} while one is at work. While
// the records are blocked, the export holds whatever can still be read.
const useBackup = () => {
  const {t} = useTranslation();
  const store = useStore();
  const format = useFormat();
  const action = useAction();
  const problemText = useProblemText();
  const {ask, confirm, toast} = usePrompts();
  const [progress, setProgress] = useState(null);

  const showing = async (step, work) => {
    const report = share => setProgress({label: t(`backup.${step}`), share});
    report(0);
    try {
      return await work(report);
    } finally {
      setProgress(null);
    }
  };

  const isBlocked = () => selectSession(store.getState()).status === 'blocked';

  const lacksText = lacks =>
    t('backup.lacks', {
      types: lacks.map(type => t(`recordType.${type}`)).join(', '),
    });

  const exportBackup = action(async () => {
    const isSalvage = isBlocked();
    let lacks;
    const outcome = await saveBackupFile(
      `cake-orders-${dayOf(new Date())}.json`,
      append =>
        showing('exporting', async report => {
          lacks = await store.dispatch(
            (isSalvage ? streamSalvage : streamBackup)(append, report),
          );
        }),
    ).catch(nameSizeLimit);
    if (outcome !== 'saved') return;
    if (lacks?.length) {
      ask({title: t('backup.exported'), text: lacksText(lacks), cancel: null});
    } else {
      await store.dispatch(noteExport());
      toast(t('backup.exported'));
    }
  });

  const readChosenFile = async () => {
    try {
      const text = await showing('reading', pickBackupFile).catch(
        nameSizeLimit,
      );
      return text === null
        ? null
        : await showing('checking', report =>
            readBackup(text, createPacer(report)),
          );
    } catch (error) {
      if (!isProblem(error)) throw error;
      ask({
        title: t('backup.invalid'),
        text: problemText(error),
        cancel: null,
      });
      return null;
    }
  };

  const agreesToReplace = ({shelves, madeAt, lacks}) =>
    confirm({
      title: t('backup.restoreTitle'),
      text: [
        madeAt && t('backup.madeAt', {time: format.dueAt(madeAt)}),
        t('backup.restoreText'),
        lacks.length > 0 && lacksText(lacks),
      ]
        .filter(Boolean)
        .join(' '),
      isGrave: true,
      rows: COUNTED_TYPES.map(type => ({
        label: t(`group.${type}`),
        // Payments are not all in memory, so only the file's are counted.
        value: t(
          isBlocked() || type === 'payments'
            ? 'backup.inFile'
            : 'backup.nowAndInFile',
          {
            now: format.number(countRecords(store.getState().shelves, type)),
            inFile: format.number(countRecords(shelves, type)),
          },
        ),
      })),
      confirm: t('backup.replace'),
    });

  const restoreBackup = action(async () => {
    const backup = await readChosenFile();
    if (!backup || !(await agreesToReplace(backup))) return;
    await showing('restoring', report =>
      store.dispatch(replaceRecords(backup.shelves, report)),
    ).catch(() => Promise.reject(new Problem('restoreFailed')));
    toast(t('backup.restored'));
  });

  return {exportBackup, restoreBackup, progress};
};

export default useBackup;
