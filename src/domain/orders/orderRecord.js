import {MAX_LINES, MAX_WHOLE_DIGITS} from '../../constants/limits';
import {costPerUnit} from '../costing/lineCost';
import {priceOrder} from '../costing/orderPrice';
import {suggestedDueAt} from '../dates';
import {newId} from '../newId';
import {
  decimalAndFraction,
  exact,
  STORED_ZERO,
  storedText,
  sum,
} from '../numbers/exact';
import Problem from '../Problem';
import {baseUnitOf} from '../units/convert';
import {figuresToRemember} from './standing';

// The default rate and overhead are amounts in the default currency.
export const defaultCostsIn = (currency, settings) =>
  currency === settings.defaultCurrency
    ? {
        hourlyRate: settings.defaultHourlyRate,
        overheadCost: settings.defaultOverhead,
      }
    : {hourlyRate: STORED_ZERO, overheadCost: STORED_ZERO};

export const blankOrder = settings => ({
  id: newId(),
  customerId: null,
  title: '',
  dueAt: suggestedDueAt(),
  servings: null,
  currency: settings.defaultCurrency,
  stage: 'enquiry',
  labourHours: STORED_ZERO,
  exactHours: null,
  labourItems: [],
  decorationCost: STORED_ZERO,
  decorationItems: [],
  ...defaultCostsIn(settings.defaultCurrency, settings),
  marginPct: settings.defaultMarginPct,
  agreedPrice: null,
  parts: [],
  notes: '',
  reviewedServings: null,
  reusedFromId: null,
  awaitsPriceChoice: false,
});

// `reviewedServings` is the size that labour and decoration were set for, where
// the order has since been given another.
export const reviewedFor = (order, servings) => ({
  ...order,
  reviewedServings: servings === order.servings ? null : servings,
});

export const withHours = (order, hours) => {
  const [labourHours, exactHours] = decimalAndFraction(hours);
  return {...order, labourHours, exactHours};
};

// Fills the fields that sum up an order's details: its first recipe, its tasks
// and its decorations.
export const withSummaries = order => {
  const {parts, labourItems, decorationItems} = order;
  const totalOf = (items, field) => sum(items.map(item => exact(item[field])));
  return {
    ...(labourItems.length
      ? withHours(order, totalOf(labourItems, 'hours'))
      : order),
    sourceRecipeName: parts[0]?.name,
    snapshotBaseServings: parts[0]?.baseServings,
    decorationCost: decorationItems.length
      ? storedText(totalOf(decorationItems, 'cost'))
      : order.decorationCost,
  };
};

// The cost per g, ml or pc of the line's own family, for readers of a backup
// that know nothing of `basis`.
export const unitCostOf = ({basis, unit}) => {
  const cost = basis && costPerUnit(baseUnitOf(unit), basis);
  const text = cost && storedText(cost);
  return text && text.indexOf('.') <= MAX_WHOLE_DIGITS ? text : null;
};

export const checkLineCount = lines => {
  if (lines.length > MAX_LINES)
    throw new Problem('tooManyLines', {max: MAX_LINES});
};

export const withRememberedFigures = (order, lines, payments) => ({
  ...order,
  remembered: figuresToRemember(
    priceOrder(order, lines, payments),
    order.currency,
  ),
});
