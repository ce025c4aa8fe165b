import { insertOwedSession } from './builders';
import { createTestDatabase, openConnection } from './database';

export const PAGE_BYTE_COUNT = 4096;

export function createClubFile(userVersion = 1) {
  const connection = openConnection();
  insertOwedSession(createTestDatabase(connection));
  connection.run(`PRAGMA user_version = ${userVersion}`);
  return connection.export();
}

/** The migration creates two tables before it reaches the one that exists. */
export function createConflictingFile() {
  const connection = openConnection();
  connection.run("CREATE TABLE settings (value); INSERT INTO settings VALUES ('kept')");
  return connection.export();
}
