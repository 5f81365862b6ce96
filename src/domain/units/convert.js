import {exact} from '../numbers/exact';

const unitOf = (family, factor) => ({family, factor: exact(factor)});

// Each factor is the unit's size in g, ml or pc. Volumes are US customary.
const UNITS = {
  g: unitOf('mass', '1'),
  kg: unitOf('mass', '1000'),
  oz: unitOf('mass', '28.3495'),
  lb: unitOf('mass', '453.592'),
  ml: unitOf('volume', '1'),
  l: unitOf('volume', '1000'),
  tsp: unitOf('volume', '4.92892'),
  tbsp: unitOf('volume', '14.7868'),
  cup: unitOf('volume', '236.588'),
  floz: unitOf('volume', '29.5735'),
  pc: unitOf('count', '1'),
};

const BASE_UNITS = {mass: 'g', volume: 'ml', count: 'pc'};

export const UNIT_CODES = Object.keys(UNITS);
export const familyOf = unit => UNITS[unit].family;
export const baseUnitOf = unit => BASE_UNITS[familyOf(unit)];
export const sizeOf = unit => UNITS[unit].factor;

// No density joins pieces to a weight or a volume.
export const neverConverts = (from, to) => (from === 'pc') !== (to === 'pc');

// Why `from` cannot become `to`, or null if it can. `density` is in g/ml.
export const obstacleBetween = (from, to, density) => {
  if (familyOf(from) === familyOf(to)) return null;
  if (neverConverts(from, to)) return 'otherFamily';
  return density ? null : 'needsDensity';
};

// The exact amount in `to`, or null where there is an obstacle.
export const convertAmount = (amount, from, to, density) => {
  if (obstacleBetween(from, to, density)) return null;
  if (from === to) return amount;
  const converted = amount.mul(sizeOf(from)).div(sizeOf(to));
  if (familyOf(from) === familyOf(to)) return converted;
  return familyOf(from) === 'volume'
    ? converted.mul(exact(density))
    : converted.div(exact(density));
};

export const UNIT_FAMILIES = Object.keys(BASE_UNITS).map(family => ({
  family,
  units: UNIT_CODES.filter(unit => familyOf(unit) === family),
}));

// The families that a line may use, the pack's own first.
export const familiesFor = ({packUnit, densityGPerMl}) =>
  UNIT_FAMILIES.map(group => ({
    ...group,
    obstacle: obstacleBetween(group.units[0], packUnit, densityGPerMl),
  }))
    .filter(({obstacle}) => obstacle !== 'otherFamily')
    .sort((a, b) => b.units.includes(packUnit) - a.units.includes(packUnit));

// The unit that a new line starts on: the last one used, if it still fits.
export const startingUnit = ({packUnit}, lastUnit) => {
  if (lastUnit && !neverConverts(lastUnit, packUnit)) return lastUnit;
  return {kg: 'g', l: 'ml', lb: 'oz'}[packUnit] ?? packUnit;
};
