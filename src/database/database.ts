export type SqlValue = string | number | null;

export interface Database {
  /** Runs exactly one statement with positional parameters, synchronously, and returns its rows. */
  execute<Row = Record<string, SqlValue>>(sql: string, parameters?: readonly SqlValue[]): Row[];
}

/** Runs a query that always yields one row, such as an aggregate or a pragma. */
export function selectOne<Row>(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Row {
  const [row] = database.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: sql=${sql}`);
  }
  return row;
}

/** Row count of one page of a list. A shorter page is the last. */
export const PAGE_SIZE = 50;
