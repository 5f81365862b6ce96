import {STORED_PLACES} from '../../constants/limits';
import {fitsPlaces, fixedText, isZero, rounded} from './exact';

const FRACTION_SIGNS = {
  '1/2': '½',
  '1/3': '⅓',
  '2/3': '⅔',
  '1/4': '¼',
  '3/4': '¾',
  '1/8': '⅛',
  '3/8': '⅜',
  '5/8': '⅝',
  '7/8': '⅞',
};

// These group digits as 1,25,000.
export const LAKH_COUNTRIES = ['IN', 'BD', 'BT', 'NP'];

const trimZeros = (text, keepPlaces) => {
  const [whole, decimals = ''] = text.split('.');
  const kept = decimals.replace(/0+$/, '').padEnd(keepPlaces, '0');
  return kept ? `${whole}.${kept}` : whole;
};

// The decimal places that show `digits` significant digits, whole ones included.
export const placesFor = (value, digits) => {
  if (isZero(value)) return 0;
  if (value.n >= value.d) {
    return Math.max(0, digits - String(value.n / value.d).length);
  }
  return digits - 1 + String((value.d - 1n) / value.n).length;
};

// For reading: rounded to `places`, trailing zeros dropped down to `keepPlaces`.
export const displayText = (value, locale, places, keepPlaces = 0) => {
  const [whole, decimals] = trimZeros(
    fixedText(value, places),
    keepPlaces,
  ).split('.');
  const groupEnds = LAKH_COUNTRIES.includes(locale.country)
    ? /(\d)(?=(\d\d)*\d{3}$)/g
    : /(\d)(?=(\d{3})+$)/g;
  // Between Latin digits, the Arabic decimal mark would pass for a comma.
  const marks = locale.decimal === '٫' ? {decimal: '.', group: ','} : locale;
  const grouped = whole.replace(groupEnds, `$1${marks.group}`);
  return decimals ? grouped + marks.decimal + decimals : grouped;
};

// "1⅓" or "1 1/16".
export const fractionText = value => {
  const whole = value.n / value.d;
  if (value.d === 1n) return String(whole);
  const part = `${value.n % value.d}/${value.d}`;
  const sign = FRACTION_SIGNS[part];
  if (!whole) return sign ?? part;
  return `${whole}${sign ?? ` ${part}`}`;
};

// For a field: no grouping, and it reads back as the same value.
export const fieldText = (value, locale, keepPlaces = 0) =>
  fitsPlaces(value, STORED_PLACES)
    ? trimZeros(fixedText(value, STORED_PLACES), keepPlaces).replace(
        '.',
        locale.decimal,
      )
    : fractionText(value);

// As fieldText, but a fraction that nobody would type is shown rounded. The
// caller keeps the exact value for as long as this text stays unchanged.
export const shortFieldText = (value, locale) => {
  const near = rounded(value, STORED_PLACES);
  return fieldText(value.d <= 64n || isZero(near) ? value : near, locale);
};

export const hoursFieldText = (value, locale) => {
  const minutes = value.mul(60);
  if (fitsPlaces(value, STORED_PLACES) || minutes.d !== 1n) {
    return fieldText(value, locale);
  }
  return `${minutes.n / 60n}:${String(minutes.n % 60n).padStart(2, '0')}`;
};
