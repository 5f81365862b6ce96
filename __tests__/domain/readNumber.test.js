import fc from 'fast-check';
import {CURRENCY_SIGNS} from '../../src/constants/currencies';
import {readNumber} from '../../src/domain/numbers/readNumber';
import {attempt, isProblem} from '../../src/domain/Problem';
import problems from '../../src/locales/en/problems.json';
import {currencyOf, LOCALE_TAGS, localeOf} from './locales';
import {expectSame, fraction, seeded} from './properties';

const FIELDS = {
  price: tag => ({currency: currencyOf(tag)}),
  payment: tag => ({
    currency: currencyOf(tag),
    places: tag === 'ja-JP' ? 0 : 2,
  }),
  amount: () => ({fractions: true}),
  hours: () => ({clock: true}),
  margin: () => ({percent: true}),
  servings: () => ({places: 0}),
};

const read = (tag, field, typed) =>
  attempt(() => readNumber(typed, localeOf(tag), FIELDS[field](tag)));

const READINGS = [
  ['en-US', 'price', '2.50', '2.5'],
  ['en-US', 'price', '.5', '0.5'],
  ['en-US', 'price', '5.', '5'],
  ['en-US', 'price', ' 12 ', '12'],
  ['en-US', 'price', '1,234.56', '1234.56'],
  ['en-US', 'price', '1,5', '1.5'],
  ['en-US', 'price', '0,250', '0.25'],
  ['en-US', 'price', '1,234,567', '1234567'],
  ['en-US', 'price', '1.000', '1'],
  ['en-US', 'price', '$2.50', '2.5'],
  ['de-DE', 'price', '2,50', '2.5'],
  ['de-DE', 'price', '3.2', '3.2'],
  ['de-DE', 'price', '0.250', '0.25'],
  ['de-DE', 'price', '1.234,56', '1234.56'],
  ['de-DE', 'price', '1,250', '1.25'],
  ['de-DE', 'price', '2,50 €', '2.5'],
  ['fr-FR', 'price', '1 234,5', '1234.5'],
  ['fr-FR', 'price', '1\u202f234,5', '1234.5'],
  ['en-IN', 'price', '1,25,000', '125000'],
  ['ar-KW', 'price', '١٫٢٥', '1.25'],
  ['en-US', 'amount', '1/2', '1/2'],
  ['en-US', 'amount', '1 1/2', '3/2'],
  ['en-US', 'amount', '1-1/2', '3/2'],
  ['en-US', 'amount', '1½', '3/2'],
  ['en-US', 'amount', '2 ¾', '11/4'],
  ['en-US', 'amount', '⅓', '1/3'],
  ['en-US', 'amount', '1/32', '1/32'],
  ['en-US', 'hours', '1:30', '1.5'],
  ['en-US', 'hours', '2h', '2'],
  ['en-US', 'hours', '1.5 Hours', '1.5'],
  ['en-US', 'hours', '1h30', '1.5'],
  ['en-US', 'hours', '1 hr 6 mins', '1.1'],
  ['en-US', 'hours', '90 min', '1.5'],
  ['de-DE', 'hours', '2,25', '2.25'],
  ['en-US', 'price', '$.50', '0.5'],
  ['en-US', 'price', '$5 USD', '5'],
  ['en-US', 'price', 'usd 5', '5'],
  ['en-US', 'price', '007', '7'],
  ['en-US', 'price', '2.500000', '2.5'],
  ['en-US', 'price', '999999999999.9999', '999999999999.9999'],
  ['en-US', 'payment', '1,429', '1429'],
  ['en-US', 'margin', '32.5 %', '32.5'],
  ['en-US', 'amount', '2½', '2.5'],
  ['en-US', 'amount', '1¹⁄₂', '1.5'],
  ['en-US', 'amount', '1 – 1/2', '1.5'],
  ['en-US', 'amount', '3 / 4', '0.75'],
  ['en-US', 'hours', ':45', '0.75'],
  ['en-US', 'hours', '0:20', '1/3'],
  ['en-GB', 'price', '£1,200.00', '1200'],
  ['en-IN', 'price', '₹1,25,000.50', '125000.5'],
  ['en-IN', 'price', 'Rs 500', '500'],
  ['en-IN', 'price', 'Rs.500', '500'],
  ['en-IN', 'price', '१२५.५', '125.5'],
  ['en-ZA', 'price', 'R1 250,50', '1250.5'],
  ['ur-PK', 'price', 'Rs.500', '500'],
  ['ur-PK', 'price', '₨ 1,25,000', '125000'],
  ['de-DE', 'price', '3,80', '3.8'],
  ['de-DE', 'price', ',5', '0.5'],
  ['de-DE', 'payment', '1.255', '1255'],
  ['de-CH', 'price', "1'250.50", '1250.5'],
  ['de-CH', 'price', 'CHF 1’250.50', '1250.5'],
  ['de-CH', 'price', 'Fr 12.50', '12.5'],
  ['de-CH', 'price', '12,5', '12.5'],
  ['fr-FR', 'price', '1 234,50\u00a0€', '1234.5'],
  ['fr-FR', 'price', '12.5', '12.5'],
  ['es-MX', 'price', '$1,250.50', '1250.5'],
  ['es-PE', 'price', 'S/.50', '50'],
  ['pt-BR', 'price', 'R$ 1.234,56', '1234.56'],
  ['sv-SE', 'price', '1 250 kr', '1250'],
  ['sv-SE', 'price', 'kr.50', '50'],
  ['pl-PL', 'price', '12,99 zł', '12.99'],
  ['ru-RU', 'price', '1 500 руб.', '1500'],
  ['tr-TR', 'price', '1.250,75 TL', '1250.75'],
  ['tr-TR', 'margin', '%30', '30'],
  ['id-ID', 'price', 'Rp.1.250.000', '1250000'],
  ['ar-KW', 'price', '\u200f١٬٢٥٠٫٥ د.ك.\u200f', '1250.5'],
  ['ar-KW', 'price', '1.25', '1.25'],
  ['ar-KW', 'margin', '٣٠٪', '30'],
  ['fa-IR', 'price', '۱۲٬۵۰۰', '12500'],
  ['bn-BD', 'price', '৳১,২৫,০০০', '125000'],
  ['th-TH', 'price', '฿๑๒๕', '125'],
  ['ja-JP', 'price', '１２００円', '1200'],
  ['ja-JP', 'payment', '￥1,429', '1429'],
  ['ja-JP', 'amount', '１／２', '0.5'],
  ['ja-JP', 'hours', '１：３０', '1.5'],
  ['zh-CN', 'price', '12。5元', '12.5'],
];

