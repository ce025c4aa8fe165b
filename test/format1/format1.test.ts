import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDataSummary } from '../../src/database/allData';
import { listPlayerBalances, listPlayerSuggestions } from '../../src/database/players';
import { getReport } from '../../src/database/reports';
import { listOwedSessions, listPaidSessions } from '../../src/database/sessionLists';
import { getSession, listRunningSessions } from '../../src/database/sessionRows';
import { getSettings } from '../../src/database/settings';
import { listTables } from '../../src/database/tables';
import { ALL_TIME } from '../../src/domain/time';
import { insertTable, parseLocalTime } from '../builders';
import { createTestDatabase, openConnection } from '../database';

const SNOOKER_TABLE_ID = 'a0000000-0000-4000-8000-000000000001';
const POOL_TABLE_ID = 'a0000000-0000-4000-8000-000000000002';
const RETIRED_TABLE_ID = 'a0000000-0000-4000-8000-000000000003';
const LONG_SESSION_ID = 'b0000000-0000-4000-8000-000000000001';
const DISCOUNTED_SESSION_ID = 'b0000000-0000-4000-8000-000000000002';
const NAMED_DEBT_ID = 'b0000000-0000-4000-8000-000000000003';
const UNNAMED_DEBT_ID = 'b0000000-0000-4000-8000-000000000004';
const RUNNING_SESSION_ID = 'b0000000-0000-4000-8000-000000000005';
const PAUSED_SESSION_ID = 'b0000000-0000-4000-8000-000000000006';

/** Loads the dump and passes it through migrateDatabase. */
function openDump() {
  const connection = openConnection();
  connection.exec(readFileSync(join(__dirname, 'dump.sql'), 'utf8'));
  return createTestDatabase(connection);
}

test.each(['SELECT type, name, sql FROM sqlite_schema ORDER BY name', 'PRAGMA user_version'])(
  "`%s` gives a new database's result",
  (sql) => {
    expect(openDump().execute(sql)).toEqual(createTestDatabase().execute(sql));
  },
);

test.each([
  ['integrity_check', [{ integrity_check: 'ok' }]],
  ['foreign_key_check', []],
])('%s finds no error', (pragma, expectedRows) => {
  expect(openDump().execute(`PRAGMA ${pragma}`)).toEqual(expectedRows);
});

test('every row is present', () => {
  expect(getDataSummary(openDump())).toEqual({
    tableCount: 3,
    sessionCount: 6,
    runningCount: 2,
    owedMinor: 305,
  });
});

test('the settings keep their values', () => {
  const usualHours = { open: '12:00', close: '22:00' };

  expect(getSettings(openDump())).toEqual({
    currencySymbol: 'Kč',
    currencyDecimalPlaces: 0,
    roundingMinutes: 5,
    openingHours: {
      0: usualHours,
      1: null,
      2: usualHours,
      3: usualHours,
      4: usualHours,
      5: { open: '18:00', close: '02:00' },
      6: usualHours,
    },
  });
});

test('active and retired tables keep their values', () => {
  const createdAt = '2027-01-01T12:00:00.000Z';

  expect(listTables(openDump())).toEqual([
    {
      id: SNOOKER_TABLE_ID,
      name: 'Table 1',
      type: 'snooker',
      hourlyRateMinor: 240,
      sortOrder: 1,
      retired: false,
      createdAt,
    },
    {
      id: POOL_TABLE_ID,
      name: 'Stůl 2',
      type: 'pool',
      hourlyRateMinor: 180,
      sortOrder: 2,
      retired: false,
      createdAt,
    },
    {
      id: RETIRED_TABLE_ID,
      name: "Joe's corner",
      type: 'pool',
      hourlyRateMinor: 120,
      sortOrder: 3,
      retired: true,
      createdAt,
    },
  ]);
});

