import { NitroSQLite } from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '../database/database';

// Changing either name hides the records of every existing installation.
const DATABASE_NAME = 'club.sqlite';
/** AppDelegate.swift excludes the directory of this name from iCloud backup. */
const DATABASE_DIRECTORY = 'database';

export function openDatabase(): Database {
  openConnection();
  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      return NitroSQLite.execute(DATABASE_NAME, sql, [...parameters]).rows._array;
    },
  };
}

/**
 * The native connection outlives a failed start-up and a JavaScript reload. Closing it rolls back
 * any transaction that was left open.
 *
 * This uses the native API because the library's `open` wrapper tracks connections in JavaScript
 * state, which a reload loses.
 */
function openConnection(): void {
  try {
    NitroSQLite.native.open(DATABASE_NAME, DATABASE_DIRECTORY);
  } catch (error) {
    if (!isAlreadyOpenError(error)) {
      throw error;
    }
    NitroSQLite.native.close(DATABASE_NAME);
    NitroSQLite.native.open(DATABASE_NAME, DATABASE_DIRECTORY);
  }
}

/** nitro-sqlite errors have no code, so the message is the only discriminator. */
function isAlreadyOpenError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('is already open');
}
