import { formatClock, formatDateTime, formatDayHeading, formatDuration } from '../format';

const NOW = new Date(2027, 0, 10, 0, 5);

it.each([
  ['en', '10 Jan 2027, 09:41'],
  ['zh', '2027年1月10日 09:41'],
  ['vi', '10/01/2027, 09:41'],
] as const)('formats a date and time in %s', (lang, expectedText) => {
  expect(formatDateTime(new Date(2027, 0, 10, 9, 41), lang)).toBe(expectedText);
});

it.each([
  [new Date(2027, 0, 10, 0, 0), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), 'Friday, 8 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('gives %s the day heading "%s"', (date, expectedText) => {
  expect(formatDayHeading(date, 'en', NOW)).toBe(expectedText);
});

it.each([
  [0, '0 s'],
  [59, '59 s'],
  [60, '1 min'],
  [3599, '1 h'],
  [4320, '1 h 12 min'],
])('formats a duration of %i s as "%s"', (durationSec, expectedText) => {
  expect(formatDuration(durationSec, 'en')).toBe(expectedText);
});

it.each([
  [42.9, '00:42'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats %f s on the clock as "%s"', (elapsedSec, expectedText) => {
  expect(formatClock(elapsedSec)).toBe(expectedText);
});
