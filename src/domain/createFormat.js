import {format as formatDate} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {STORED_PLACES} from '../constants/limits';
import {exact, isNegative, isZero, rounded} from './numbers/exact';
import {payablePlaces, shownPlaces} from './numbers/money';
import {
  displayText,
  fieldText,
  fractionText,
  hoursFieldText,
  placesFor,
} from './numbers/numberText';
import {measureOf, termOf} from './units/measure';

// Every figure that the app shows is worded here. `locale` holds the phone's
// number marks and `t` is the translator. A value is a fraction or its stored text.
export const createFormat = (locale, t) => {
  const asExact = value => (typeof value === 'object' ? value : exact(value));

  const number = (value, places = 2) =>
    displayText(asExact(value), locale, places);

  const significant = (value, digits) =>
    number(value, placesFor(asExact(value), digits));

  const money = (value, currency) => {
    const places = shownPlaces(currency);
    const shown = rounded(asExact(value), places);
    const isBare = !payablePlaces(currency) && shown.d === 1n;
    return `${displayText(shown, locale, places, isBare ? 0 : places)} ${currency}`;
  };

  // A line names up to five units, and translating is the dearest part of that.
  const unitNames = {};
  const unitName = (unit, value) => {
    const count = value && asExact(value).gt(1) ? 2 : 1;
    return (unitNames[unit + count] ??= t(`unit.${unit}`, {count}));
  };

  const termText = ({value, unit, asFraction}) => {
    const figure =
      asFraction && value.d > 1n
        ? fractionText(value)
        : number(value, Math.max(STORED_PLACES, placesFor(value, 3)));
    return `${figure} ${unitName(unit, value)}`;
  };

  const betterText = ({use, isPinch, terms, isAbout}) => {
    if (isPinch) return t('measure.pinch');
    if (use) return t('measure.use', {pieces: number(use)});
    const amount = terms.map(termText).join(' + ');
    return isAbout ? t('measure.about', {amount}) : amount;
  };

  const dayText = day => formatDate(parseISO(day), 'EEE d MMM yyyy');

  return {
    locale,
    number,
    significant,
    money,
    unitName,
    day: dayText,

    percent: value => `${number(value, 1)}%`,

    balance: (value, currency) =>
      isNegative(asExact(value))
        ? t('measure.overpaid', {amount: money(asExact(value).neg(), currency)})
        : money(value, currency),

    // At least two significant digits, so that it never reads as zero.
    unitCost: (cost, currency, unit) => {
      const value = asExact(cost);
      const least = Math.max(payablePlaces(currency), placesFor(value, 2));
      const most = value.lt(1) ? STORED_PLACES : shownPlaces(currency);
      return `${displayText(value, locale, Math.max(least, most), least)} ${currency}/${unitName(unit)}`;
    },

    amount: (value, unit) => termText(termOf(asExact(value), unit)),

    measure: (value, unit) => {
      const {term, better} = measureOf(asExact(value), unit);
      return better
        ? `${termText(term)} (${betterText(better)})`
        : termText(term);
    },

    // Rounded for display, but never to nothing.
    servings: value => {
      const count = asExact(value);
      const text = number(count, Math.max(1, placesFor(count, 1)));
      return t('measure.servings', {
        count: text === '1' ? 1 : 2,
        servings: text,
      });
    },

    // The time is cut from the text, since a Date would move an hour that
    // daylight saving skips.
    dueAt: dueAt => {
      const clock = parseISO(`2000-01-01${dueAt.slice(10)}`);
      return `${dayText(dueAt.slice(0, 10))}, ${formatDate(clock, locale.uses24HourClock ? 'HH:mm' : 'h:mm a')}`;
    },

    // What a field starts with. Null is an empty field.
    field: value => (value === null ? '' : fieldText(asExact(value), locale)),

    moneyField: (value, currency) => {
      if (value === null) return '';
      const amount = asExact(value);
      return fieldText(
        amount,
        locale,
        amount.d === 1n ? 0 : payablePlaces(currency),
      );
    },

    hoursField: value =>
      isZero(asExact(value)) ? '' : hoursFieldText(asExact(value), locale),
  };
};
