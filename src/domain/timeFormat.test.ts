import { parseLocalTime, START_TIME } from '../../test/builders';
import {
  formatClock,
  formatDuration,
  formatRelativeDate,
  formatSpokenDuration,
  formatTimeOfDay,
} from './timeFormat';

test.each([
  [0, '00:00:00'],
  [65_999, '00:01:05'],
  [93_600_000, '26:00:00'],
  [446_340_000, '123:59:00'],
])('the clock shows %i ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 s'],
  [2_710_000, '45 min 10 s'],
  [5_400_000, '1 h 30 min'],
  [93_600_000, '26 h'],
])('a duration of %i ms is written as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [59_000, 'under a minute'],
  [3_900_000, '1 hour 5 minutes'],
  [93_600_000, '26 hours'],
])('a duration of %i ms is spoken as %s', (durationMs, expectedText) => {
  expect(formatSpokenDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['19:05', true, '19:05'],
  ['19:05', false, '7:05 pm'],
  ['00:05', true, '00:05'],
  ['00:05', false, '12:05 am'],
])('%s with uses24HourClock=%s is %s', (timeOfDay, uses24HourClock, expectedText) => {
  const time = parseLocalTime(`2027-01-09 ${timeOfDay}`);

  expect(formatTimeOfDay(time, uses24HourClock)).toBe(expectedText);
});

test.each([
  ['2027-01-09 00:00', 'Today'],
  ['2027-01-08 23:59', 'Yesterday'],
  ['2027-01-05 12:00', 'Tue 5 Jan'],
  ['2026-12-31 12:00', 'Thu 31 Dec 2026'],
  ['2027-01-10 12:00', 'Sun 10 Jan'],
])('on 9 January 2027, the date of %s is %s', (time, expectedText) => {
  expect(formatRelativeDate(parseLocalTime(time), START_TIME)).toBe(expectedText);
});
