import { createSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { stopSession } from '../../src/database/finishedSessions';
import { migrateDatabase } from '../../src/database/migrations';
import { getReport } from '../../src/database/reports';
import { startSession } from '../../src/database/runningSessions';
import { getSession } from '../../src/database/sessionRows';
import { runTransaction } from '../../src/database/transaction';
import { openDatabase } from '../../src/platform/openDatabase';
import { insertOwedSession, insertTable, parseLocalTime } from '../builders';
import { openConnection } from '../database';
import { resetFakeDevice } from './fakeNitroModules';

jest.mock('react-native-nitro-modules', () => require('./fakeNitroModules'));

function openPhoneDatabase() {
  resetFakeDevice();
  return openDatabase();
}

function openSqlJsDatabase() {
  return createSqlJsDatabase(openConnection());
}

describe.each([
  ['nitro-sqlite', openPhoneDatabase],
  ['sql.js', openSqlJsDatabase],
])('the %s adapter', (_adapterName, openEmptyDatabase) => {
  let database;

  function insertItem(id) {
    return database.execute('INSERT INTO items (id) VALUES (?)', [id]);
  }

  function listItems() {
    return database.execute('SELECT id FROM items ORDER BY id');
  }

  beforeEach(() => {
    database = openEmptyDatabase();
    database.execute(
      `CREATE TABLE items (
         id INTEGER NOT NULL UNIQUE,
         parentId INTEGER REFERENCES items (id) DEFERRABLE INITIALLY DEFERRED
       ) STRICT`,
    );
  });

  test.each([null, 0, -1200, 12.5, '', "O'Sullivan; --", 'Bàn ١ 🎱'])(
    'returns the bound value %p unchanged',
    (value) => {
      expect(database.execute('SELECT ? AS value', [value])).toEqual([{ value }]);
    },
  );

  test('binds parameters by position', () => {
    const rows = database.execute('SELECT ? AS first, ? AS second', ['a', 'b']);

    expect(rows).toEqual([{ first: 'a', second: 'b' }]);
  });

  test('returns no rows for a write', () => {
    expect(insertItem(1)).toEqual([]);
  });

  test('returns no rows for a query without a match', () => {
    expect(listItems()).toEqual([]);
  });

  test('stores epoch milliseconds in a STRICT INTEGER column', () => {
    insertItem(1_800_000_000_001);

    expect(listItems()).toEqual([{ id: 1_800_000_000_001 }]);
  });

  test('rejects a fraction in a STRICT INTEGER column', () => {
    expect(() => insertItem(1.5)).toThrow('cannot store REAL value in INTEGER column items.id');
  });

  test('accepts a bound LIMIT', () => {
    [1, 2, 3].forEach(insertItem);

    const rows = database.execute('SELECT id FROM items ORDER BY id DESC LIMIT ?', [2]);

    expect(rows).toEqual([{ id: 3 }, { id: 2 }]);
  });

  test('divides bound whole numbers as integers', () => {
    expect(database.execute('SELECT ? / ? AS quotient', [1_800_000_000_500, 1000])).toEqual([
      { quotient: 1_800_000_000 },
    ]);
  });

  test('rejects an undefined parameter', () => {
    expect(() => database.execute('SELECT ?', [undefined])).toThrow('undefined');
  });

  test('names the violated constraint in its error', () => {
    insertItem(1);

    expect(() => insertItem(1)).toThrow('UNIQUE constraint failed: items.id');
  });

  test('runTransaction commits every write', () => {
    runTransaction(database, () => [1, 2].forEach(insertItem));

    expect(listItems()).toEqual([{ id: 1 }, { id: 2 }]);
  });

  test('runTransaction rolls back when a statement fails', () => {
    expect(() => runTransaction(database, () => [1, 1].forEach(insertItem))).toThrow('UNIQUE');

    expect(listItems()).toEqual([]);
  });

  test('runTransaction rolls back when COMMIT fails', () => {
    database.execute('PRAGMA foreign_keys = ON');
    const insertOrphan = () => database.execute('INSERT INTO items VALUES (?, ?)', [1, 99]);

    expect(() => runTransaction(database, insertOrphan)).toThrow('FOREIGN KEY constraint failed');

    expect(listItems()).toEqual([]);
  });

  test('runTransaction preserves the class of a thrown error', () => {
    function throwRangeError() {
      throw new RangeError('frames=1000 exceeds 999');
    }

    expect(() => runTransaction(database, throwRangeError)).toThrow(RangeError);
  });

  test('migrateDatabase enables foreign keys', () => {
    migrateDatabase(database);

    expect(database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('a session is started, stopped and read back with its charge', () => {
    migrateDatabase(database);
    const startedAt = parseLocalTime('2027-01-09 19:00:00');
    const endedAt = parseLocalTime('2027-01-09 19:45:10');
    const times = { startedAt, endedAt, pausedMinutes: 0 };
    const edit = { ...times, adjustmentMinor: 0, frames: 3, playerName: 'Sam', note: '' };

    startSession(database, 'session-1', insertTable(database).id, startedAt);
    stopSession(database, 'session-1', { stoppedAt: endedAt, isPaid: false, edit }, endedAt);

    expect(getSession(database, 'session-1')).toMatchObject({
      status: 'owed',
      startedAt,
      endedAt,
      billedMinutes: 46,
      chargeMinor: 920,
      paidAt: null,
    });
  });

  test('getReport aggregates a finished session', () => {
    migrateDatabase(database);
    insertOwedSession(database, { startedAt: parseLocalTime('2027-01-09 12:00'), minutes: 360 });

    const report = getReport(database, { startDay: '2027-01-09', endDay: '2027-01-09' });

    expect(report).toMatchObject({ revenueMinor: 7200, overallUtilisationPercent: 25 });
  });
});
