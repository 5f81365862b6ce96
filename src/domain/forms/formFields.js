import {mixed} from 'yup';
import {exactText} from '../numbers/exact';
import {payablePlaces} from '../numbers/money';
import {readNumber} from '../numbers/readNumber';
import {attempt, isProblem} from '../Problem';

// Yup fields made from the field rules. Casting a form's values gives each
// field's stored form, or the Problem with what was typed.

export const ruleField = rule =>
  mixed()
    .nullable()
    .transform(value => attempt(() => rule(value)))
    .test('rule', value => !isProblem(value));

export const trimmedField = rule => ruleField(text => rule(text.trim()));

// `empty` is what an empty field means. The other options are readNumber's.
export const numberField = (rule, locale, {empty = null, ...options} = {}) =>
  ruleField(text => {
    const value = readNumber(text, locale, options);
    return rule(value ? exactText(value) : empty);
  });

// An amount that changes hands has the currency's decimals. A restored one may
// have more, and stays valid while it is `savedText`.
export const payableField = (rule, locale, currency, savedText) =>
  ruleField(text => {
    const places = text === savedText ? undefined : payablePlaces(currency);
    const value = readNumber(text, locale, {currency, places});
    return rule(value && exactText(value));
  });

export const holdsProblem = cast =>
  isProblem(cast) ||
  (typeof cast === 'object' &&
    cast !== null &&
    Object.values(cast).some(holdsProblem));

// A cast value, or null if it cannot be read.
export const usable = cast => (isProblem(cast) ? null : cast);
