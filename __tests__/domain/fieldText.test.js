import fc from 'fast-check';
import {shortFieldText} from '../../src/domain/numbers/numberText';
import {readNumber} from '../../src/domain/numbers/readNumber';
import {currencyOf, formatIn, LOCALE_TAGS, localeOf} from './locales';
import {
  fraction,
  positiveFractions,
  seeded,
  storedDecimals,
} from './properties';

describe.each(LOCALE_TAGS)(
  'in %s, a pre-filled field reads back the same',
  tag => {
    const format = formatIn(tag);
    const currency = currencyOf(tag);
    const read = (text, options) => readNumber(text, format.locale, options);

    test('decimal', () => {
      fc.assert(
        fc.property(storedDecimals, value =>
          read(format.field(value)).equals(value),
        ),
        seeded(100),
      );
    });

    test('amount', () => {
      fc.assert(
        fc.property(positiveFractions, value =>
          read(format.field(value), {fractions: true}).equals(value),
        ),
        seeded(100),
      );
    });

    test('money', () => {
      fc.assert(
        fc.property(storedDecimals, value =>
          read(format.moneyField(value, currency), {currency}).equals(value),
        ),
        seeded(100),
      );
    });

    test('hours', () => {
      const hours = fc
        .integer({min: 1, max: 6000})
        .map(minutes => fraction(minutes).div(60));
      fc.assert(
        fc.property(hours, value =>
          read(format.hoursField(value), {clock: true}).equals(value),
        ),
        seeded(100),
      );
    });
  },
);

test('a field holds no grouping marks and no spare zeros', () => {
  const format = formatIn('de-DE');
  expect(format.field('1250.5000')).toBe('1250,5');
  expect(format.field('4/3')).toBe('1⅓');
  expect(format.moneyField('3.8000', 'EUR')).toBe('3,80');
  expect(format.moneyField('1250.0000', 'EUR')).toBe('1250');
  expect(format.moneyField('1.2500', 'KWD')).toBe('1,250');
  expect(format.hoursField('4/3')).toBe('1:20');
});

test('an unset value and zero hours leave the field empty, but a price of 0 does not', () => {
  const format = formatIn('en-US');
  expect(format.field(null)).toBe('');
  expect(format.moneyField(null, 'USD')).toBe('');
  expect(format.hoursField('0.0000')).toBe('');
  expect(format.moneyField('0.0000', 'USD')).toBe('0');
});

test.each([
  ['1/3', '⅓'],
  ['1000/7', '142 6/7'],
  ['1000/997', '1.003'],
  ['1/300000', '1/300000'],
])('the short text of %s is %s', (value, text) => {
  expect(shortFieldText(fraction(value), localeOf('en-US'))).toBe(text);
});
