import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {pathOfUri, uriOfPath} from './fileUri';
import {
  appendText,
  discardWithFolder,
  newScratchPath,
  readText,
  sizeInBytes,
} from './scratchFiles';
import {failAs, serviceError} from './serviceError';

const firstUnlessDismissed = (request, failureCode) =>
  request.then(
    ([first]) => first,
    error => {
      if (error?.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw serviceError(failureCode, error);
    },
  );

const refuseAbove = (maxBytes, size) => {
  if (size > maxBytes) {
    throw serviceError('tooLarge');
  }
};

export const saveCopyOf = async (path, mimeType) => {
  const target = await firstUnlessDismissed(
    saveDocuments({
      sourceUris: [uriOfPath(path)],
      fileName: path.split('/').pop(),
      mimeType,
      copy: true,
    }),
    'writeFailed',
  );
  if (target?.error) {
    throw serviceError('writeFailed', new Error(target.error));
  }
  return target ? 'saved' : 'dismissed';
};

export const saveTextFile = async ({fileName, mimeType, maxBytes, produce}) => {
  const path = await newScratchPath(fileName);
  try {
    await produce(text => appendText(path, text));
    refuseAbove(maxBytes, await sizeInBytes(path));
    return await saveCopyOf(path, mimeType);
  } finally {
    await discardWithFolder(path);
  }
};

export const pickTextFile = async (maxBytes, onProgress) => {
  // Some providers type JSON as octet-stream, so every type is offered. In any
  // mode but import, keepLocalCopy on iOS would move the user's own file.
  const picked = await firstUnlessDismissed(
    pick({mode: 'import', type: [types.allFiles]}),
    'readFailed',
  );
  if (!picked) {
    return null;
  }
  refuseAbove(maxBytes, picked.size);

  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  }).catch(failAs('readFailed'));
  if (copy.status !== 'success') {
    // Android reports copying an empty file as a failure.
    if (picked.size === 0) {
      return '';
    }
    throw serviceError('readFailed', new Error(copy.copyError));
  }

  const path = pathOfUri(copy.localUri);
  try {
    // A provider need not know a file's size, so the copy is measured too.
    const size = await sizeInBytes(path);
    refuseAbove(maxBytes, size);
    return await readText(path, size, onProgress);
  } finally {
    await discardWithFolder(path);
  }
};
