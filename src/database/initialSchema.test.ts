import { START_TIME } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { settleSession } from './finishedSessions';
import { getReport } from './reports';
import { getOwedTotal } from './sessionLists';
import { getSession } from './sessionRows';
import { getTable } from './tables';

// These rows have only the required data model's columns; the others take their defaults.
const TABLE_ROW = {
  id: 'table-1',
  name: 'Table 1',
  type: 'snooker',
  hourlyRateMinor: 1200,
  sortOrder: 1,
  retired: 0,
  createdAt: '2027-01-01T12:00:00.000Z',
};
const RUNNING_ROW = {
  id: 'session-1',
  tableId: 'table-1',
  tableType: 'snooker',
  rateMinor: 1200,
  startedAt: START_TIME,
  endedAt: null,
  frames: 0,
  billedMinutes: null,
  chargeMinor: null,
  status: 'running',
  paidAt: null,
  note: '',
  updatedAt: START_TIME,
};
const OWED_ROW = {
  ...RUNNING_ROW,
  status: 'owed',
  endedAt: START_TIME + 3_600_000,
  billedMinutes: 60,
  chargeMinor: 1200,
};
const SESSION_ROWS = { running: RUNNING_ROW, owed: OWED_ROW };

let database;

function insertRow(tableName, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  database.execute(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}

beforeEach(() => {
  database = createTestDatabase();
  insertRow('tables', TABLE_ROW);
});

describe('a row without the optional columns', () => {
  test('is read as a table', () => {
    expect(getTable(database, 'table-1')).toEqual({ ...TABLE_ROW, retired: false });
  });

  test('is read as a session with no pause, adjustment or player', () => {
    insertRow('sessions', RUNNING_ROW);

    expect(getSession(database, 'session-1')).toEqual({
      ...RUNNING_ROW,
      pausedAt: null,
      pausedMs: 0,
      roundingMinutes: 1,
      adjustmentMinor: 0,
      playerName: '',
    });
  });

  test('is counted in the report', () => {
    insertRow('sessions', OWED_ROW);

    expect(getReport(database, { startDay: '2027-01-09', endDay: '2027-01-09' })).toMatchObject({
      owedMinor: 1200,
      overallUtilisationPercent: 4,
    });
  });

  test('can be settled', () => {
    insertRow('sessions', OWED_ROW);

    settleSession(database, 'session-1', START_TIME);

    expect(getOwedTotal(database).totalMinor).toBe(0);
  });
});

test.each([
  [{ id: 'table-1' }, 'UNIQUE constraint failed: tables.id'],
  [{ name: null }, 'NOT NULL constraint failed: tables.name'],
  [{ name: '' }, 'CHECK constraint failed: length(name)'],
  [{ name: 'a'.repeat(31) }, 'CHECK constraint failed: length(name)'],
  [{ type: 'darts' }, 'CHECK constraint failed: type'],
  [{ hourlyRateMinor: -1 }, 'CHECK constraint failed: hourlyRateMinor'],
  [{ hourlyRateMinor: 1_000_000 }, 'CHECK constraint failed: hourlyRateMinor'],
  [{ hourlyRateMinor: 12.5 }, 'cannot store REAL value in INTEGER column'],
  [{ retired: 2 }, 'CHECK constraint failed: retired'],
])('a table with %j is rejected', (fields, expectedMessage) => {
  const row = { ...TABLE_ROW, id: 'table-2', ...fields };

  expect(() => insertRow('tables', row)).toThrow(expectedMessage);
});

test('a second active table with the same nameKey is rejected', () => {
  insertRow('tables', { ...TABLE_ROW, id: 'table-2', nameKey: 'A' });

  expect(() => insertRow('tables', { ...TABLE_ROW, id: 'table-3', nameKey: 'A' })).toThrow(
    'UNIQUE constraint failed: tables.nameKey',
  );
});

test('a table with a session cannot be deleted', () => {
  insertRow('sessions', OWED_ROW);

  expect(() => database.execute('DELETE FROM tables')).toThrow('FOREIGN KEY constraint failed');
});

test('a second running session on a table is rejected', () => {
  insertRow('sessions', RUNNING_ROW);

  expect(() => insertRow('sessions', { ...RUNNING_ROW, id: 'session-2' })).toThrow(
    'UNIQUE constraint failed: sessions.tableId',
  );
});

test.each([
  [{ tableId: 'unknown' }, 'FOREIGN KEY constraint failed'],
  [{ startedAt: null }, 'NOT NULL constraint failed: sessions.startedAt'],
  [{ chargeMinor: 9.2 }, 'cannot store REAL value in INTEGER column'],
  [{ id: 'session-0' }, 'UNIQUE constraint failed: sessions.id'],
])('a session with %j is rejected', (fields, expectedMessage) => {
  insertRow('sessions', { ...OWED_ROW, id: 'session-0' });

  expect(() => insertRow('sessions', { ...OWED_ROW, ...fields })).toThrow(expectedMessage);
});

test.each([
  ['owed', { tableType: 'darts' }, 'tableType IN'],
  ['owed', { rateMinor: -1 }, 'rateMinor BETWEEN'],
  ['owed', { rateMinor: 1_000_000 }, 'rateMinor BETWEEN'],
  ['owed', { endedAt: START_TIME }, 'endedAt > startedAt'],
  ['running', { pausedAt: START_TIME - 1000 }, 'pausedAt >= startedAt'],
  ['owed', { pausedMs: -1 }, 'pausedMs >= 0'],
  ['owed', { frames: -1 }, 'frames BETWEEN'],
  ['owed', { frames: 1000 }, 'frames BETWEEN'],
  ['owed', { roundingMinutes: 10 }, 'roundingMinutes IN'],
  ['owed', { billedMinutes: 0 }, 'billedMinutes >= 1'],
  ['owed', { chargeMinor: -1, adjustmentMinor: 1 }, 'chargeMinor >= 0'],
  ['owed', { adjustmentMinor: 1_000_000 }, 'adjustmentMinor BETWEEN'],
  ['owed', { adjustmentMinor: -1_000_000, chargeMinor: 2_000_000 }, 'adjustmentMinor BETWEEN'],
  ['owed', { status: 'deleted' }, 'status IN'],
  ['owed', { playerName: 'a'.repeat(31) }, 'length(playerName)'],
  ['owed', { note: 'a'.repeat(201) }, 'length(note)'],
  ['owed', { endedAt: null }, 'endedAt_matches_status'],
  ['running', { endedAt: START_TIME + 1000 }, 'endedAt_matches_status'],
  ['owed', { billedMinutes: null }, 'billedMinutes_matches_status'],
  ['running', { billedMinutes: 1 }, 'billedMinutes_matches_status'],
  ['owed', { chargeMinor: null }, 'chargeMinor_matches_status'],
  ['running', { chargeMinor: 0 }, 'chargeMinor_matches_status'],
  ['owed', { paidAt: START_TIME }, 'paidAt_matches_status'],
  ['owed', { status: 'paid' }, 'paidAt_matches_status'],
  ['owed', { pausedAt: START_TIME }, 'pausedAt_only_while_running'],
  ['owed', { pausedMs: 3_601_000 }, 'pausedMs_within_session'],
  ['owed', { adjustmentMinor: -1201 }, 'amount_due_not_negative'],
])('a valid %s session changed to %j violates %s', (status, fields, constraint) => {
  expect(() => insertRow('sessions', { ...SESSION_ROWS[status], ...fields })).toThrow(
    `CHECK constraint failed: ${constraint}`,
  );
});

test('the length of a note is counted in code points', () => {
  insertRow('sessions', { ...OWED_ROW, note: '🎱'.repeat(200) });

  expect(getSession(database, 'session-1').note).toBe('🎱'.repeat(200));
});

test.each([
  ['id', 2, 'id = 1'],
  ['currencySymbol', '', 'length(currencySymbol)'],
  ['currencySymbol', 'EURO', 'length(currencySymbol)'],
  ['currencyDecimalPlaces', 3, 'currencyDecimalPlaces IN'],
  ['roundingMinutes', 10, 'roundingMinutes IN'],
  ['openingHours', '{', 'json_valid(openingHours)'],
])('settings with %s=%j violate %s', (column, value, constraint) => {
  expect(() => database.execute(`UPDATE settings SET ${column} = ?`, [value])).toThrow(
    `CHECK constraint failed: ${constraint}`,
  );
});
