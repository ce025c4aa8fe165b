import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  parseLocalTime,
} from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import { getDayReport, insertSessionBetween } from '../../test/reports/reportBuilders';
import { getReport } from './reports';
import { retireTable, updateTable } from './tables';

const TODAY = '2027-01-09';

function createTwoSessionDatabase({ snooker = {}, pool = {} } = {}) {
  const database = createTestDatabase();
  const poolTable = insertTable(database, { name: 'Pool 1', type: 'pool', hourlyRateMinor: 800 });
  insertPaidSession(database, { minutes: 60, ...snooker });
  insertOwedSession(database, { table: poolTable, minutes: 30, ...pool });
  return database;
}

test('60 minutes of snooker at 12.00 and 30 of pool at 8.00 give every total and split', () => {
  expect(getDayReport(createTwoSessionDatabase(), TODAY)).toMatchObject({
    sessionCount: 2,
    revenueMinor: 1600,
    paidMinor: 1200,
    owedMinor: 400,
    averageMinutes: 45,
    revenueMinorByType: { snooker: 1200, pool: 400 },
    minutesByType: { snooker: 60, pool: 30 },
    snookerRevenuePercent: 75,
    snookerMinutesPercent: 67,
    tables: [
      { name: 'Pool 1', utilisationPercent: 2 },
      { name: 'Table 1', utilisationPercent: 4 },
    ],
    overallUtilisationPercent: 3,
  });
});

test('an empty club has zero totals and no percentages', () => {
  expect(getDayReport(createTestDatabase(), TODAY)).toMatchObject({
    sessionCount: 0,
    revenueMinor: 0,
    paidMinor: 0,
    owedMinor: 0,
    averageMinutes: null,
    snookerRevenuePercent: null,
    snookerMinutesPercent: null,
    overallUtilisationPercent: null,
    days: [{ day: TODAY, revenueMinor: 0 }],
    tables: [],
  });
});

test('a running session is not counted', () => {
  const database = createTestDatabase();
  insertRunningSession(database);

  expect(getDayReport(database, TODAY)).toMatchObject({
    sessionCount: 0,
    revenueMinor: 0,
    overallUtilisationPercent: 0,
  });
});

test('revenue includes discounts and extras', () => {
  const database = createTwoSessionDatabase({
    snooker: { adjustmentMinor: 300 },
    pool: { adjustmentMinor: -100 },
  });

  expect(getDayReport(database, TODAY)).toMatchObject({
    revenueMinor: 1800,
    paidMinor: 1500,
    owedMinor: 300,
  });
});

test('sessions at a zero rate have a split of minutes and none of revenue', () => {
  const database = createTwoSessionDatabase({ snooker: { rateMinor: 0 }, pool: { rateMinor: 0 } });

  expect(getDayReport(database, TODAY)).toMatchObject({
    snookerRevenuePercent: null,
    snookerMinutesPercent: 67,
  });
});

test('the average is the mean of billed minutes', () => {
  const database = createTwoSessionDatabase({ pool: { minutes: 16, roundingMinutes: 15 } });

  expect(getDayReport(database, TODAY).averageMinutes).toBe(45);
});

test('an average of 45.5 minutes rounds up', () => {
  const database = createTwoSessionDatabase({ pool: { minutes: 31 } });

  expect(getDayReport(database, TODAY).averageMinutes).toBe(46);
});

test('a share of 12.5% rounds up', () => {
  const database = createTwoSessionDatabase({ snooker: { minutes: 10 }, pool: { minutes: 70 } });

  expect(getDayReport(database, TODAY).snookerMinutesPercent).toBe(13);
});

test('the split uses the type that the table had during the session', () => {
  const database = createTestDatabase();
  const table = insertTable(database);
  insertOwedSession(database, { table });
  updateTable(database, table.id, { ...table, type: 'pool' });

  expect(getDayReport(database, TODAY).snookerRevenuePercent).toBe(100);
});

test('a retired table keeps its revenue', () => {
  const database = createTestDatabase();
  retireTable(database, insertOwedSession(database).tableId);

  expect(getDayReport(database, TODAY).revenueMinor).toBe(920);
});

test.each([
  ['2027-01-07 23:59:59', [0, 0]],
  ['2027-01-08 00:00:00', [920, 0]],
  ['2027-01-08 23:59:59', [920, 0]],
  ['2027-01-09 00:00:00', [0, 920]],
  ['2027-01-09 23:59:59', [0, 920]],
  ['2027-01-10 00:00:00', [0, 0]],
])('a session started at %s gives 8 and 9 January the revenue %j', (start, expectedRevenue) => {
  const database = createTestDatabase();
  insertOwedSession(database, { startedAt: parseLocalTime(start) });

  const { days } = getReport(database, { startDay: '2027-01-08', endDay: '2027-01-09' });

  expect(days.map((day) => day.revenueMinor)).toEqual(expectedRevenue);
});

test('a session started at 00:30 in summer belongs to the local day, not the UTC day', () => {
  const database = createTestDatabase();
  insertOwedSession(database, { startedAt: Date.parse('2026-06-30T23:30:00Z') });

  expect(getDayReport(database, '2026-07-01').revenueMinor).toBe(920);
});

test('a session paid on a later day counts as paid on the day it started', () => {
  const database = createTestDatabase();
  insertPaidSession(database, { paidAt: parseLocalTime('2027-01-12 12:00') });

  expect(getDayReport(database, TODAY).paidMinor).toBe(920);
});

test('a session over 24 hours gives all its revenue to the day it started', () => {
  const database = createTestDatabase();
  insertSessionBetween(database, '2027-01-08 22:00', '2027-01-10 00:00');

  expect(getReport(database, { startDay: '2027-01-08', endDay: TODAY }).days).toEqual([
    { day: '2027-01-08', revenueMinor: 31200 },
    { day: '2027-01-09', revenueMinor: 0 },
  ]);
});

test('a range of 366 days has one entry a day', () => {
  const range = { startDay: '2026-01-09', endDay: TODAY };

  expect(getReport(createTestDatabase(), range).days).toHaveLength(366);
});

test.each([
  ['2026-01-08', 'RANGE_TOO_LONG'],
  ['2027-01-10', 'RANGE_REVERSED'],
])('a range from %s to 2027-01-09 throws %s', (startDay, code) => {
  const database = createTestDatabase();

  expect(() => getReport(database, { startDay, endDay: TODAY })).toThrow(matchErrorCode(code));
});

test('getReport aggregates in SQL: 500 sessions return under 2,000 characters of rows', () => {
  const database = createTestDatabase();
  const table = insertTable(database);
  Array.from({ length: 500 }, () => insertOwedSession(database, { table }));
  const executeSpy = jest.spyOn(database, 'execute');

  getDayReport(database, TODAY);

  const returnedRows = executeSpy.mock.results.flatMap((result) => result.value);
  expect(JSON.stringify(returnedRows).length).toBeLessThan(2000);
});
