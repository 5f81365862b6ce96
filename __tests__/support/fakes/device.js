import {emptyDatabases} from './keyValueStores';

const newPhone = () => ({
  locale: {decimal: '.', group: ',', country: 'US', uses24HourClock: false},

  // What the user does in the system's dialogs.
  fileToPick: null,
  dismissSave: false,

  // What goes wrong.
  failSave: false,
  failShare: false,
  failCopy: false,
  diskFull: false,
  // 'rejects', 'hangs' or 'writesNothing'.
  pdfFault: null,
  // The size that the picker reports, if not the true one. Null is "unknown".
  reportedSize: undefined,

  // What left the app, as {name, text}.
  savedFiles: [],
  sharedFiles: [],

  // The app's own storage: bytes by path, and the folders that hold them.
  files: new Map(),
  folders: new Set(['/app cache', '/tmp']),
});

// The phone behind every fake library.
export const device = newPhone();

// Also empties every database.
export const resetDevice = () => {
  Object.assign(device, newPhone());
  emptyDatabases();
};

export const nativeError = (code, message) =>
  Object.assign(new Error(message), {code});

export const fileAt = path => {
  if (!device.files.has(path)) {
    throw nativeError('ENOENT', `ENOENT: no such file, open '${path}'`);
  }
  return device.files.get(path);
};

export const exportedFile = path => ({
  name: path.split('/').pop(),
  text: fileAt(path).toString(),
});

// As the native URL parsers do, this refuses a URI that is not encoded.
export const decodeFileUri = uri => {
  if (!/^file:\/\/[\w/%.~!*'()-]+$/.test(uri)) {
    throw nativeError('EINVAL', `Not a file URI: ${uri}`);
  }
  return decodeURIComponent(uri.slice('file://'.length));
};
