import {exact, fitsPlaces, isZero, rounded} from '../numbers/exact';
import {placesFor} from '../numbers/numberText';
import {convertAmount} from './convert';

// A term is one amount as a cook would measure it: {value, unit, asFraction}.
// All of this is for display. No cost is ever worked out from a term.

const TEASPOONS = {tsp: 1, tbsp: 3, floz: 6, cup: 48};
const METRIC_PARTNER = {g: 'kg', kg: 'g', ml: 'l', l: 'ml'};
const SMALLEST_SPOON = '1/32';

// The finest spoon worth picking up for a volume under each size, in teaspoons.
const SPOON_STEPS = [
  {under: '1/16', step: SMALLEST_SPOON},
  {under: '1/2', step: '1/16'},
  {under: 6, step: '1/8'},
  {under: 12, step: '1/4'},
  {under: 24, step: '1/2'},
  {under: 2 * TEASPOONS.cup, step: 1},
  {under: 8 * TEASPOONS.cup, step: TEASPOONS.tbsp},
  {under: 100 * TEASPOONS.cup, step: TEASPOONS.cup / 4},
];

// The conversion factors have six digits, so 1 cup is 15.99995 tbsp, and a
// restored third is 0.3333. Values this close count as the same.
const TOLERANCE = exact('1/5000');

const isNear = (near, value) => near.sub(value).abs().lte(value.mul(TOLERANCE));

const nearestMultiple = (value, step) => rounded(value.div(step), 0).mul(step);

const fractionTerm = (value, unit) => ({value, unit, asFraction: true});

// An amount short enough to have been typed is shown as it is.
const decimalTerm = (value, unit) => {
  const isLargeUnit = unit === 'kg' || unit === 'l';
  const isFine = ['g', 'ml', 'pc'].includes(unit) && value.lt(10);
  const digits = isLargeUnit && value.gt(1) ? 4 : isFine ? 2 : 3;
  const shown = fitsPlaces(value, isLargeUnit ? 3 : value.lt(10) ? 2 : 1)
    ? value
    : rounded(value, placesFor(value, digits));
  return {value: shown, unit, asFraction: false};
};

const kitchenFraction = (value, unit) =>
  ['1/3', '1/8']
    .concat(value.lt('1/4') ? [unit === 'tsp' ? SMALLEST_SPOON : '1/16'] : [])
    .concat(unit === 'tsp' && value.lt('1/2') ? ['1/16'] : [])
    .map(step => nearestMultiple(value, step))
    .find(near => isNear(near, value) && (near.lt(100) || near.d === 1n));

export const termOf = (value, unit) => {
  const decimal = decimalTerm(value, unit);
  if (unit in METRIC_PARTNER || (unit === 'pc' && value.gt(1))) return decimal;
  const fraction =
    kitchenFraction(value, unit) ?? kitchenFraction(decimal.value, unit);
  return fraction ? fractionTerm(fraction, unit) : decimal;
};

const nonZero = terms => terms.filter(({value}) => !isZero(value));

const scoopsOf = (teaspoons, scoopsPerCup) => {
  const cups = teaspoons
    .mul(scoopsPerCup)
    .div(TEASPOONS.cup)
    .floor()
    .div(scoopsPerCup);
  const rest = teaspoons.sub(cups.mul(TEASPOONS.cup));
  const tablespoons = rest.div(TEASPOONS.tbsp).floor();
  return nonZero([
    fractionTerm(cups, 'cup'),
    fractionTerm(tablespoons, 'tbsp'),
    fractionTerm(rest.sub(tablespoons.mul(TEASPOONS.tbsp)), 'tsp'),
  ]);
};

// Cups, tablespoons and teaspoons, in as few scoops as a kitchen's set allows.
const spoonsFor = teaspoons => {
  const step =
    SPOON_STEPS.find(({under}) => teaspoons.lt(under))?.step ?? TEASPOONS.cup;
  const inThirds = nearestMultiple(teaspoons, TEASPOONS.cup / 3);
  const isThirds = step !== TEASPOONS.cup && isNear(inThirds, teaspoons);
  const total = isThirds ? inThirds : nearestMultiple(teaspoons, step);
  const [byQuarters, byThirds] = [4, 3].map(count => scoopsOf(total, count));
  const usesThirds =
    byThirds.length < byQuarters.length && byThirds[0].unit === 'cup';
  return {
    isAbout: !isNear(total, teaspoons),
    terms: usesThirds ? byThirds : byQuarters,
  };
};

const isEasyToScoop = ({value, unit, asFraction}) =>
  asFraction &&
  {
    tsp: value.lt(6) && (value.d < 32n || value.n === 1n),
    tbsp: value.d <= 2n && value.lt(8),
    floz: value.d <= 2n,
    cup: value.d <= 4n,
  }[unit];

const betterVolume = (value, term) => {
  const teaspoons = value.mul(TEASPOONS[term.unit]);
  if (teaspoons.lt(SMALLEST_SPOON)) return {isPinch: true};
  const spoons = spoonsFor(teaspoons);
  const [first, second] = spoons.terms;
  const isOneLargerScoop =
    !second && !spoons.isAbout && TEASPOONS[first.unit] > TEASPOONS[term.unit];
  return isOneLargerScoop || !isEasyToScoop(term) ? spoons : null;
};

const betterPounds = (value, {unit, asFraction}) => {
  const ounces = unit === 'lb' ? value.mul(16) : value;
  const isEasy =
    unit === 'oz'
      ? ounces.lt(16)
      : asFraction && value.gte(1) && 4n % value.d === 0n;
  if (isEasy) return null;
  const total = termOf(ounces, 'oz').value;
  const pounds = total.div(16).floor();
  return {
    isAbout: !isNear(total, ounces),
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

// Half a vanilla pod or a quarter of a lemon is meant to be cut.
const wholePieces = value =>
  value.d === 1n || value.lt('3/4') ? null : {use: rounded(value, 0)};

const improverFor = unit => {
  if (unit === 'pc') return wholePieces;
  if (unit in METRIC_PARTNER) return betterMetric;
  return unit in TEASPOONS ? betterVolume : betterPounds;
};

// The amount in its own unit and, where that is awkward, something better:
// {terms, isAbout} in other units, {use} in whole pieces, or {isPinch}.
export const measureOf = (value, unit) => {
  const term = termOf(value, unit);
  // What reads as a round amount is restated as that amount, so the two agree.
  const isRound = term.asFraction || term.value.d === 1n;
  return {term, better: improverFor(unit)(isRound ? term.value : value, term)};
};
