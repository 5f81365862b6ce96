import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {failAs} from './serviceError';

// Android's share sheet can serve files from the cache folder only.
const SCRATCH_ROOT = `${CachesDirectoryPath}/outgoing`;

let leftoversRemoved;
let folderCount = 0;

// The system empties the cache itself in time, so a failure here is harmless.
const removeQuietly = path => unlink(path).catch(() => {});

// Each file gets a folder of its own, so that it can carry any name. What an
// earlier launch left behind is removed first.
export const newScratchPath = async fileName => {
  leftoversRemoved ??= removeQuietly(SCRATCH_ROOT);
  await leftoversRemoved;
  folderCount += 1;
  const folder = `${SCRATCH_ROOT}/${Date.now()}-${folderCount}`;
  await mkdir(folder).catch(failAs('writeFailed'));
  return `${folder}/${fileName}`;
};

export const discardWithFolder = path =>
  removeQuietly(path.slice(0, path.lastIndexOf('/')));

export const appendText = (path, text) =>
  appendFile(path, text, 'utf8').catch(failAs('writeFailed'));

export const moveTo = (source, path) =>
  moveFile(source, path).catch(failAs('writeFailed'));

export const readText = path =>
  readFile(path, 'utf8').catch(failAs('readFailed'));

export const sizeInBytes = path =>
  stat(path).then(({size}) => size, failAs('readFailed'));
