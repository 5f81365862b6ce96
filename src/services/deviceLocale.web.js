/* eslint-disable no-restricted-globals, no-restricted-properties -- This file never runs on Hermes. */

// react-native-localize's own web build takes non-Latin digits for separators.
export const readDeviceLocale = () => {
  const {language} = navigator;
  const parts = new Intl.NumberFormat(language).formatToParts(1000000.5);
  const mark = type => parts.find(part => part.type === type)?.value ?? '';
  const clock = new Intl.DateTimeFormat(language, {hour: 'numeric'});
  return {
    decimal: mark('decimal'),
    group: mark('group'),
    country: new Intl.Locale(language).maximize().region ?? 'US',
    uses24HourClock: !clock.resolvedOptions().hour12,
  };
};