test('a stored table name still refuses a duplicate', () => {
  expect(() => insertTable(openDump(), { name: 'stůl 2' })).toThrow(
    expect.objectContaining({ code: 'TABLE_NAME_TAKEN' }),
  );
});

test('running and paused sessions keep their clocks', () => {
  expect(listRunningSessions(openDump())).toMatchObject([
    {
      id: RUNNING_SESSION_ID,
      tableId: SNOOKER_TABLE_ID,
      rateMinor: 240,
      startedAt: parseLocalTime('2027-01-09 18:00'),
      pausedAt: null,
      pausedMs: 0,
      frames: 2,
      playerName: '',
    },
    {
      id: PAUSED_SESSION_ID,
      tableId: POOL_TABLE_ID,
      rateMinor: 180,
      startedAt: parseLocalTime('2027-01-09 18:10'),
      pausedAt: parseLocalTime('2027-01-09 18:40'),
      pausedMs: 300_000,
      frames: 0,
      playerName: 'Sanjay',
    },
  ]);
});

test('a paid session with a pause, a discount and a quoted note keeps every field', () => {
  expect(getSession(openDump(), DISCOUNTED_SESSION_ID)).toEqual({
    id: DISCOUNTED_SESSION_ID,
    tableId: SNOOKER_TABLE_ID,
    tableType: 'snooker',
    rateMinor: 240,
    startedAt: parseLocalTime('2027-01-08 18:00'),
    endedAt: parseLocalTime('2027-01-08 19:15'),
    pausedAt: null,
    pausedMs: 900_000,
    frames: 3,
    roundingMinutes: 5,
    billedMinutes: 60,
    chargeMinor: 240,
    adjustmentMinor: -40,
    status: 'paid',
    paidAt: parseLocalTime('2027-01-08 19:15'),
    playerName: 'Sam',
    note: 'Sam\'s "lucky" cue; 50% off\nnext time',
    updatedAt: parseLocalTime('2027-01-08 19:15'),
  });
});

test('paid sessions are listed, including one of 26 hours on a retired table', () => {
  expect(listPaidSessions(openDump(), ALL_TIME, null)).toMatchObject([
    { id: DISCOUNTED_SESSION_ID, tableName: 'Table 1' },
    { id: LONG_SESSION_ID, tableName: "Joe's corner", billedMinutes: 1560, chargeMinor: 3120 },
  ]);
});

test('owed sessions are listed, including one with an extra and a non-ASCII note', () => {
  expect(listOwedSessions(openDump(), null, null)).toMatchObject([
    { id: UNNAMED_DEBT_ID, chargeMinor: 120, adjustmentMinor: 0, playerName: '', note: '' },
    {
      id: NAMED_DEBT_ID,
      chargeMinor: 150,
      adjustmentMinor: 35,
      playerName: 'Zoë',
      note: 'Čaj, 台球, شاي 🎱',
    },
  ]);
});

test('a player keeps their balance', () => {
  expect(listPlayerBalances(openDump(), null)).toEqual([
    { playerNameKey: 'ZOË', playerName: 'Zoë', totalMinor: 185 },
  ]);
});

test.each([
  ['sa', ['Sam', 'Sanjay']],
  ['zoë', ['Zoë']],
])('the prefix %s suggests the stored players', (prefix, expectedNames) => {
  expect(listPlayerSuggestions(openDump(), prefix)).toEqual(expectedNames);
});

test('the report covers every finished session', () => {
  expect(getReport(openDump(), { startDay: '2027-01-07', endDay: '2027-01-09' })).toMatchObject({
    sessionCount: 4,
    revenueMinor: 3625,
    paidMinor: 3320,
    owedMinor: 305,
    averageMinutes: 425,
    days: [{ revenueMinor: 3120 }, { revenueMinor: 385 }, { revenueMinor: 120 }],
    tables: [{ utilisationPercent: 6 }, { utilisationPercent: 3 }, { utilisationPercent: 36 }],
  });
});
