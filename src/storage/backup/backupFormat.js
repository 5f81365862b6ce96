import {MAX_BACKUP_BYTES} from '../../constants/limits';
import Problem from '../../domain/Problem';
import {RECORD_TYPES} from '../shelves';

export const BACKUP_MARKER = 'cake-orders-backup';

// Whatever is referred to comes before what refers to it.
export const LIST_TYPES = RECORD_TYPES.filter(type => type !== 'settings');

// Each half of a surrogate pair counts 2, as the pair takes 4 bytes.
export const utf8Length = text => {
  const wide = text.replace(/[^\u0080-\uffff]+/g, '');
  const widest = wide.replace(/[\u0080-\u07ff\ud800-\udfff]+/g, '');
  return text.length + wide.length + widest.length;
};

export const checkFileSize = bytes => {
  if (bytes <= MAX_BACKUP_BYTES) return;
  throw new Problem('fileTooLarge', {
    megabytes: MAX_BACKUP_BYTES / 1024 / 1024,
  });
};
