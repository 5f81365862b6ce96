// @react-native-documents/picker, with the stricter of its two platforms' ways.
import {randomUUID} from 'node:crypto';
import {decodeFileUri, device, exportedFile, nativeError} from './device';
import {CachesDirectoryPath, mkdir} from './fileSystem';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};
export const types = {allFiles: '*/*'};

const PICKED_URI = 'content://documents/document/7';

const cancellation = () =>
  nativeError('OPERATION_CANCELED', 'user canceled the document picker');

export const pick = async ({type}) => {
  // This provider types every file as octet-stream.
  if (device.fileToPick === null || !type.includes(types.allFiles)) {
    throw cancellation();
  }
  const {reportedSize = Buffer.byteLength(device.fileToPick)} = device;
  return [{uri: PICKED_URI, name: 'a.json', size: reportedSize, error: null}];
};

// A failed copy resolves, and an empty file counts as one.
export const keepLocalCopy = async ({files: [{uri, fileName}]}) => {
  const bytes = Buffer.from(device.fileToPick);
  if (device.failCopy || bytes.length === 0) {
    const copyError = 'No data was copied to the destination file';
    return [{status: 'error', sourceUri: uri, copyError}];
  }
  const folder = `${CachesDirectoryPath}/${randomUUID()}`;
  await mkdir(folder);
  device.files.set(`${folder}/${fileName}`, bytes);
  const localUri = encodeURI(`file://${folder}/${fileName}`);
  return [{status: 'success', sourceUri: uri, localUri}];
};

// A failed write resolves too.
export const saveDocuments = async ({sourceUris: [uri], mimeType, copy}) => {
  if (!mimeType) {
    throw nativeError('OTHER_PRESENTING_ERROR', 'MIME type is unknown');
  }
  if (device.dismissSave) {
    throw cancellation();
  }
  if (device.failSave) {
    const error = 'No output stream found for destination file';
    return [{uri: PICKED_URI, name: null, error}];
  }
  const path = decodeFileUri(uri);
  const file = exportedFile(path);
  device.savedFiles.push(file);
  if (!copy) {
    device.files.delete(path);
  }
  return [{uri: PICKED_URI, name: file.name, error: null}];
};
