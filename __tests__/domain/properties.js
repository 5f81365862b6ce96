import fc from 'fast-check';
import Fraction from 'fraction.js';

export const seeded = numRuns => ({seed: 20270106, numRuns});

// Builds expected values with the library alone, from "1.25" or "5/4".
export const fraction = value => new Fraction(value);

// Compares as text, since Jest cannot report a failure that holds a BigInt.
export const expectSame = (actual, expected) =>
  expect(actual?.toFraction?.() ?? actual).toBe(expected?.toFraction() ?? null);

export const positiveFractions = fc
  .tuple(fc.integer({min: 1, max: 200000}), fc.integer({min: 1, max: 5000}))
  .map(([top, bottom]) => new Fraction(top, bottom));

// Any stored decimal, from "0.0000" to "999999999999.9999".
export const storedDecimals = fc
  .tuple(
    fc.oneof(fc.nat(1200), fc.bigInt({min: 0n, max: 999999999999n})),
    fc.oneof(
      fc.nat(9999),
      fc.nat(999).map(n => n * 10),
      fc.constant(0),
    ),
  )
  .map(([whole, part]) => `${whole}.${String(part).padStart(4, '0')}`);
