import {act, fireEvent, render, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import App from '../../App';
import {openBakery} from './bakery';
import {device, resetDevice} from './fakes/device';
import {fakeDatabase} from './fakes/keyValueStores';

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

// Long enough for storage to answer and for a screen to slide in or out.
const settle = async () => {
  for (let turn = 0; turn < 3; turn++)
    await act(() => jest.advanceTimersByTimeAsync(30));
};

const find = (id, which = 0) => {
  const found = screen.queryAllByTestId(id);
  const element =
    typeof which === 'number'
      ? found[which]
      : found.find(each => textOf(each).includes(which));
  if (!element)
    throw new Error(
      `No "${id}" (${which}) on this screen: ${textOf(screen.root).slice(-600)}`,
    );
  return element;
};

// The whole app in Jest, driven by testID with the calls of the browser's driver.
const app = {
  taps: 0,
  find,
  settle,

  tap: async (id, which) => {
    app.taps += 1;
    fireEvent.press(find(id, which));
    await settle();
  },

  type: async (id, text) => {
    fireEvent.changeText(find(id), text);
    await settle();
  },

  texts: async id => screen.queryAllByTestId(id).map(textOf),
  value: async id => find(id).props.value,
  eventually: check => check(),

  launch: async () => {
    render(<App />);
    await settle();
  },

  restart: async () => {
    screen.unmount();
    await app.launch();
  },

  // Fills the disk without the screens, and starts the app on it.
  seed: async fill => {
    screen.unmount();
    const result = await fill(await openBakery(fakeDatabase('records')));
    await app.launch();
    return result;
  },

  exportBackup: async () => {
    await app.tap('settings-export');
    return device.savedFiles.at(-1).text;
  },

  pickBackup: async text => {
    device.fileToPick = text;
    await app.tap('settings-restore');
  },
};

i18next.options.saveMissing = true;
i18next.options.missingKeyHandler = (_, __, key) =>
  console.error(`No text for ${key}`);

// Gives each test of a file an empty app, and fails it on any console error or
// missing text.
export const freshAppForEachTest = () => {
  beforeEach(async () => {
    jest.useFakeTimers({now: new Date(2027, 0, 6, 9)});
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    resetDevice();
    await app.launch();
  });
  afterEach(() => {
    const printed = [...console.error.mock.calls, ...console.warn.mock.calls];
    console.error.mockRestore();
    console.warn.mockRestore();
    expect(printed).toEqual([]);
  });
  return app;
};
