import { insertOwedSession } from '../../test/builders';
import { createTestDatabase, openConnection } from '../../test/database';
import { getSession } from './sessionRows';

test.each([
  ['user_version', 1],
  ['foreign_keys', 1],
  ['synchronous', 3],
  ['fullfsync', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
])('a reopened database has %s=%i', (pragma, expectedValue) => {
  const connection = openConnection();
  createTestDatabase(connection);

  const database = createTestDatabase(openConnection(connection.export()));

  expect(database.execute(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});

test('a reopened database keeps its records', () => {
  const connection = openConnection();
  const session = insertOwedSession(createTestDatabase(connection));

  const database = createTestDatabase(openConnection(connection.export()));

  expect(getSession(database, session.id)).toEqual(session);
});
