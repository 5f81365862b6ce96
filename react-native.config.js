// Each platform has its own share sheet library. Leaving blob-util out of the
// Android build also keeps its permissions out.
module.exports = {
  dependencies: {
    'react-native-blob-util': {platforms: {android: null}},
    'react-native-share': {platforms: {ios: null}},
  },
};
