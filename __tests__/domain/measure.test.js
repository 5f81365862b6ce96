import fc from 'fast-check';
import {convertAmount, UNIT_CODES} from '../../src/domain/units/convert';
import {measureOf} from '../../src/domain/units/measure';
import {formatIn} from './locales';
import {fraction, positiveFractions, seeded} from './properties';

const format = formatIn('en-US');
const units = fc.constantFrom(...UNIT_CODES);

test.each([
  ['1/16', 'tsp', '1/16 tsp'],
  ['1/32', 'tsp', '1/32 tsp'],
  ['1/100', 'tsp', '0.01 tsp (a tiny pinch)'],
  ['1/10', 'tsp', '0.1 tsp (about ⅛ tsp)'],
  ['1/6', 'tsp', '0.167 tsp (about 3/16 tsp)'],
  ['1.001', 'tsp', '1 tsp'],
  ['1.2', 'tsp', '1.2 tsp (about 1¼ tsp)'],
  ['3', 'tsp', '3 tsp (1 tbsp)'],
  ['50/3', 'tsp', '16⅔ tsp (about ⅓ cup + ½ tsp)'],
  ['48', 'tsp', '48 tsp (1 cup)'],
  ['1000', 'tsp', '1,000 tsp (about 20¾ cups)'],
  ['1/3', 'tbsp', '⅓ tbsp (1 tsp)'],
  ['3/2', 'tbsp', '1½ tbsp'],
  ['10/3', 'tbsp', '3⅓ tbsp (3 tbsp + 1 tsp)'],
  ['16', 'tbsp', '16 tbsp (1 cup)'],
  ['1/8', 'cup', '⅛ cup (2 tbsp)'],
  ['1/6', 'cup', '0.167 cup (2 tbsp + 2 tsp)'],
  ['0.3333', 'cup', '⅓ cup'],
  ['5/8', 'cup', '⅝ cup (½ cup + 2 tbsp)'],
  ['4/3', 'cup', '1⅓ cups'],
  ['2.4', 'cup', '2.4 cups (about 2¼ cups + 2 tbsp)'],
  ['15.99', 'cup', '16 cups'],
  ['8', 'floz', '8 fl oz (1 cup)'],
  ['5', 'floz', '5 fl oz'],
  ['7.5', 'oz', '7½ oz'],
  ['50/3', 'oz', '16⅔ oz (1 lb + ⅔ oz)'],
  ['24', 'oz', '24 oz (1 lb + 8 oz)'],
  ['0.3', 'lb', '0.3 lb (4.8 oz)'],
  ['4/3', 'lb', '1⅓ lb (1 lb + 5⅓ oz)'],
  ['3/2', 'lb', '1½ lb'],
  ['10/3', 'g', '3.3 g'],
  ['2.25', 'g', '2.25 g'],
  ['62.5', 'g', '62.5 g'],
  ['700/3', 'g', '233 g'],
  ['999.96', 'g', '1,000 g (1 kg)'],
  ['1500', 'g', '1,500 g (1.5 kg)'],
  ['1/4', 'kg', '0.25 kg (250 g)'],
  ['4/3', 'kg', '1.333 kg'],
  ['1250', 'ml', '1,250 ml (1.25 l)'],
  ['1/3', 'l', '0.333 l (333 ml)'],
  ['1/2', 'pc', '½ pc'],
  ['5/6', 'pc', '0.83 pc (use 1)'],
  ['10/3', 'pc', '3.3 pc (use 3)'],
  ['7.5', 'pc', '7.5 pc (use 8)'],
  ['15.99', 'pc', '16 pc'],
])('%s %s reads "%s"', (value, unit, text) => {
  expect(format.measure(fraction(value), unit)).toBe(text);
});

test.each([
  ['1/8', 'tsp', 4, 2, '1/16 tsp'],
  ['240', 'g', 24, 23, '230 g'],
  ['1/3', 'cup', 1, 3, '1 cup'],
])(
  '%s %s for %d servings, made for %d, is %s',
  (amount, unit, base, servings, text) => {
    expect(format.measure(fraction(amount).mul(servings).div(base), unit)).toBe(
      text,
    );
  },
);

test.each([
  ['cup', 'tbsp', '16 tbsp'],
  ['cup', 'tsp', '48 tsp'],
  ['cup', 'floz', '8 fl oz'],
  ['tbsp', 'tsp', '3 tsp'],
  ['tbsp', 'cup', '1/16 cup'],
  ['lb', 'oz', '16 oz'],
])('1 %s in %s is %s', (from, to, text) => {
  expect(format.amount(convertAmount(fraction(1), from, to), to)).toBe(text);
});

test('amounts use the marks of the locale, and stored text is accepted', () => {
  expect(formatIn('de-DE').measure('1500.0000', 'g')).toBe('1.500 g (1,5 kg)');
});

test('nothing above zero shows as 0', () => {
  const shrink = fc.constantFrom(1, 1e3, 1e6, 1e12);
  fc.assert(
    fc.property(positiveFractions, shrink, units, (amount, divisor, unit) => {
      const text = format.measure(amount.div(divisor), unit);
      expect(text).not.toMatch(/(^|[( ])0(\.0*)?[ )]/);
    }),
    seeded(2000),
  );
});

test('an equivalent never repeats the amount', () => {
  fc.assert(
    fc.property(positiveFractions, units, (amount, unit) => {
      expect(format.measure(amount, unit)).not.toMatch(
        /^(.+) \((about )?\1\)$|^(\S+) pc \(use \3\)$/,
      );
    }),
    seeded(2000),
  );
});

test('from one unit up, what is shown is within 7% of the amount', () => {
  const isClose = (shown, amount) => shown.div(amount).sub(1).abs().lt('0.07');
  fc.assert(
    fc.property(positiveFractions, units, (extra, unit) => {
      const amount = extra.div(10).add(1);
      const {term, better} = measureOf(amount, unit);
      const restated = better?.terms?.reduce(
        (total, each) => total.add(convertAmount(each.value, each.unit, unit)),
        fraction(0),
      );
      return isClose(term.value, amount) && isClose(restated ?? amount, amount);
    }),
    seeded(2000),
  );
});
