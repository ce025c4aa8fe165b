/**
 * In Santiago, 2026-09-06 begins at 01:00, and 2026-04-04 repeats the hour before midnight.
 *
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { getReport } from '../../src/database/reports';
import { insertOwedSession } from '../builders';
import { buildDailyOpeningHours } from '../openingHours';
import { createClubDatabase, getDayReport, insertSessionBetween } from './reportBuilders';

test.each([
  ['2026-09-06T03:59:59Z', [920, 0, 0]],
  ['2026-09-06T04:00:00Z', [0, 920, 0]],
  ['2026-09-07T02:59:59Z', [0, 920, 0]],
  ['2026-09-07T03:00:00Z', [0, 0, 920]],
])('a session started at %s gives 5 to 7 September the revenue %j', (start, expectedRevenue) => {
  const database = createClubDatabase();
  insertOwedSession(database, { startedAt: Date.parse(start) });

  const { days } = getReport(database, { startDay: '2026-09-05', endDay: '2026-09-07' });

  expect(days.map((day) => day.revenueMinor)).toEqual(expectedRevenue);
});

test('a range that starts on the day without a midnight has whole days after it', () => {
  const database = createClubDatabase();
  insertSessionBetween(database, '2026-09-07 00:00', '2026-09-07 01:00');

  expect(getReport(database, { startDay: '2026-09-06', endDay: '2026-09-07' }).days).toEqual([
    { day: '2026-09-06', revenueMinor: 0 },
    { day: '2026-09-07', revenueMinor: 1200 },
  ]);
});

test('the day without a midnight has 23 hours', () => {
  const database = createClubDatabase();
  insertSessionBetween(database, '2026-09-06 10:00', '2026-09-06 21:30');

  expect(getDayReport(database, '2026-09-06').overallUtilisationPercent).toBe(50);
});

test('a period that closes at the skipped midnight ends at the DST change', () => {
  const database = createClubDatabase(buildDailyOpeningHours('14:00', '00:00'));
  insertSessionBetween(database, '2026-09-05 19:00', '2026-09-06 03:00');

  expect(getDayReport(database, '2026-09-05').overallUtilisationPercent).toBe(50);
});

test('a session in the repeated hour before midnight belongs to the earlier day', () => {
  const database = createClubDatabase();
  insertOwedSession(database, { startedAt: Date.parse('2026-04-05T03:30:00Z') });

  expect(getDayReport(database, '2026-04-04').revenueMinor).toBe(920);
});
