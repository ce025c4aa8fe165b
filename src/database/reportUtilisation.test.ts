import { insertRunningSession, insertTable, parseLocalTime } from '../../test/builders';
import { buildDailyOpeningHours } from '../../test/openingHours';
import {
  createClubDatabase,
  getDayReport,
  insertSessionBetween,
} from '../../test/reports/reportBuilders';
import { getReport } from './reports';
import { retireTable } from './tables';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const NOON_TO_TEN = buildDailyOpeningHours('12:00', '22:00');
const ELEVEN_TO_TWO = buildDailyOpeningHours('11:00', '02:00');

test('play from 23:00 to 01:00 in Friday hours of 18:00 to 02:00 gives 24.00 and 25%', () => {
  const database = createClubDatabase({ 5: { open: '18:00', close: '02:00' } });
  insertSessionBetween(database, '2027-01-08 23:00', '2027-01-09 01:00');

  expect(getDayReport(database, FRIDAY)).toMatchObject({
    revenueMinor: 2400,
    overallUtilisationPercent: 25,
  });
});

test.each([
  ['before opening', NOON_TO_TEN, '2027-01-09 11:00', '2027-01-09 13:00', 10],
  ['after closing', NOON_TO_TEN, '2027-01-09 20:00', '2027-01-09 23:00', 20],
  ['wholly outside the hours', NOON_TO_TEN, '2027-01-09 09:00', '2027-01-09 12:00', 0],
  ['from the previous day', NOON_TO_TEN, '2027-01-08 20:00', '2027-01-09 15:00', 30],
  ['of exactly 24 hours', NOON_TO_TEN, '2027-01-08 13:00', '2027-01-09 13:00', 10],
  ['of 24 hours and 1 second', NOON_TO_TEN, '2027-01-08 13:00', '2027-01-09 13:00:01', 10],
  ['from five days earlier', NOON_TO_TEN, '2027-01-04 20:00', '2027-01-09 17:00', 50],
  ['that encloses the range', NOON_TO_TEN, '2027-01-04 20:00', '2027-01-12 17:00', 100],
  ['that ended before the range', NOON_TO_TEN, '2027-01-04 20:00', '2027-01-08 17:00', 0],
  ['started after midnight', ELEVEN_TO_TWO, '2027-01-10 00:30', '2027-01-10 03:00', 10],
  ["in the previous day's period", ELEVEN_TO_TWO, '2027-01-09 00:00', '2027-01-09 02:00', 0],
  ['across midnight without hours', {}, '2027-01-09 18:00', '2027-01-10 06:00', 25],
])('a session %s counts only its overlap with the day', (_, hours, start, end, expectedPercent) => {
  const database = createClubDatabase(hours);
  insertSessionBetween(database, start, end);

  expect(getDayReport(database, SATURDAY).overallUtilisationPercent).toBe(expectedPercent);
});

test.each([
  ['2026-10-24', ELEVEN_TO_TWO, '2026-10-24 12:00', '2026-10-24 20:00', 50],
  ['2026-03-28', ELEVEN_TO_TWO, '2026-03-28 12:00', '2026-03-28 19:00', 50],
  ['2026-10-25', {}, '2026-10-25 18:45', '2026-10-25 23:45', 20],
])('the DST change of %s counts in elapsed time', (day, hours, start, end, expectedPercent) => {
  const database = createClubDatabase(hours);
  insertSessionBetween(database, start, end);

  expect(getDayReport(database, day).overallUtilisationPercent).toBe(expectedPercent);
});

test.each([
  ['two periods', '2027-01-07 20:00', '2027-01-08 16:00', 20],
  ['three periods', '2027-01-07 20:00', '2027-01-09 15:00', 50],
])('a session that spans %s counts its overlap with each', (_, start, end, expectedPercent) => {
  const database = createClubDatabase(NOON_TO_TEN);
  insertSessionBetween(database, start, end);

  const report = getReport(database, { startDay: '2027-01-07', endDay: SATURDAY });

  expect(report.overallUtilisationPercent).toBe(expectedPercent);
});

