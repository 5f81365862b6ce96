import {CURRENCY_SIGNS} from '../../constants/currencies';
import {MAX_WHOLE_DIGITS, STORED_PLACES} from '../../constants/limits';
import Problem from '../Problem';
import {exact, fitsPlaces} from './exact';
import {LAKH_COUNTRIES} from './numberText';

const LONGEST_TEXT = 120;
const SYMBOL = /[$£¥\u20a0-\u20c0]/;
const CEILING = exact(`1${'0'.repeat(MAX_WHOLE_DIGITS)}`);

// The code point of zero in each script whose digits a phone keypad can offer.
const DIGIT_ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
// Sri Lanka and Pakistan print groups of three, but people write lakhs too.
const LAKH_WRITERS = [...LAKH_COUNTRIES, 'LK', 'PK'];

const plainDigit = character => {
  const code = character.charCodeAt(0);
  const zero = DIGIT_ZEROS.find(first => code >= first && code < first + 10);
  return zero ? String(code - zero) : character;
};

// NFKC turns "½" into "1⁄2" and wide digits and spaces into plain ones, so a
// fraction sign is first parted from the digit before it.
const tidy = typed =>
  typed
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u17e9]/g, plainDigit)
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐‒–—−]/g, '-')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/،/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim();

// A dot after an abbreviation belongs to it: "Rs.500" is 500, but "$.50" is 0.5.
const signsOf = currency => [
  currency,
  ...CURRENCY_SIGNS[currency].flatMap(sign => {
    const bare = tidy(sign).replace(/\.$/, '');
    return SYMBOL.test(bare.slice(-1)) ? [bare] : [bare, `${bare}.`];
  }),
];

// A sign may stand on either side, or on both, as in "$5 USD".
const withoutSigns = (text, signs) => {
  const longestFirst = signs
    .map(sign => sign.toLowerCase())
    .sort((a, b) => b.length - a.length);
  const lower = text.toLowerCase();
  const before = longestFirst.find(sign => lower.startsWith(sign)) ?? '';
  const after = longestFirst.find(sign => lower.endsWith(sign)) ?? '';
  return lower.slice(before.length, lower.length - after.length).trim();
};

// Only beside a price is "CUP" a currency.
const hasCurrencySign = (text, isPrice) =>
  [/^\D*/, /\D*$/]
    .map(edge => edge.exec(text)[0].trim().toUpperCase())
    .some(side => SYMBOL.test(side) || (isPrice && side in CURRENCY_SIGNS));

const isGrouped = (whole, locale) => {
  const signs = whole.match(/\D/g);
  const shape = whole.replace(/\D/g, ',');
  return (
    signs.every(sign => sign === signs[0]) &&
    (/^[1-9]\d{0,2}(,\d{3})+$/.test(shape) ||
      (LAKH_WRITERS.includes(locale.country) &&
        /^[1-9]\d?(,\d\d)+,\d{3}$/.test(shape)))
  );
};

const joinDigits = (whole, decimals, locale) => {
  if (/[.,]/.test(decimals)) {
    throw new Problem('marks', {example: `1234${locale.decimal}56`});
  }
  if (/\D/.test(decimals) || (/\D/.test(whole) && !isGrouped(whole, locale))) {
    throw new Problem('groups');
  }
  return exact(`0${whole.replace(/\D/g, '')}.${decimals}0`);
};

const readDecimal = (text, locale, places) => {
  if (!/^[\d.,٫٬' ]+$/.test(text) || !/\d/.test(text)) {
    throw new Problem('notANumber');
  }
  const sides = text.replace(/٫/g, locale.decimal).split(locale.decimal);
  if (sides.length > 2) throw new Problem('twoDecimalMarks');
  if (sides.length === 2) return joinDigits(sides[0], sides[1], locale);

  // Without the locale's own mark, one other mark may stand in for it, because
  // some keypads offer only that one.
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1];
  if (!last || marks.indexOf(last) < marks.length - 1) {
    return joinDigits(text, '', locale);
  }
  const [whole, decimals] = text.split(last);
  const asDecimal = joinDigits(whole, decimals, locale);
  if (!isGrouped(text, locale)) return asDecimal;
  const asGrouped = joinDigits(text, '', locale);
  // In a field that takes no such decimals, "1,429" has only one reading.
  if (!fitsPlaces(asDecimal, places)) return asGrouped;
  throw new Problem('ambiguous', {readings: [asGrouped, asDecimal]});
};

const readFraction = text => {
  const match = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/.exec(text);
  if (!match) return null;
  const [, whole = '0', top, bottom] = match;
  if (!/[1-9]/.test(bottom)) throw new Problem('notANumber');
  const part = exact(top).div(exact(bottom));
  if (match[1] && part.gte(1)) throw new Problem('range');
  return part.add(exact(whole));
};

// "1:30", "1h30", "1 h 5 min" or "90 min".
const readClock = text => {
  const match =
    /^(\d*)(?::| ?h ?)(\d\d)$/.exec(text) ??
    /^(?:(\d+) ?h(?:ours?|rs?)? ?)?(\d+) ?m(?:ins?|inutes?)?$/.exec(text);
  if (!match) return null;
  const [, hours, minutes] = match;
  if (hours !== undefined && Number(minutes) > 59) throw new Problem('minutes');
  return exact(`${minutes}/60`).add(exact(hours || '0'));
};

const readDigits = (text, locale, options) => {
  const {currency, fractions, places = STORED_PLACES} = options;
  if (/^-\D{0,4}\d/.test(text)) throw new Problem('negative');
  if (/^[\d.,/ ]+-[\d.,/ ]+$/.test(text)) throw new Problem('range');
  if (!fractions && /^[\d ]+\/\d+$/.test(text))
    throw new Problem('noFractions');
  if (hasCurrencySign(text, Boolean(currency)))
    throw new Problem('foreignSign');
  const value = readDecimal(text, locale, places);
  if (!fitsPlaces(value, places)) {
    throw new Problem(places ? 'places' : 'whole', {places});
  }
  return value;
};

// Reads what was typed in a number field as an exact value, or null if nothing
// was. Throws a Problem that names the cause.
// Options: `fractions` (1 1/2), `clock` (1:30), `percent`, `currency`, `places`.
export const readNumber = (typed, locale, options = {}) => {
  if (typed.length > LONGEST_TEXT) throw new Problem('tooLarge');
  const tidied = tidy(typed);
  if (!tidied) return null;
  const {currency, percent, fractions, clock} = options;
  const text = withoutSigns(tidied, [
    ...(currency ? signsOf(currency) : []),
    ...(percent ? ['%', '٪'] : []),
    ...(clock ? ['h', 'hr', 'hrs', 'hour', 'hours'] : []),
  ]);
  const value =
    (fractions && readFraction(text)) ||
    (clock && readClock(text)) ||
    readDigits(text, locale, options);
  if (value.gte(CEILING)) throw new Problem('tooLarge');
  return value;
};
