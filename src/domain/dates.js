import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

// A due time is the local wall clock and a payment date is a plain day, so both
// read the same in every time zone.
export const wallClockOf = date => lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");

export const minuteOf = date => lightFormat(date, "yyyy-MM-dd'T'HH:mm:00");

export const dayOf = date => lightFormat(date, 'yyyy-MM-dd');

export const daysBetween = (from, to) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const timestamp = () => new Date().toISOString();

export const suggestedDueAt = () => `${dayOf(addDays(new Date(), 7))}T12:00:00`;
