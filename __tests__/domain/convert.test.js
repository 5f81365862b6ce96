import fc from 'fast-check';
import {
  convertAmount,
  familiesFor,
  obstacleBetween,
  startingUnit,
  UNIT_CODES,
} from '../../src/domain/units/convert';
import {expectSame, fraction, positiveFractions, seeded} from './properties';

const GRAMS = {g: '1', kg: '1000', oz: '28.3495', lb: '453.592'};
const MILLILITRES = {
  ml: '1',
  l: '1000',
  tsp: '4.92892',
  tbsp: '14.7868',
  cup: '236.588',
  floz: '29.5735',
};
const MEASURED = [...Object.keys(GRAMS), ...Object.keys(MILLILITRES)];
const PAIRS = MEASURED.flatMap(from => MEASURED.map(to => [from, to]));
const AMOUNT = fraction('7/3');

const gramsIn = (unit, density) =>
  unit in GRAMS
    ? fraction(GRAMS[unit])
    : fraction(MILLILITRES[unit]).mul(density);

const densities = fc
  .integer({min: 1, max: 29999})
  .map(n => fraction(n).div(10000).toString());

test('there are eleven units', () => {
  expect(UNIT_CODES).toEqual([...MEASURED, 'pc']);
});

describe.each(PAIRS)('%s to %s', (from, to) => {
  const expected = density =>
    AMOUNT.mul(gramsIn(from, density)).div(gramsIn(to, density));
  const isOneFamily = from in GRAMS === to in GRAMS;

  test('converts with a density', () => {
    expectSame(convertAmount(AMOUNT, from, to, '0.8500'), expected('0.85'));
    expect(obstacleBetween(from, to, '0.8500')).toBeNull();
  });

  test(`${isOneFamily ? 'converts' : 'is refused'} without one`, () => {
    expectSame(
      convertAmount(AMOUNT, from, to, null),
      isOneFamily ? expected(1) : null,
    );
    expect(obstacleBetween(from, to, null)).toBe(
      isOneFamily ? null : 'needsDensity',
    );
  });
});

test.each([null, '0.8500'])('pieces stay pieces at density %s', density => {
  expectSame(convertAmount(AMOUNT, 'pc', 'pc', density), AMOUNT);
});

test.each(MEASURED)('count never meets %s', unit => {
  fc.assert(
    fc.property(positiveFractions, fc.option(densities), (amount, density) => {
      expect(convertAmount(amount, 'pc', unit, density)).toBeNull();
      expect(convertAmount(amount, unit, 'pc', density)).toBeNull();
      expect(obstacleBetween('pc', unit, density)).toBe('otherFamily');
      expect(obstacleBetween(unit, 'pc', density)).toBe('otherFamily');
    }),
    seeded(30),
  );
});

test('a cup at 0.85 g/ml is 201.0998 g', () => {
  expect(convertAmount(fraction(1), 'cup', 'g', '0.8500').toString()).toBe(
    '201.0998',
  );
});

test('there and back is exact', () => {
  fc.assert(
    fc.property(
      positiveFractions,
      fc.constantFrom(...PAIRS),
      densities,
      (amount, [from, to], density) => {
        const there = convertAmount(amount, from, to, density);
        expectSame(convertAmount(there, to, from, density), amount);
      },
    ),
    seeded(1000),
  );
});

test.each([
  ['pc', '1.0000', [['count', null]]],
  [
    'kg',
    null,
    [
      ['mass', null],
      ['volume', 'needsDensity'],
    ],
  ],
  [
    'l',
    null,
    [
      ['volume', null],
      ['mass', 'needsDensity'],
    ],
  ],
  [
    'lb',
    '0.8500',
    [
      ['mass', null],
      ['volume', null],
    ],
  ],
])(
  'a pack in %s at density %s offers %j',
  (packUnit, densityGPerMl, offered) => {
    expect(
      familiesFor({packUnit, densityGPerMl}).map(({family, obstacle}) => [
        family,
        obstacle,
      ]),
    ).toEqual(offered);
  },
);

test.each([
  ['kg', undefined, 'g'],
  ['l', undefined, 'ml'],
  ['lb', undefined, 'oz'],
  ['kg', 'cup', 'cup'],
  ['kg', 'pc', 'g'],
  ['pc', 'g', 'pc'],
])(
  'with a pack in %s, last used in %s, a line starts on %s',
  (packUnit, last, unit) => {
    expect(startingUnit({packUnit}, last)).toBe(unit);
  },
);
