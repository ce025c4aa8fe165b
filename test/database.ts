import { createSqlJsDatabase } from '../dev/sqlJsDatabase';
import { migrateDatabase } from '../src/database/migrations';

/** Opens an in-memory sql.js connection, empty or on a copy of `bytes`. */
export function openConnection(bytes?) {
  return new globalThis.sqlJs.Database(bytes);
}

export function createTestDatabase(connection = openConnection()) {
  const database = createSqlJsDatabase(connection);
  migrateDatabase(database);
  return database;
}
