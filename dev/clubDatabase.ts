import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrations';
import { CLUB_SEEDERS } from './sampleClubs';
import { createSqlJsDatabase } from './sqlJsDatabase';

/** Opens the club's database from IndexedDB, or seeds it, and stores it after every commit. */
export async function openClubDatabase(sqlJs: SqlJsStatic, clubName: string): Promise<Database> {
  const storedBytes = await get<Uint8Array>(clubName);
  const connection = new sqlJs.Database(storedBytes);
  const database = createSqlJsDatabase(connection);

  function storeDatabase(): void {
    set(clubName, connection.export());
  }

  const seedClub = CLUB_SEEDERS.get(clubName);
  if (seedClub && !storedBytes) {
    migrateDatabase(database);
    seedClub(database, Date.now());
    storeDatabase();
  }

  return {
    execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
      const rows = database.execute<Row>(sql, parameters);
      if (sql === 'COMMIT') {
        storeDatabase();
      }
      return rows;
    },
  };
}

/** Opens a database file from the preview's own origin. Writes stay in memory. */
export async function openDatabaseFile(sqlJs: SqlJsStatic, filePath: string): Promise<Database> {
  const response = await fetch(filePath, { mode: 'same-origin' });
  return createSqlJsDatabase(new sqlJs.Database(new Uint8Array(await response.arrayBuffer())));
}
