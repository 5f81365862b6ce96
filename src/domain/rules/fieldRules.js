import {parseISO} from 'date-fns/parseISO';
import {CURRENCY_CODES} from '../../constants/currencies';
import {
  MARGIN_CEILING,
  MAX_CONTACT_LENGTH,
  MAX_LIST_ITEMS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SERVINGS,
  MAX_WHOLE_DIGITS,
  STORED_PLACES,
} from '../../constants/limits';
import {wallClockOf} from '../dates';
import {
  decimalAndFraction,
  exact,
  exactText,
  STORED_ZERO,
} from '../numbers/exact';
import Problem from '../Problem';
import {UNIT_CODES} from '../units/convert';

// A rule takes a field's value and returns it in its stored form, or throws a
// Problem. Forms, saves, export and restore all use these.

const isAbsent = value => value === undefined || value === null;

const refuse = (value, code, params) => {
  throw isAbsent(value) ? new Problem('required') : new Problem(code, params);
};

export const optional =
  (rule, fallback = null) =>
  value =>
    isAbsent(value) ? fallback : rule(value);

const textUpTo = max => value => {
  if (typeof value !== 'string') refuse(value, 'notText');
  // An emoji is one character, though it has a length of 2.
  const isTooLong =
    value.length > max && (value.length > 2 * max || [...value].length > max);
  return isTooLong ? refuse(value, 'tooLong', {max}) : value;
};

const shortText = textUpTo(MAX_NAME_LENGTH);

export const name = value => (shortText(value).trim() ? value : refuse(null));
export const id = value => name(value);
export const label = optional(shortText, '');
export const contact = optional(textUpTo(MAX_CONTACT_LENGTH), '');
export const notes = optional(textUpTo(MAX_NOTES_LENGTH), '');

export const flag = value =>
  typeof value === 'boolean' ? value : refuse(value, 'unknownValue');

export const oneOf = values => {
  const allowed = new Set(values);
  return value => (allowed.has(value) ? value : refuse(value, 'unknownValue'));
};

export const unit = oneOf(UNIT_CODES);

const currencyCode = oneOf(CURRENCY_CODES);
export const currency = value =>
  currencyCode(typeof value === 'string' ? value.toUpperCase() : value);

const STORED_DECIMAL = new RegExp(
  `^(0|[1-9]\\d{0,${MAX_WHOLE_DIGITS - 1}})\\.\\d{${STORED_PLACES}}$`,
);

export const decimal = value => {
  if (typeof value === 'string' && STORED_DECIMAL.test(value)) return value;
  if (!['string', 'number'].includes(typeof value)) refuse(value, 'notANumber');
  if (value < 0) refuse(value, 'negative');
  if (value >= 10 ** MAX_WHOLE_DIGITS) refuse(value, 'tooLarge');
  const [, whole, decimals = ''] =
    /^(\d+)(?:\.(\d*))?$/.exec(value) ?? refuse(value, 'notANumber');
  if (/[1-9]/.test(decimals.slice(STORED_PLACES))) {
    refuse(value, 'places', {places: STORED_PLACES});
  }
  return `${Number(whole)}.${decimals.slice(0, STORED_PLACES).padEnd(STORED_PLACES, '0')}`;
};

// Longer than typing and scaling can make it, yet short enough that a sum of
// such fractions stays quick.
const FRACTION = /^\d{1,48}\/[1-9]\d{0,47}$/;

// A decimal, or a fraction such as "1/3" where 4 decimals cannot hold it.
export const exactNumber = value => {
  if (typeof value !== 'string' || !value.includes('/')) return decimal(value);
  if (!FRACTION.test(value)) refuse(value, 'notANumber');
  const fraction = exact(value);
  decimal(fraction.floor().toFraction());
  return exactText(fraction);
};

const aboveZero = rule => value => {
  const stored = rule(value);
  return stored === STORED_ZERO ? refuse(value, 'notPositive') : stored;
};

export const positiveDecimal = aboveZero(decimal);
export const positiveExactNumber = aboveZero(exactNumber);

export const margin = value => {
  const stored = decimal(value);
  return parseInt(stored, 10) < MARGIN_CEILING
    ? stored
    : refuse(value, 'margin', {ceiling: MARGIN_CEILING});
};

export const wholeNumber = value => {
  if (Number.isInteger(value) && value >= 0 && value < 10 ** MAX_WHOLE_DIGITS)
    return value;
  const stored = decimal(value);
  return stored.endsWith('.0000')
    ? parseInt(stored, 10)
    : refuse(value, 'whole');
};

export const servings = value => {
  const count = wholeNumber(value);
  return count >= 1 && count <= MAX_SERVINGS
    ? count
    : refuse(value, 'servings', {max: MAX_SERVINGS});
};

// In UTC, because some time zones have skipped a day.
const isDay = text => {
  const match = /^([1-9]\d{3})-(0[1-9]|1[0-2])-(\d\d)$/.exec(text);
  if (!match) return false;
  const date = +match[3];
  return (
    new Date(Date.UTC(+match[1], match[2] - 1, date)).getUTCDate() === date
  );
};

export const day = value =>
  typeof value === 'string' && isDay(value) ? value : refuse(value, 'notADate');

const DATE_TIME =
  /^(.{10})[T ]((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d)?(?:\.\d{1,9})?(Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?$/;

const dateTimeParts = value => {
  const match = typeof value === 'string' && DATE_TIME.exec(value);
  return match && isDay(match[1]) ? match : refuse(value, 'notADate');
};

export const instant = value => dateTimeParts(value)[0];

// A time with an offset becomes the phone's wall clock.
export const wallClock = value => {
  const [, date, minutes, seconds = ':00', offset] = dateTimeParts(value);
  return offset
    ? wallClock(wallClockOf(parseISO(value)))
    : `${date}T${minutes}${seconds}`;
};

// A field that has an exact twin must be that fraction's rounded form.
export const agreeing = (field, exactField) => record => {
  const fraction = record[exactField];
  if (fraction && decimalAndFraction(exact(fraction))[0] !== record[field]) {
    throw new Problem('disagrees', {field});
  }
};

export const listOf = rule => value => {
  if (!Array.isArray(value)) refuse(value, 'notAList');
  if (value.length > MAX_LIST_ITEMS)
    refuse(value, 'tooManyItems', {max: MAX_LIST_ITEMS});
  return value.map(item => rule(item));
};

// A rule for a whole record. It drops unknown keys, and adds the name of the
// failing field to the Problem. `checkTogether` sees the finished record.
export const recordOf = (rules, checkTogether) => {
  const fields = Object.keys(rules);
  const read = value => {
    if (typeof value !== 'object' || !value || Array.isArray(value)) {
      throw new Problem('notARecord');
    }
    const record = {};
    let field;
    try {
      for (field of fields) record[field] = rules[field](value[field]);
    } catch (error) {
      if (error instanceof Problem) error.params.field ??= field;
      throw error;
    }
    checkTogether?.(record);
    return record;
  };
  return Object.assign(read, {rules});
};
