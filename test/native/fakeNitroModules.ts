/**
 * Replaces react-native-nitro-modules, so that nitro-sqlite's own JavaScript runs on sql.js.
 * Binding, result rows and error messages follow nitro-sqlite's cpp/operations.cpp.
 */
import type { Database as SqlJsConnection } from 'sql.js';
import { openConnection } from '../database';

/** Keyed by "location/name". An entry outlives its connection, as a file does. */
const files = new Map<string, SqlJsConnection>();
/** Keyed by name. An entry outlives a JavaScript reload, as the C++ connection map does. */
const connections = new Map<string, SqlJsConnection>();

/** Simulates a fresh installation. */
export function resetFakeDevice(): void {
  files.forEach((file) => file.close());
  files.clear();
  connections.clear();
}

export function listFakeFilePaths(): string[] {
  return [...files.keys()];
}

function createNativeError(type: string, message: string): Error {
  return new Error(`[NativeNitroSQLiteException][${type}] ${message}`);
}

function getConnection(name: string): SqlJsConnection {
  const connection = connections.get(name);
  if (connection === undefined) {
    throw createNativeError('UnableToAttachToDatabase', `${name} is not open`);
  }
  return connection;
}

/** Whole numbers bind as 64-bit INTEGER. sql.js does that only for a BigInt. */
function convertParameter(parameter: unknown): unknown {
  if (parameter === undefined) {
    throw new Error('Cannot convert "undefined" to any type in variant');
  }
  return Number.isInteger(parameter) ? BigInt(parameter as number) : parameter;
}

/** Runs only the first statement in `sql`, as sqlite3_prepare_v2 does. */
function runStatement(connection: SqlJsConnection, sql: string, parameters: unknown[]): object[] {
  const statement = connection.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

export const fakeNativeSqlite = {
  open(name: string, location: string): void {
    if (connections.has(name)) {
      throw createNativeError(
        'DatabaseCannotBeOpened',
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    const filePath = `${location}/${name}`;
    const connection = files.get(filePath) ?? openConnection();
    files.set(filePath, connection);
    connections.set(name, connection);
  },

  close(name: string): void {
    // Closing rolls back an open transaction. The savepoint makes ROLLBACK valid without one.
    getConnection(name).run('SAVEPOINT closing; ROLLBACK');
    connections.delete(name);
  },

  execute(name: string, sql: string, parameters: unknown[] = []): { results: object[] } {
    const connection = getConnection(name);
    const convertedParameters = parameters.map(convertParameter);
    try {
      return { results: runStatement(connection, sql, convertedParameters) };
    } catch (error) {
      throw createNativeError('SqlExecutionError', (error as Error).message);
    }
  },
};

export const NitroModules = { createHybridObject: () => fakeNativeSqlite };
