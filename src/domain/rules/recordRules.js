import {STAGES} from '../orders/stages';
import * as rule from './fieldRules';

const {listOf, optional, recordOf} = rule;

export const SCHEMA_VERSION = 1;
export const PAYMENT_KINDS = ['deposit', 'payment', 'refund'];

const basis = {
  packPrice: rule.decimal,
  packQty: rule.positiveDecimal,
  packUnit: rule.unit,
  densityGPerMl: optional(rule.positiveDecimal),
};

const quantity = {
  amount: rule.positiveDecimal,
  exactAmount: optional(rule.positiveExactNumber),
  unit: rule.unit,
  position: optional(rule.wholeNumber),
};

const amountsAgree = rule.agreeing('amount', 'exactAmount');

const times = {
  createdAt: optional(rule.instant),
  updatedAt: optional(rule.instant),
};

export const labourItem = recordOf({
  label: rule.label,
  hours: rule.exactNumber,
});
export const decorationItem = recordOf({label: rule.label, cost: rule.decimal});

const part = recordOf({
  name: rule.label,
  baseServings: rule.servings,
  servings: optional(rule.positiveExactNumber),
  recipeId: optional(rule.id),
  recipeRevision: optional(rule.wholeNumber, 0),
});

// Every record type, as it stands on disk and in a backup.
export const RECORDS = {
  settings: recordOf({
    defaultCurrency: rule.currency,
    defaultHourlyRate: rule.decimal,
    defaultMarginPct: rule.margin,
    defaultOverhead: optional(rule.decimal, '0.0000'),
    schemaVersion: () => SCHEMA_VERSION,
  }),
  ingredients: recordOf({
    id: rule.id,
    name: rule.name,
    currency: rule.currency,
    ...basis,
    lastUnit: optional(rule.unit),
    ...times,
  }),
  recipes: recordOf({
    id: rule.id,
    name: rule.name,
    baseServings: rule.servings,
    notes: rule.notes,
    revision: optional(rule.wholeNumber, 0),
    updatedAt: times.updatedAt,
  }),
  recipeLines: recordOf(
    {
      id: rule.id,
      recipeId: rule.id,
      ingredientId: rule.id,
      ...quantity,
    },
    amountsAgree,
  ),
  customers: recordOf({
    id: rule.id,
    name: rule.name,
    contact: rule.contact,
    notes: rule.notes,
  }),
  orders: recordOf(
    {
      id: rule.id,
      customerId: rule.id,
      title: rule.name,
      dueAt: rule.wallClock,
      servings: rule.servings,
      currency: rule.currency,
      stage: rule.oneOf(STAGES),
      labourHours: rule.decimal,
      exactHours: optional(rule.exactNumber),
      labourItems: optional(listOf(labourItem), []),
      hourlyRate: rule.decimal,
      decorationCost: rule.decimal,
      decorationItems: optional(listOf(decorationItem), []),
      overheadCost: rule.decimal,
      marginPct: rule.margin,
      agreedPrice: optional(rule.decimal),
      sourceRecipeName: rule.label,
      snapshotBaseServings: rule.servings,
      parts: optional(listOf(part), []),
      notes: rule.notes,
      reviewedServings: optional(rule.servings),
      reusedFromId: optional(rule.id),
      awaitsPriceChoice: optional(rule.flag, false),
      ...times,
    },
    rule.agreeing('labourHours', 'exactHours'),
  ),
  orderLines: recordOf(
    {
      id: rule.id,
      orderId: rule.id,
      part: optional(rule.wholeNumber, 0),
      ingredientId: optional(rule.id),
      ingredientName: rule.name,
      ...quantity,
      unitCostAtSave: optional(rule.decimal),
      costCurrency: rule.currency,
      basis: optional(recordOf(basis)),
    },
    amountsAgree,
  ),
  payments: recordOf({
    id: rule.id,
    orderId: rule.id,
    date: rule.day,
    amount: rule.positiveDecimal,
    kind: rule.oneOf(PAYMENT_KINDS),
    note: rule.notes,
  }),
};

export const FIRST_SETTINGS = RECORDS.settings({
  defaultCurrency: 'USD',
  defaultHourlyRate: 0,
  defaultMarginPct: 30,
});
