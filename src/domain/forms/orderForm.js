import {array, object} from 'yup';
import {hoursOf} from '../costing/orderPrice';
import {exact, STORED_ZERO} from '../numbers/exact';
import {shortFieldText} from '../numbers/numberText';
import {reviewedFor, withHours, withSummaries} from '../orders/orderRecord';
import {
  decimal,
  exactNumber,
  optional,
  positiveDecimal,
  positiveExactNumber,
} from '../rules/fieldRules';
import {decorationItem, labourItem, RECORDS} from '../rules/recordRules';
import {
  holdsProblem,
  numberField,
  payableField,
  ruleField,
  trimmedField,
  usable,
} from './formFields';

// Without any one of these there is no price to show.
const PRICED_FIELDS = [
  'servings',
  'ownServings',
  'labourHours',
  'labourItems',
  'hourlyRate',
  'decorationCost',
  'decorationItems',
  'overheadCost',
  'marginPct',
  'agreedPrice',
  'pricePerServing',
  'monthlyCosts',
  'ordersPerMonth',
];

export const orderSchema = (locale, {currency, monthlyCosts}, saved) => {
  const {rules} = RECORDS.orders;
  const cost = rule =>
    numberField(rule, locale, {currency, empty: STORED_ZERO});
  const hours = numberField(exactNumber, locale, {
    fractions: true,
    clock: true,
    empty: STORED_ZERO,
  });
  return object({
    customerId: ruleField(rules.customerId),
    title: trimmedField(rules.title),
    dueAt: ruleField(rules.dueAt),
    servings: numberField(rules.servings, locale),
    ownServings: array(
      numberField(optional(positiveExactNumber), locale, {fractions: true}),
    ),
    currency: ruleField(rules.currency),
    labourHours: hours,
    labourItems: array(
      object({label: trimmedField(labourItem.rules.label), hours}),
    ),
    hourlyRate: cost(rules.hourlyRate),
    decorationCost: cost(rules.decorationCost),
    decorationItems: array(
      object({
        label: trimmedField(decorationItem.rules.label),
        cost: cost(decorationItem.rules.cost),
      }),
    ),
    overheadCost: cost(rules.overheadCost),
    marginPct: numberField(rules.marginPct, locale, {percent: true}),
    agreedPrice: payableField(
      rules.agreedPrice,
      locale,
      currency,
      saved.agreedPrice,
    ),
    notes: ruleField(rules.notes),
    // These three only fill other fields, and are not saved.
    pricePerServing: numberField(optional(decimal), locale, {currency}),
    monthlyCosts: numberField(optional(decimal), locale, {currency}),
    ordersPerMonth: numberField(
      monthlyCosts.trim() ? positiveDecimal : optional(positiveDecimal),
      locale,
    ),
  });
};

// A cost of 0 starts as an empty field, so that she can type straight into it.
export const costText = (value, currency, format) =>
  value === STORED_ZERO ? '' : format.moneyField(value, currency);

const ownServingsText = (part, locale) =>
  part.servings ? shortFieldText(exact(part.servings), locale) : '';

export const orderFormValues = (order, format) => {
  const cost = value => costText(value, order.currency, format);
  return {
    customerId: order.customerId,
    title: order.title,
    dueAt: order.dueAt,
    servings: format.field(order.servings),
    ownServings: order.parts.map(part => ownServingsText(part, format.locale)),
    currency: order.currency,
    labourHours: order.labourItems.length
      ? ''
      : format.hoursField(hoursOf(order)),
    labourItems: order.labourItems.map(({label, hours}) => ({
      label,
      hours: format.hoursField(hours),
    })),
    hourlyRate: cost(order.hourlyRate),
    decorationCost: order.decorationItems.length
      ? ''
      : cost(order.decorationCost),
    decorationItems: order.decorationItems.map(item => ({
      ...item,
      cost: cost(item.cost),
    })),
    overheadCost: cost(order.overheadCost),
    marginPct: format.field(order.marginPct),
    agreedPrice: format.moneyField(order.agreedPrice, order.currency),
    notes: order.notes,
    reviewedServings: order.reviewedServings ?? order.servings,
    pricePerServing: '',
    monthlyCosts: '',
    ordersPerMonth: '',
  };
};

// Changes when the hours or the decoration do, and not when they are only listed
// or named.
export const fixedCostsKey = cast =>
  JSON.stringify(
    [
      [cast.labourHours, ...cast.labourItems.map(item => item.hours)],
      [cast.decorationCost, ...cast.decorationItems.map(item => item.cost)],
    ].map(amounts => amounts.filter(amount => amount !== STORED_ZERO)),
  );

export const unreadablePricedField = cast =>
  PRICED_FIELDS.find(name => holdsProblem(cast[name]));

// Own servings that are shown rounded stay exact until their text is changed.
export const partsFromForm = (parts, {values, cast}, locale) =>
  parts.map((part, at) =>
    values.ownServings[at] === ownServingsText(part, locale)
      ? part
      : {...part, servings: usable(cast.ownServings[at]) ?? null},
  );

// The order that a form stands for. Its priced fields must be readable.
export const orderFromForm = (base, parts, form, locale) => {
  const {
    ownServings,
    pricePerServing,
    monthlyCosts,
    ordersPerMonth,
    ...fields
  } = form.cast;
  const order = {...base, ...fields, parts: partsFromForm(parts, form, locale)};
  return withSummaries(
    withHours(
      reviewedFor(order, fields.reviewedServings),
      exact(fields.labourHours),
    ),
  );
};
