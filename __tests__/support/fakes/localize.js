// react-native-localize.
import {device} from './device';

export const getCountry = () => device.locale.country;

export const getNumberFormatSettings = () => ({
  decimalSeparator: device.locale.decimal,
  groupingSeparator: device.locale.group,
});

export const uses24HourClock = () => device.locale.uses24HourClock;
