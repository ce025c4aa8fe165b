import { createTestDatabase, openConnection } from '../database';
import { dumpDatabase } from './dumpDatabase';
import { WRITE_FACTORIES } from './writes';

const WRITE_COUNT = 40;

// These remove records or change their size by a few bytes, so they fit in the existing pages.
const IN_PAGE_WRITES = [
  'retireTable',
  'reorderTable',
  'addFrames',
  'resumeSession',
  'moveSession',
  'cancelSession',
  'deleteSession',
  'undoStart',
  'updateSettings',
  'deleteAllData',
];
const GROWING_WRITES = Object.keys(WRITE_FACTORIES).filter(
  (name) => !IN_PAGE_WRITES.includes(name),
);

function prepareWrites(writeName, writeCount) {
  const connection = openConnection();
  // The smallest page size, so that a few writes fill a page.
  connection.run('PRAGMA page_size = 512');
  const database = createTestDatabase(connection);
  const writes = Array.from({ length: writeCount }, () => WRITE_FACTORIES[writeName](database));
  return { database, writes };
}

function raisePageLimit(database) {
  database.execute('PRAGMA max_page_count = 100000');
}

/** Leaves no free page, and no room for a new one. */
function limitToUsedPages(database) {
  raisePageLimit(database);
  database.execute('VACUUM');
  // SQLite raises a limit below the current page count to that count.
  database.execute('PRAGMA max_page_count = 1');
}

function writeUntilFailure(writeName) {
  const { database, writes } = prepareWrites(writeName, WRITE_COUNT);
  for (const write of writes) {
    limitToUsedPages(database);
    const dumpBefore = dumpDatabase(database);
    try {
      write();
    } catch (error) {
      return { database, error, failedWrite: write, dumpBefore };
    }
  }
  throw new Error(`Expected a failure, but ${writeName} succeeded ${WRITE_COUNT} times`);
}

describe.each(GROWING_WRITES)('%s on a full database', (writeName) => {
  test("throws SQLite's error and changes nothing", () => {
    const { database, error, dumpBefore } = writeUntilFailure(writeName);

    expect(error.message).toBe('database or disk is full');
    expect(dumpDatabase(database)).toEqual(dumpBefore);
  });

  test('succeeds once there is room', () => {
    const { database, failedWrite, dumpBefore } = writeUntilFailure(writeName);
    raisePageLimit(database);

    failedWrite();

    expect(dumpDatabase(database)).not.toEqual(dumpBefore);
  });
});

test.each(IN_PAGE_WRITES)('%s succeeds on a full database', (writeName) => {
  const { database, writes } = prepareWrites(writeName, 1);
  limitToUsedPages(database);
  const dumpBefore = dumpDatabase(database);

  writes[0]();

  expect(dumpDatabase(database)).not.toEqual(dumpBefore);
});
