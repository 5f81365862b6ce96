import {MAX_BACKUP_BYTES} from '../../constants/limits';
import Problem from '../../domain/Problem';
import {RECORD_TYPES} from '../shelves';

export const BACKUP_MARKER = 'cake-orders-backup';

// Whatever is referred to comes before what refers to it.
export const LIST_TYPES = RECORD_TYPES.filter(type => type !== 'settings');

// Each half of a surrogate pair counts 2, as the pair takes 4 bytes.
export const utf8Length = text =>
  text.length +
  text.replace(/[^\u0080-\uffff]+/g, '').length +
  text.replace(/[^\u0800-\ud7ff\ue000-\uffff]+/g, '').length;

export const checkFileSize = bytes => {
  if (bytes <= MAX_BACKUP_BYTES) return;
  throw new Problem('fileTooLarge', {
    megabytes: MAX_BACKUP_BYTES / 1024 / 1024,
  });
};
