import fc from 'fast-check';
import {CURRENCY_CODES} from '../../src/constants/currencies';
import {
  neatPricesAbove,
  payable,
  roundingGap,
} from '../../src/domain/numbers/money';
import currencyNames from '../../src/locales/en/currencies.json';
import {formatIn} from './locales';
import {expectSame, fraction, positiveFractions, seeded} from './properties';

const format = formatIn('en-US');

test.each([
  ['en-US', '0.625', 'USD', '0.63 USD'],
  ['en-US', '1.005', 'USD', '1.01 USD'],
  ['en-US', '-0.625', 'USD', '-0.63 USD'],
  ['en-US', '-0.004', 'USD', '0.00 USD'],
  ['en-US', '999.995', 'USD', '1,000.00 USD'],
  ['en-US', '999999999999.9900', 'USD', '999,999,999,999.99 USD'],
  ['en-US', '1.2345', 'KWD', '1.235 KWD'],
  ['en-US', '1429.0000', 'JPY', '1,429 JPY'],
  ['en-US', '1428.57', 'JPY', '1,428.57 JPY'],
  ['de-DE', '1234.5', 'EUR', '1.234,50 EUR'],
  ['de-CH', '1234.5', 'CHF', '1’234.50 CHF'],
  ['fr-FR', '1234.5', 'EUR', '1\u202f234,50 EUR'],
  ['en-IN', '12500000', 'INR', '1,25,00,000.00 INR'],
  ['en-IN', '1250', 'INR', '1,250.00 INR'],
])('in %s, %s %s reads "%s"', (tag, value, currency, text) => {
  expect(formatIn(tag).money(value, currency)).toBe(text);
});

test('a negative balance reads as overpaid', () => {
  expect(format.balance('-5.0000', 'USD')).toBe('5.00 USD overpaid');
  expect(format.balance(fraction(0), 'USD')).toBe('0.00 USD');
});

test.each([
  ['0.0025', 'USD', 'g', '0.0025 USD/g'],
  ['0.001', 'USD', 'g', '0.0010 USD/g'],
  ['13/37500', 'USD', 'g', '0.00035 USD/g'],
  ['1/3', 'USD', 'pc', '0.3333 USD/pc'],
  ['2.5', 'USD', 'cup', '2.50 USD/cup'],
  ['298', 'JPY', 'kg', '298 JPY/kg'],
  ['0', 'USD', 'ml', '0.00 USD/ml'],
])('a cost of %s %s per %s reads "%s"', (value, currency, unit, text) => {
  expect(format.unitCost(value, currency, unit)).toBe(text);
});

test('no unit cost or share of servings above zero shows as 0', () => {
  fc.assert(
    fc.property(
      positiveFractions,
      fc.constantFrom(1, 1e4, 1e12),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (value, divisor, currency) => {
        expect(format.unitCost(value.div(divisor), currency, 'g')).toMatch(
          /[1-9]/,
        );
        expect(format.servings(value.div(divisor))).toMatch(/[1-9]/);
      },
    ),
    seeded(500),
  );
});

test.each([
  ['1428.57', 'JPY', '1429'],
  ['10.005', 'USD', '10.01'],
  ['10.0005', 'KWD', '10.001'],
])('%s %s is paid as %s', (value, currency, paid) => {
  expectSame(payable(fraction(value), currency), fraction(paid));
});

test.each([
  [['0.625', '0.625'], '1.25', 'USD', '-0.01'],
  [['1/3', '1/3', '1/3'], '1', 'USD', '0.01'],
  [['1/3', '1/3', '1/3'], '1', 'KWD', '0.001'],
  [['0.625', '1'], '1.625', 'USD', undefined],
  [[], '0', 'USD', undefined],
])(
  'rows of %j under a total of %s %s leave a gap of %s',
  (rows, total, currency, gap) => {
    expect(
      roundingGap(rows.map(fraction), fraction(total), currency)?.toString(),
    ).toBe(gap);
  },
);

test.each([
  ['3.2', ['4', '5']],
  ['12.3', ['13', '15', '20']],
  ['99.99', ['100']],
  ['109.7', ['110', '120', '150']],
  ['277.09', ['278', '280', '300']],
  ['280', ['300']],
  ['1428.57', ['1430', '1450', '1500']],
  ['100', []],
  ['0', []],
])('the neat prices above %s are %j', (price, neat) => {
  expect(neatPricesAbove(fraction(price)).map(String)).toEqual(neat);
});

test('neat prices are whole, above the price and rising', () => {
  fc.assert(
    fc.property(positiveFractions, price =>
      neatPricesAbove(price).every(
        (neat, at, all) => neat.d === 1n && neat.gt(all[at - 1] ?? price),
      ),
    ),
    seeded(500),
  );
});

test('every currency has a name', () => {
  expect(Object.keys(currencyNames)).toEqual(CURRENCY_CODES);
});
