import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import {StringDecoder} from 'string_decoder';
import {failAs} from './serviceError';

// Android's share sheet can serve files from the cache folder only.
const SCRATCH_ROOT = `${CachesDirectoryPath}/outgoing`;

const READ_BYTES = 96 * 1024;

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

// The library decodes in JavaScript, so a whole file at once would freeze the
// screen for seconds and take many times its size in memory.
export const readText = async (path, size, onProgress) => {
  const decoder = new StringDecoder('utf8');
  const pieces = [];
  for (let at = 0; at < size; at += READ_BYTES) {
    const bytes = await read(path, READ_BYTES, at, 'base64').catch(
      failAs('readFailed'),
    );
    pieces.push(decoder.write(Buffer.from(bytes, 'base64')));
    onProgress(at / size);
  }
  return pieces.join('') + decoder.end();
};

export const sizeInBytes = path =>
  stat(path).then(({size}) => size, failAs('readFailed'));