test('overlapping opening periods are merged', () => {
  const database = createClubDatabase({
    5: { open: '18:00', close: '12:00' },
    6: { open: '10:00', close: '14:00' },
  });
  insertSessionBetween(database, '2027-01-09 09:00', '2027-01-09 14:00');

  const report = getReport(database, { startDay: FRIDAY, endDay: SATURDAY });

  expect(report.overallUtilisationPercent).toBe(25);
});

test('a close time equal to the open time is a period of 24 hours', () => {
  const database = createClubDatabase({ 6: { open: '10:00', close: '10:00' } });
  insertSessionBetween(database, '2027-01-10 04:00', '2027-01-10 10:00');

  expect(getDayReport(database, SATURDAY).overallUtilisationPercent).toBe(25);
});

test('paused time counts as occupied', () => {
  const database = createClubDatabase(NOON_TO_TEN);
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 17:00', { pausedMs: 3_600_000 });

  expect(getDayReport(database, SATURDAY).overallUtilisationPercent).toBe(50);
});

test('overlapping sessions are capped at 100% of their table', () => {
  const database = createClubDatabase(NOON_TO_TEN);
  const table = insertTable(database);
  insertTable(database, { name: 'Table 2' });
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 22:00', { table });
  insertSessionBetween(database, '2027-01-09 13:00', '2027-01-09 21:00', { table });

  expect(getDayReport(database, SATURDAY)).toMatchObject({
    tables: [{ utilisationPercent: 100 }, { utilisationPercent: 0 }],
    overallUtilisationPercent: 50,
  });
});

test('a closed day with a session has revenue and no utilisation', () => {
  const database = createClubDatabase({ 5: { open: '12:00', close: '22:00' } });
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 13:00');

  expect(getDayReport(database, SATURDAY)).toMatchObject({
    revenueMinor: 1200,
    tables: [{ utilisationPercent: null }],
    overallUtilisationPercent: null,
  });
});

test('rows cover active and played tables, and overall covers the active ones', () => {
  const database = createClubDatabase(NOON_TO_TEN);
  const tableA = insertTable(database, { name: 'A' });
  const tableB = insertTable(database, { name: 'B', retired: true });
  insertTable(database, { name: 'C', retired: true });
  insertTable(database, { name: 'D', createdAt: parseLocalTime('2027-01-10 00:00') });
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 18:00', { table: tableA });
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 14:00', { table: tableB });

  expect(getDayReport(database, SATURDAY)).toMatchObject({
    tables: [
      { id: tableA.id, name: 'A', retired: false, utilisationPercent: 60 },
      { id: tableB.id, name: 'B', retired: true, utilisationPercent: 20 },
    ],
    overallUtilisationPercent: 60,
  });
});

test.each([
  ['a session outside the hours', '2027-01-09 09:00', '2027-01-09 10:00', 0],
  ['played time from an earlier session', '2027-01-08 20:00', '2027-01-09 13:00', 10],
])('a retired table with only %s has a row', (_, start, end, utilisationPercent) => {
  const database = createClubDatabase(NOON_TO_TEN);
  retireTable(database, insertSessionBetween(database, start, end).tableId);

  expect(getDayReport(database, SATURDAY)).toMatchObject({
    tables: [{ retired: true, utilisationPercent }],
    overallUtilisationPercent: null,
  });
});

test('a table created after the range has a row if a finished session is in the range', () => {
  const database = createClubDatabase(NOON_TO_TEN);
  const table = insertTable(database, { createdAt: parseLocalTime('2027-01-10 12:00') });
  insertSessionBetween(database, '2027-01-09 12:00', '2027-01-09 13:00', { table });

  expect(getDayReport(database, SATURDAY).tables).toMatchObject([{ utilisationPercent: 10 }]);
});

test('a running session gives no row to a table created after the range', () => {
  const database = createClubDatabase(NOON_TO_TEN);
  const table = insertTable(database, { createdAt: parseLocalTime('2027-01-10 12:00') });
  insertRunningSession(database, { table });

  expect(getDayReport(database, SATURDAY).tables).toEqual([]);
});
