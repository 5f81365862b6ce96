import {exact} from '../numbers/exact';
import {baseUnitOf, convertAmount, familyOf} from '../units/convert';
import {amountOf, costOfAmount, costPerUnit, exclusionOf} from './lineCost';

// "1 cup = 236.6 ml × 0.85 = 201.1 g, at 0.0020 USD/g", for a line that converts.
const workingOf = (amount, {unit, basis, costCurrency}, format, t) => {
  const ownBase = baseUnitOf(unit);
  const packBase = baseUnitOf(basis.packUnit);
  const inUnit = to =>
    `${format.significant(convertAmount(amount, unit, to, basis.densityGPerMl), 4)} ${format.unitName(to)}`;
  let steps = format.amount(amount, unit);
  if (unit !== ownBase) steps += ` = ${inUnit(ownBase)}`;
  if (ownBase !== packBase) {
    const operator = familyOf(unit) === 'volume' ? '×' : '÷';
    steps += ` ${operator} ${format.number(exact(basis.densityGPerMl), 4)} = ${inUnit(packBase)}`;
  }
  const rate = format.unitCost(
    costPerUnit(packBase, basis),
    costCurrency,
    packBase,
  );
  return t(steps.includes('=') ? 'line.working' : 'line.rate', {steps, rate});
};

export const exclusionText = (line, reason, format, t) =>
  t(`exclusion.${reason}`, {
    unit: format.unitName(line.unit),
    packUnit: line.basis && format.unitName(line.basis.packUnit),
    currency: line.costCurrency,
  });

// A line at `scale` in words, and its exact cost unless it is left out of a total
// in `currency`. Without a currency it is costed in its own.
export const describeLine = (
  line,
  {scale, currency = line.costCurrency},
  format,
  t,
) => {
  const amount = amountOf(line).mul(scale);
  const exclusion = exclusionOf(line, currency);
  const cost = exclusion ? null : costOfAmount(amount, line.unit, line.basis);
  return {
    exactCost: cost,
    name: line.ingredientName,
    amount: format.measure(amount, line.unit),
    cost: cost && format.money(cost, currency),
    working: cost && workingOf(amount, line, format, t),
    warning: exclusion && exclusionText(line, exclusion, format, t),
  };
};
