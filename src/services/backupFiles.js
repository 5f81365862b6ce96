import {MAX_BACKUP_BYTES} from '../constants/limits';
import {pickTextFile, saveTextFile} from './documentPicker';

// `produce` writes the file through the `append(text)` that it is given. Each
// piece is encoded on its own, so it must not end inside a surrogate pair.
export const saveBackupFile = (fileName, produce) =>
  saveTextFile({
    fileName,
    mimeType: 'application/json',
    maxBytes: MAX_BACKUP_BYTES,
    produce,
  });

export const pickBackupFile = onProgress =>
  pickTextFile(MAX_BACKUP_BYTES, onProgress);
