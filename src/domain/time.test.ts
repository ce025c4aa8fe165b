import { replaceDate, replaceTimeOfDay } from './time';

// London repeats 01:00 to 02:00 on 2026-10-25, and skips it on 2026-03-29.
test.each([
  ['2027-01-09T19:42+00:00', '08:05', '2027-01-09T08:05+00:00'],
  ['2026-10-25T01:30+01:00', '01:45', '2026-10-25T01:45+01:00'],
  ['2026-10-25T01:30+00:00', '01:45', '2026-10-25T01:45+00:00'],
  ['2026-10-25T00:30+01:00', '03:00', '2026-10-25T03:00+00:00'],
  ['2026-10-25T03:00+00:00', '00:30', '2026-10-25T00:30+01:00'],
  ['2026-03-29T00:30+00:00', '01:30', '2026-03-29T02:30+01:00'],
])('replaceTimeOfDay turns %s with %s into %s', (time, timeOfDay, expectedTime) => {
  const source = new Date(`2000-01-01T${timeOfDay}`);

  expect(replaceTimeOfDay(Date.parse(time), source)).toBe(Date.parse(expectedTime));
});

test.each([
  ['2027-01-31T19:42+00:00', '2027-02-01', '2027-02-01T19:42+00:00'],
  ['2026-10-26T19:42+00:00', '2026-10-24', '2026-10-24T19:42+01:00'],
  ['2026-10-25T01:30+00:00', '2026-10-25', '2026-10-25T01:30+00:00'],
])('replaceDate turns %s with %s into %s', (time, day, expectedTime) => {
  expect(replaceDate(Date.parse(time), new Date(`${day}T12:00`))).toBe(Date.parse(expectedTime));
});
