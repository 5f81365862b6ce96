// Every native module is replaced here, once, for all tests.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem'));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('./fakes/keyValueStores').fakeDatabase,
}));

// A test finds the picker by this type and fires its onValueChange.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

jest.mock('@react-native-documents/picker', () =>
  require('./fakes/documentPicker'),
);

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  createReactNativeRewriteFrames: jest.fn(),
  init: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
}));

jest.mock('@shopify/flash-list', () => require('./fakes/flashList'));

jest.mock(
  'react-native-blob-util',
  () => require('./fakes/shareSheets').blobUtil,
);

jest.mock('react-native-html-to-pdf', () => require('./fakes/htmlToPdf'));

// Tests run on the local Billing. The store's is given fakes/appStore.js.
jest.mock('react-native-iap', () => ({}));

jest.mock('react-native-localize', () => require('./fakes/localize'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock(
  'react-native-share',
  () => require('./fakes/shareSheets').androidShare,
);

// Hermes has no plural rules, so the app's text must do without them here too.
delete Intl.PluralRules;

// The stack navigator reads this deprecated export as it loads, which would
// print a warning for every file of tests.
jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
require('react-native').InteractionManager;
console.warn.mockRestore();
