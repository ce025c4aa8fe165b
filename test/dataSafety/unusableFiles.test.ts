import { createSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { migrateDatabase } from '../../src/database/migrations';
import { listTables } from '../../src/database/tables';
import { createTestDatabase, openConnection } from '../database';
import { createClubFile, createConflictingFile, PAGE_BYTE_COUNT } from '../databaseFiles';
import { matchErrorCode } from '../errorCode';
import { dumpDatabase } from './dumpDatabase';
import { INJECTED_MESSAGE, injectFailure, recordStatements } from './injectFailure';

const NON_WRITING_PRAGMA =
  /^PRAGMA (user_version$|(foreign_keys|synchronous|fullfsync|secure_delete|temp_store) =)/;

function readBytes(connection) {
  return Buffer.from(connection.export());
}

// sql.js cannot export these files, so the test shows that no write is attempted.
test.each([
  ['a text file', () => Buffer.from('Not a database. '.repeat(100)), 'file is not a database'],
  ['a file with a zeroed header', () => createClubFile().fill(0, 0, 100), 'file is not a database'],
  ['a truncated file', () => createClubFile().slice(0, PAGE_BYTE_COUNT), 'malformed'],
])('opening %s throws before any statement that writes', (_, createFile, expectedMessage) => {
  const database = createSqlJsDatabase(openConnection(createFile()));

  const statements = recordStatements(database, () => {
    expect(() => migrateDatabase(database)).toThrow(expectedMessage);
  });

  expect(statements.filter((sql) => !NON_WRITING_PRAGMA.test(sql))).toEqual([]);
});

test.each([
  [
    'a file with corrupt rows',
    () => createClubFile().fill(0xff, PAGE_BYTE_COUNT, 2 * PAGE_BYTE_COUNT),
    'malformed',
  ],
  ['a file of a newer schema version', () => createClubFile(99), 'user_version=99 exceeds'],
  ['a file whose migration fails', createConflictingFile, 'table settings already exists'],
])('opening and reading %s throws and leaves its bytes', (_, createFile, expectedMessage) => {
  const connection = openConnection(createFile());
  const originalBytes = readBytes(connection);

  expect(() => listTables(createTestDatabase(connection))).toThrow(expectedMessage);
  expect(readBytes(connection).equals(originalBytes)).toBe(true);
});

test('a newer schema version is reported as SCHEMA_TOO_NEW', () => {
  const connection = openConnection(createClubFile(99));

  expect(() => createTestDatabase(connection)).toThrow(matchErrorCode('SCHEMA_TOO_NEW'));
});

test('opening a current file leaves its bytes', () => {
  const connection = openConnection(createClubFile());
  const originalBytes = readBytes(connection);

  createTestDatabase(connection);

  expect(readBytes(connection).equals(originalBytes)).toBe(true);
});

describe('the first migration', () => {
  let statements;

  beforeAll(() => {
    const database = createSqlJsDatabase(openConnection());
    statements = recordStatements(database, () => migrateDatabase(database));
  });

  test('leaves the file empty if any one of its statements fails', () => {
    const emptyBytes = readBytes(openConnection());

    for (const statementIndex of statements.keys()) {
      const connection = openConnection();
      const database = createSqlJsDatabase(connection);
      injectFailure(database, statementIndex);

      expect(() => migrateDatabase(database)).toThrow(INJECTED_MESSAGE);
      expect(readBytes(connection).equals(emptyBytes)).toBe(true);
    }
  });

  test('succeeds when it is retried after a failed COMMIT', () => {
    const database = createSqlJsDatabase(openConnection());
    injectFailure(database, statements.indexOf('COMMIT'));
    expect(() => migrateDatabase(database)).toThrow(INJECTED_MESSAGE);

    migrateDatabase(database);

    expect(dumpDatabase(database)).toEqual(dumpDatabase(createTestDatabase()));
  });
});
