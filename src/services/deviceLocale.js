import {
  getCountry,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

export const readDeviceLocale = () => {
  const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
  return {
    decimal: decimalSeparator,
    group: groupingSeparator,
    country: getCountry(),
    uses24HourClock: uses24HourClock(),
  };
};