const REFUSALS = [
  ['en-US', 'price', 'abc', 'notANumber'],
  ['en-US', 'price', '12abc', 'notANumber'],
  ['en-US', 'price', '1e3', 'notANumber'],
  ['en-US', 'price', '1.2.3', 'twoDecimalMarks'],
  ['en-US', 'price', '1,2,3', 'groups'],
  ['en-US', 'price', '-1', 'negative'],
  ['en-US', 'price', '0.00001', 'places'],
  ['en-US', 'price', '1000000000000', 'tooLarge'],
  ['en-US', 'amount', '1/0', 'notANumber'],
  ['en-US', 'amount', '2-3', 'range'],
  ['en-US', 'hours', '1:75', 'minutes'],
  ['en-US', 'price', '.', 'notANumber'],
  ['en-US', 'price', '$', 'notANumber'],
  ['en-US', 'price', '€5', 'foreignSign'],
  ['en-US', 'price', '5 EUR', 'foreignSign'],
  ['en-US', 'price', '-$5', 'negative'],
  ['en-US', 'price', '−5', 'negative'],
  ['en-US', 'price', '1.234,56', 'marks'],
  ['en-US', 'price', '1,25,000', 'groups'],
  ['en-US', 'price', '1 5', 'groups'],
  ['en-US', 'price', '1½', 'noFractions'],
  ['en-US', 'payment', '10.005', 'places'],
  ['en-US', 'servings', '12.5', 'whole'],
  ['en-US', 'amount', '2 cup', 'notANumber'],
  ['en-US', 'amount', '$2', 'foreignSign'],
  ['en-US', 'amount', '1/2-3/4', 'range'],
  ['de-DE', 'price', '1,234.56', 'marks'],
  ['de-DE', 'price', '1,2,3', 'twoDecimalMarks'],
  ['fr-FR', 'price', '12€50', 'notANumber'],
  ['ja-JP', 'payment', '1428.5', 'whole'],
];

test.each(READINGS)('%s, %s: "%s" is %s', (tag, field, typed, value) => {
  expectSame(read(tag, field, typed), fraction(value));
});

test.each(REFUSALS)(
  '%s, %s: "%s" is refused as %s',
  (tag, field, typed, code) => {
    expect(read(tag, field, typed).code).toBe(code);
  },
);

test.each(['', '  ', '\u200f'])('%j is an empty field', typed => {
  expect(read('en-US', 'price', typed)).toBeNull();
});

test.each([
  ['en-US', 'price', '1,000', ['1000', '1']],
  ['de-DE', 'price', '1.250', ['1250', '1.25']],
  ['de-DE', 'payment', '1.250', ['1250', '1.25']],
])('%s, %s: "%s" asks which of %j is meant', (tag, field, typed, readings) => {
  const {code, params} = read(tag, field, typed);
  expect(code).toBe('ambiguous');
  expect(params.readings.map(String)).toEqual(readings);
});

test('every currency is read with its code or any of its signs, on either side', () => {
  const misread = Object.entries(CURRENCY_SIGNS).flatMap(([currency, signs]) =>
    [currency, ...signs]
      .flatMap(sign => [
        `${sign}125`,
        `${sign} 125`,
        `125${sign}`,
        `125 ${sign}`,
      ])
      .filter(
        typed =>
          String(
            attempt(() => readNumber(typed, localeOf('en-US'), {currency})),
          ) !== '125',
      ),
  );
  expect(misread).toEqual([]);
});

test('any text gives a value in range, nothing, or a problem that has a text', () => {
  const keys = fc.constantFrom(..."0011259.,,. /-:'½⅓²٫٬٥$€%eR\n");
  fc.assert(
    fc.property(
      fc.constantFrom(...LOCALE_TAGS),
      fc.constantFrom(...Object.keys(FIELDS)),
      fc.oneof(
        {weight: 4, arbitrary: fc.string({unit: keys, maxLength: 8})},
        fc.string({unit: keys, maxLength: 140, size: 'max'}),
        fc.string({unit: 'binary'}),
      ),
      (tag, field, typed) => {
        const result = read(tag, field, typed);
        return isProblem(result)
          ? result.code in problems.problem
          : result === null || (result.gte(0) && result.lt(1e12));
      },
    ),
    seeded(10000),
  );
});
