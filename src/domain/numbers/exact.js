import Fraction from 'fraction.js';
import {STORED_PLACES} from '../../constants/limits';

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);
export const HUNDRED = new Fraction(100);
export const STORED_ZERO = '0.0000';

const tenTo = places => BigInt(`1${'0'.repeat(places)}`);
const STORED_SCALE = tenTo(STORED_PLACES);

// Takes a whole number, "12.5" or "1/3". Never pass a float: fraction.js would
// approximate it.
export const exact = value => {
  if (typeof value !== 'string') return new Fraction(value);
  const point = value.indexOf('.');
  return point < 0
    ? new Fraction(value)
    : new Fraction(
        BigInt(value.replace('.', '')),
        tenTo(value.length - point - 1),
      );
};

// Each pack size lengthens a sum's denominator, and every addition reduces the
// result. Adding in halves keeps all but the last few additions short.
export const sum = values => {
  if (values.length < 2) return values[0] ?? ZERO;
  const half = Math.floor(values.length / 2);
  return sum(values.slice(0, half)).add(sum(values.slice(half)));
};

export const isZero = value => value.n === 0n;
export const isNegative = value => value.s < 0n && !isZero(value);

// |a ÷ b| in units of the last place, halves away from zero. (fraction.js rounds
// halves upwards, and would reduce the long quotient first.)
const lastPlaces = (a, b, places) => {
  const divisor = a.d * b.n;
  return (2n * a.n * b.d * tenTo(places) + divisor) / (2n * divisor);
};

export const roundedRatio = (a, b, places) =>
  new Fraction(a.s * b.s * lastPlaces(a, b, places), tenTo(places));

export const rounded = (value, places) => roundedRatio(value, ONE, places);

// "-12.50": a point, and no grouping.
export const fixedText = (value, places) => {
  const units = lastPlaces(value, ONE, places);
  const digits = String(units).padStart(places + 1, '0');
  const point = digits.length - places;
  const sign = value.s < 0n && units > 0n ? '-' : '';
  return (
    sign + digits.slice(0, point) + (places ? `.${digits.slice(point)}` : '')
  );
};

export const fitsPlaces = (value, places) => tenTo(places) % value.d === 0n;

export const storedText = value => fixedText(value, STORED_PLACES);

// The stored decimal where that holds the value, else a fraction such as "1/3".
export const exactText = value =>
  STORED_SCALE % value.d === 0n ? storedText(value) : value.toFraction();

// The pair that a record keeps: its 4-decimal field, which never rounds down to
// zero, and the fraction where 4 decimals cannot hold the value.
export const decimalAndFraction = value => {
  const text = exactText(value);
  if (!text.includes('/')) return [text, null];
  const decimal = storedText(value);
  return [decimal === STORED_ZERO ? '0.0001' : decimal, text];
};
