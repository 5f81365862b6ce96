import Share from 'react-native-share';
import {uriOfPath} from './fileUri';

// blob-util has no share sheet on Android. This library often reports a good
// share as cancelled, so its outcome means nothing.
export const openShareSheet = (path, mimeType) =>
  Share.open({url: uriOfPath(path), type: mimeType, failOnCancel: false});
