import {readDeviceLocale} from '../../src/services/deviceLocale';
import {readDeviceLocale as readInBrowser} from '../../src/services/deviceLocale.web';
import {device} from '../support/fakes/device';

test("a phone gives its own settings, not its language's", () => {
  device.locale = {
    decimal: ',',
    group: '.',
    country: 'US',
    uses24HourClock: true,
  };
  expect(readDeviceLocale()).toEqual(device.locale);
});

test.each([
  ['en-US', '.', ',', 'US', false],
  ['de', ',', '.', 'DE', true],
  ['es-ES', ',', '.', 'ES', true],
  ['ar-KW', '٫', '٬', 'KW', false],
])('a browser in %s', (language, decimal, group, country, uses24HourClock) => {
  global.navigator = {language};
  expect(readInBrowser()).toEqual({decimal, group, country, uses24HourClock});
});
