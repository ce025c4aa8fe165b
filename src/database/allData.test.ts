import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
} from '../../test/builders';
import { createTestDatabase, openConnection } from '../../test/database';
import { dumpDatabase } from '../../test/dataSafety/dumpDatabase';
import { buildDailyOpeningHours } from '../../test/openingHours';
import { deleteAllData, getDataSummary } from './allData';
import { deleteSession } from './finishedSessions';
import { updateSettings } from './settings';

const TEXTS = { note: 'Owes for zebra tea', playerName: 'Quentin Zebra' };

/** Spans many pages, and leaves free pages behind. */
function insertClub(database) {
  const table = insertTable(database, { name: 'Zebra table' });
  insertTable(database, { name: 'Old zebra', retired: true });
  const sessions = Array.from({ length: 300 }, () =>
    insertOwedSession(database, { table, ...TEXTS }),
  );
  sessions.slice(10).forEach(({ id }) => deleteSession(database, id));
  insertPaidSession(database, { table, ...TEXTS });
  insertRunningSession(database, { table, ...TEXTS });
  updateSettings(database, {
    currencySymbol: '€',
    roundingMinutes: 15,
    openingHours: buildDailyOpeningHours('11:00', '02:00'),
  });
}

/** export() copies every page of the file, free pages included. */
function hasClubText(connection) {
  return /zebra/i.test(Buffer.from(connection.export()).toString('latin1'));
}

test('getDataSummary names what Delete all data would remove', () => {
  const database = createTestDatabase();
  insertClub(database);

  expect(getDataSummary(database)).toEqual({
    tableCount: 2,
    sessionCount: 12,
    runningCount: 1,
    owedMinor: 9200,
  });
});

test('deleteAllData leaves the schema, rows and settings of a new installation', () => {
  const database = createTestDatabase();
  insertClub(database);

  deleteAllData(database);

  expect(dumpDatabase(database)).toEqual(dumpDatabase(createTestDatabase()));
});

test("the database's bytes hold notes and names as plain text", () => {
  const connection = openConnection();
  insertClub(createTestDatabase(connection));

  expect(hasClubText(connection)).toBe(true);
});

test("after deleteAllData no note, player name or table name is in the database's bytes", () => {
  const connection = openConnection();
  const database = createTestDatabase(connection);
  insertClub(database);

  deleteAllData(database);

  expect(hasClubText(connection)).toBe(false);
});
