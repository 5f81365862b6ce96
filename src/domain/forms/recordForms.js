import {object} from 'yup';
import {exact, STORED_ZERO, storedText} from '../numbers/exact';
import {
  optional,
  positiveDecimal,
  positiveExactNumber,
  servings,
} from '../rules/fieldRules';
import {RECORDS} from '../rules/recordRules';
import {numberField, payableField, ruleField, trimmedField} from './formFields';

// Each function gives the schema of one form, for a locale and the form's values.

export const ingredientSchema = (locale, {currency, packUnit}) => {
  const {rules} = RECORDS.ingredients;
  const unlessCounted = field =>
    packUnit === 'pc' ? ruleField(() => null) : field;
  return object({
    name: trimmedField(rules.name),
    packPrice: numberField(rules.packPrice, locale, {currency}),
    currency: ruleField(rules.currency),
    packQty: numberField(
      text => rules.packQty(text && storedText(exact(text))),
      locale,
      {fractions: true},
    ),
    packUnit: ruleField(rules.packUnit),
    densityGPerMl: unlessCounted(numberField(rules.densityGPerMl, locale)),
    scoopGrams: unlessCounted(numberField(optional(positiveDecimal), locale)),
  });
};

export const recipeSchema = locale => {
  const {rules} = RECORDS.recipes;
  return object({
    name: trimmedField(rules.name),
    baseServings: numberField(rules.baseServings, locale),
    notes: ruleField(rules.notes),
  });
};

export const recipeViewSchema = locale =>
  object({viewServings: numberField(optional(servings), locale)});

export const lineSchema = locale =>
  object({
    amount: numberField(positiveExactNumber, locale, {fractions: true}),
    unit: ruleField(RECORDS.recipeLines.rules.unit),
  });

export const customerSchema = () => {
  const {rules} = RECORDS.customers;
  return object({
    name: trimmedField(rules.name),
    contact: trimmedField(rules.contact),
    notes: ruleField(rules.notes),
  });
};

export const paymentSchema = (locale, {currency}, saved) => {
  const {rules} = RECORDS.payments;
  return object({
    amount: payableField(rules.amount, locale, currency, saved.amount),
    kind: ruleField(rules.kind),
    date: ruleField(rules.date),
    note: ruleField(rules.note),
  });
};

export const reuseSchema = locale => {
  const {rules} = RECORDS.orders;
  return object({
    customerId: ruleField(rules.customerId),
    title: trimmedField(rules.title),
    dueAt: ruleField(rules.dueAt),
    servings: numberField(rules.servings, locale),
  });
};

export const settingsSchema = (locale, {defaultCurrency: currency}) => {
  const {rules} = RECORDS.settings;
  const cost = rule =>
    numberField(rule, locale, {currency, empty: STORED_ZERO});
  return object({
    defaultCurrency: ruleField(rules.defaultCurrency),
    defaultHourlyRate: cost(rules.defaultHourlyRate),
    defaultOverhead: cost(rules.defaultOverhead),
    defaultMarginPct: numberField(rules.defaultMarginPct, locale, {
      percent: true,
    }),
  });
};
