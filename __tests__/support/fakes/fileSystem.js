// @dr.pogodin/react-native-fs. It takes paths as they are, without decoding.
import {device, fileAt, nativeError} from './device';

// The space shows up any mix-up of paths and URIs.
export const CachesDirectoryPath = '/app cache';

const checkWritable = path => {
  if (device.diskFull) {
    throw nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
  const nameStart = path.lastIndexOf('/') + 1;
  if (!device.folders.has(path.slice(0, nameStart - 1))) {
    throw nativeError('ENOENT', `ENOENT: no such directory, open '${path}'`);
  }
  if (Buffer.byteLength(path.slice(nameStart)) > 255) {
    throw nativeError('RNFS', 'open failed: ENAMETOOLONG');
  }
};

export const mkdir = async path => {
  const parts = path.split('/');
  for (let depth = 2; depth <= parts.length; depth += 1) {
    device.folders.add(parts.slice(0, depth).join('/'));
  }
};

export const appendFile = async (path, text, encoding) => {
  checkWritable(path);
  const before = device.files.get(path) ?? Buffer.alloc(0);
  device.files.set(path, Buffer.concat([before, Buffer.from(text, encoding)]));
};

export const moveFile = async (source, path) => {
  checkWritable(path);
  device.files.set(path, fileAt(source));
  device.files.delete(source);
};

export const read = async (path, length, position, encoding) =>
  fileAt(path)
    .subarray(position, position + length)
    .toString(encoding);

export const stat = async path => ({size: fileAt(path).length});

export const unlink = async path => {
  const doomed = [...device.files.keys(), ...device.folders].filter(
    other => other === path || other.startsWith(`${path}/`),
  );
  if (doomed.length === 0) {
    throw nativeError('RNFS', 'File does not exist');
  }
  doomed.forEach(other => {
    device.files.delete(other);
    device.folders.delete(other);
  });
};
