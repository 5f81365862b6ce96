import {dayOf, wallClockOf} from '../../src/domain/dates';
import {formatIn} from './locales';

// These hold in any time zone: set TZ to try another.

test.each([0, 23])('a date picked at %d:30 keeps its day', hour => {
  const day = dayOf(new Date(2026, 6, 19, hour, 30));
  expect(day).toBe('2026-07-19');
  expect(formatIn('en-US').day(day)).toBe('Sun 19 Jul 2026');
});

test('a due time is the wall clock, with no offset', () => {
  expect(wallClockOf(new Date(2026, 6, 19, 23, 30))).toBe(
    '2026-07-19T23:30:00',
  );
});

test.each([
  ['en-US', '2026-07-19T00:05:00', 'Sun 19 Jul 2026, 12:05 AM'],
  ['de-DE', '2026-07-19T15:30:00', 'Sun 19 Jul 2026, 15:30'],
  // Daylight saving skips this hour in Denver.
  ['en-US', '2026-03-08T02:30:00', 'Sun 8 Mar 2026, 2:30 AM'],
])('in %s, %s reads "%s"', (tag, dueAt, text) => {
  expect(formatIn(tag).dueAt(dueAt)).toBe(text);
});
