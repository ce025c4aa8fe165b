import type { Database as SqlJsConnection } from 'sql.js';
import type { Database, SqlValue } from '../src/database/database';

/** Rejects what the phone's driver would drop or bind as NULL without an error. */
function assertPortableCall(sql: string, parameters: readonly SqlValue[]): void {
  const sqlWithoutStrings = sql.replace(/'[^']*'/g, '');
  if (/;\s*\S/.test(sqlWithoutStrings)) {
    throw new Error(`Expected one statement: sql=${sql}`);
  }
  const placeholderCount = sqlWithoutStrings.split('?').length - 1;
  if (placeholderCount !== parameters.length) {
    throw new Error(
      `Expected ${placeholderCount} parameters, received ${parameters.length}: sql=${sql}`,
    );
  }
  const invalidIndex = parameters.findIndex((value) => value === undefined || Number.isNaN(value));
  if (invalidIndex !== -1) {
    throw new Error(
      `parameters[${invalidIndex}]=${parameters[invalidIndex]} is invalid: sql=${sql}`,
    );
  }
}

/** The phone's driver binds a whole number as INTEGER; sql.js binds one over 32 bits as REAL. */
function toBindValue(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value;
}

export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      assertPortableCall(sql, parameters);
      const statement = connection.prepare(sql);
      try {
        // sql.js accepts a bigint, but its type definitions do not.
        statement.bind(parameters.map(toBindValue) as SqlValue[]);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
