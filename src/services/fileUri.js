// The picker and Android's share sheet deal in percent-encoded URIs, and
// react-native-fs in plain paths.
export const uriOfPath = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOfUri = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
