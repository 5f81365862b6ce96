import {exact, fitsPlaces, isZero, ONE, rounded} from '../numbers/exact';
import {placesFor} from '../numbers/numberText';
import {convertAmount} from './convert';

// A term is one amount as a cook would measure it: {value, unit, asFraction}.
// All of this is for display. No cost is ever worked out from a term.

const METRIC = ['g', 'kg', 'ml', 'l'];
const TEASPOONS = {tsp: 1, tbsp: 3, floz: 6, cup: 48};
const METRIC_PARTNER = {g: 'kg', kg: 'g', ml: 'l', l: 'ml'};

// The conversion factors have six digits, so 1 cup is 15.99995 tbsp. A value
// this close to a kitchen fraction is that fraction.
const TOLERANCE = exact('1/20000');

const snap = (value, denominators) =>
  denominators
    .map(denominator => rounded(value.mul(denominator), 0).div(denominator))
    .find(near => near.sub(value).abs().lte(value.mul(TOLERANCE)));

const fractionTerm = (value, unit) => ({value, unit, asFraction: true});

const decimalTerm = (value, unit) => {
  const isLargeUnit = unit === 'kg' || unit === 'l';
  const shown = fitsPlaces(value, isLargeUnit ? 3 : 1)
    ? value
    : rounded(value, placesFor(value, isLargeUnit && value.gt(1) ? 4 : 3));
  return {value: shown, unit, asFraction: false};
};

export const termOf = (value, unit) => {
  if (METRIC.includes(unit)) return decimalTerm(value, unit);
  if (unit === 'pc' && value.gt(1)) return decimalTerm(value, unit);
  const near = snap(value, unit === 'tsp' ? [1, 3, 32] : [1, 3, 16]);
  const isKitchenSized = near && (near.d <= 8n || near.lt(1));
  return isKitchenSized ? fractionTerm(near, unit) : decimalTerm(value, unit);
};

const nonZero = terms => terms.filter(({value}) => !isZero(value));

// Cups, tablespoons and teaspoons, to the nearest spoon that a kitchen has.
const spoonsFor = teaspoons => {
  const step = teaspoons.lt('1/4')
    ? 32
    : teaspoons.lt(6)
      ? 8
      : teaspoons.lt(48)
        ? 4
        : 1;
  const total =
    snap(teaspoons, [8]) ?? rounded(teaspoons.mul(step), 0).div(step);
  const inCups = total.div(48);
  const cups = inCups.d === 3n ? inCups : inCups.mul(4).floor().div(4);
  const rest = total.sub(cups.mul(48));
  const tablespoons = rest.div(3).floor();
  return {
    isAbout: !snap(teaspoons, [32])?.equals(total),
    terms: nonZero([
      fractionTerm(cups, 'cup'),
      fractionTerm(tablespoons, 'tbsp'),
      fractionTerm(rest.sub(tablespoons.mul(3)), 'tsp'),
    ]),
  };
};

const isEasyToScoop = ({value, unit, asFraction}) =>
  asFraction &&
  {
    tsp: value.lt(6),
    tbsp: value.d <= 2n && value.lt(8),
    floz: value.d <= 2n,
    cup: value.d <= 4n,
  }[unit];

const betterVolume = (value, term) => {
  const spoons = spoonsFor(value.mul(TEASPOONS[term.unit]));
  const [first, second] = spoons.terms;
  if (!first) return null;
  if (!second && first.unit === term.unit && !spoons.isAbout) return null;
  const isOneLargerScoop =
    !second && TEASPOONS[first.unit] > TEASPOONS[term.unit];
  return isOneLargerScoop || !isEasyToScoop(term) ? spoons : null;
};

const betterPounds = (value, {unit, asFraction}) => {
  const ounces = unit === 'lb' ? value.mul(16) : value;
  if (unit === 'oz' ? ounces.lt(16) : asFraction && value.gte(1)) return null;
  const total = snap(ounces, [8]) ?? rounded(ounces, placesFor(ounces, 3));
  const pounds = total.div(16).floor();
  return {
    isAbout: !snap(ounces, [8]),
    terms: nonZero([
      fractionTerm(pounds, 'lb'),
      termOf(total.sub(pounds.mul(16)), 'oz'),
    ]),
  };
};

const betterMetric = (value, {unit}) => {
  const isAwkward =
    unit === 'g' || unit === 'ml' ? value.gte(1000) : value.lt(1);
  if (!isAwkward) return null;
  const partner = METRIC_PARTNER[unit];
  return {terms: [termOf(convertAmount(value, unit, partner), partner)]};
};

const wholePieces = value =>
  value.d === 1n ? null : {use: value.lt(1) ? ONE : rounded(value, 0)};

const betterFor = (value, term) => {
  if (term.unit === 'pc') return wholePieces(value);
  if (METRIC.includes(term.unit)) return betterMetric(value, term);
  if (term.unit in TEASPOONS) return betterVolume(value, term);
  return betterPounds(value, term);
};

// The amount in its own unit and, where that is awkward, something better:
// {terms, isAbout} in other units, or {use} in whole pieces.
export const measureOf = (value, unit) => {
  const term = termOf(value, unit);
  return {term, better: betterFor(value, term)};
};
