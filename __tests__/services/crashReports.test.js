// The real Sentry SDK runs here. Only its native module, which is the transport
// on a phone, is replaced.
jest.unmock('@sentry/react-native');

const DSN = 'https://key@sentry.invalid/1';
const ANDROID_BUNDLE = 'index.android.bundle';
const IOS_BUNDLE =
  '/var/containers/Bundle/Application/1A/Cake.app/main.jsbundle';

const launch = sentryDsn => {
  jest.resetModules();
  delete global.__SENTRY__;
  jest.doMock('../../release.json', () => ({
    appId: 'com.example.cakes',
    version: '1.2.3',
    buildNumber: 7,
    sentryDsn,
  }));
  const native = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
  };
  require('react-native').NativeModules.RNSentry = native;
  global.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: handler => {
      native.onUncaught = handler;
    },
  };
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({onUnhandled}) => {
      native.onRejection = onUnhandled;
    },
  };

  const reports = require('../../src/services/crashReports');
  reports.startCrashReports();
  return {...reports, native};
};

const sentText = async native => {
  await jest.advanceTimersByTimeAsync(100);
  return native.captureEnvelope.mock.calls
    .map(([envelope]) => Buffer.from(envelope, 'base64').toString())
    .join('');
};

const eventIn = envelope => JSON.parse(envelope.split('\n')[2]);

const hermesError = (message, bundle = ANDROID_BUNDLE) =>
  Object.assign(new TypeError(message), {
    stack: [
      `TypeError: ${message}`,
      `    at costOrder (address at ${bundle}:1:4000)`,
      '    at forEach (native)',
      `    at onSave (address at ${bundle}:1:9000)`,
    ].join('\n'),
  });

// Sentry leaves timers running. The clock is fixed so that no time stamp can
// spell the amount.
beforeEach(() => jest.useFakeTimers({now: 0}));

test('without a DSN, Sentry is never started', async () => {
  const {reportError, native} = launch('');
  reportError(new Error('Anything'));
  expect(await sentText(native)).toBe('');
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

test.each([
  [ANDROID_BUNDLE, 'app:///index.android.bundle'],
  [IOS_BUNDLE, 'app:///main.jsbundle'],
])(
  'a report from %s is the type, frames and version',
  async (bundle, filename) => {
    const {reportError, native} = launch(DSN);
    reportError(hermesError('Broken', bundle));

    const frame = {filename, lineno: 1, in_app: true};
    const {sdk, ...event} = eventIn(await sentText(native));
    expect(sdk.settings).toEqual({infer_ip: 'never'});
    expect(event).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      platform: 'javascript',
      level: 'error',
      release: 'com.example.cakes@1.2.3+7',
      dist: '7',
      exception: {
        values: [
          {
            type: 'TypeError',
            mechanism: {type: 'generic', handled: true},
            stacktrace: {
              frames: [
                {...frame, function: 'onSave', colno: 9001},
                {...frame, function: 'costOrder', colno: 4001},
              ],
            },
          },
        ],
      },
    });
  },
);

describe.each([
  ['reported', ({reportError}, error) => reportError(error)],
  ['uncaught', ({native}, error) => native.onUncaught(error, true)],
  ['rejected', ({native}, error) => native.onRejection(1, error)],
])('a customer and an amount are not sent when %s', (_, raise) => {
  const secret = 'Rivera owes 1234.56';

  test.each([
    ['a message', () => hermesError(secret)],
    [
      'lines that look like frames',
      () =>
        hermesError(
          [
            'Bad notes:',
            '    at Rivera (1234.56:1:2)',
            'Rivera@cakes.example/1234.56:3:4',
            `    at Rivera (address at ${ANDROID_BUNDLE}:1:5)`,
          ].join('\n'),
        ),
    ],
    ['a name', () => Object.assign(hermesError('x'), {name: 'Rivera'})],
    [
      'a cause and other properties',
      () => Object.assign(hermesError('x'), {cause: new Error(secret), secret}),
    ],
    ['a thrown string', () => secret],
    ['a thrown record', () => ({Rivera: '1234.56', name: 'Rivera'})],
  ])('in %s', async (__, makeError) => {
    const app = launch(DSN);
    raise(app, makeError());

    const sent = await sentText(app.native);
    expect(eventIn(sent).exception.values).toHaveLength(1);
    expect(sent).not.toMatch(/Rivera|1234\.56/);
  });
});

test('a fatal error is marked, so that it is stored before the app ends', async () => {
  const {native} = launch(DSN);
  native.onUncaught(hermesError('Broken'), true);
  await sentText(native);
  expect(native.captureEnvelope.mock.lastCall[1]).toEqual({hardCrashed: true});
});

test('the native SDK makes no reports of its own', () => {
  const {native} = launch(DSN);
  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
    enableNative: true,
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
  });
});

test('a refused report is dropped, and the next is sent', async () => {
  const {reportError, native} = launch(DSN);
  native.captureEnvelope.mockRejectedValueOnce(new Error('Queue is full'));
  reportError(hermesError('First'));
  await sentText(native);
  reportError(hermesError('Second'));
  await sentText(native);
  expect(native.captureEnvelope).toHaveBeenCalledTimes(2);
});
