import {decodeFileUri, device, exportedFile, nativeError} from './device';
import {CachesDirectoryPath} from './fileSystem';

const share = path => {
  if (device.failShare) {
    throw nativeError('EUNSPECIFIED', 'The sheet could not be shown');
  }
  device.sharedFiles.push(exportedFile(path));
};

// react-native-blob-util encodes the path itself, and tells no outcome.
export const blobUtil = {
  ios: {
    presentOptionsMenu: async path => {
      share(path);
      return [null];
    },
  },
};

// react-native-share serves only the cache folder, and here, as it often does,
// reports a good share as cancelled.
export const androidShare = {
  open: async ({url, failOnCancel = true}) => {
    const path = decodeFileUri(url);
    if (!path.startsWith(`${CachesDirectoryPath}/`)) {
      throw nativeError('EUNSPECIFIED', 'Failed to find configured root');
    }
    share(path);
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false, message: 'CANCELED'};
  },
};
