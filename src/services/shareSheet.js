import BlobUtil from 'react-native-blob-util';

// iOS. It takes a plain path, and resolves as soon as the sheet is up.
export const openShareSheet = path => BlobUtil.ios.presentOptionsMenu(path);
