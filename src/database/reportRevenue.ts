import type { TableType } from '../domain/table';
import type { Interval } from '../domain/time';
import { selectOne, type Database } from './database';
import { AMOUNT_DUE_SQL } from './sessionRows';

export interface DayTotal {
  sessionCount: number;
  revenueMinor: number;
  minutes: number;
}

/** Totals of the finished sessions that started on each of `days`, in the same order. */
export function getDailyTotals(
  database: Database,
  tableType: TableType,
  days: Interval[],
): DayTotal[] {
  // A subquery per day is one index range scan. GROUP BY would sort every session.
  const rows = database.execute<{ totals: string }>(
    `SELECT (
       SELECT json_object('sessionCount', count(billedMinutes),
                          'revenueMinor', coalesce(sum(${AMOUNT_DUE_SQL}), 0),
                          'minutes', coalesce(sum(billedMinutes), 0))
       FROM sessions
       WHERE tableType = ? AND startedAt >= day.value ->> 'startAt' AND startedAt < day.value ->> 'endAt'
     ) AS totals
     FROM json_each(?) AS day ORDER BY day.key`,
    [tableType, JSON.stringify(days)],
  );
  return rows.map((row) => JSON.parse(row.totals) as DayTotal);
}

/** The amount still owed for sessions that started within `interval`. */
export function getOwedMinor(database: Database, { startAt, endAt }: Interval): number {
  return selectOne<{ owedMinor: number }>(
    database,
    `SELECT coalesce(sum(${AMOUNT_DUE_SQL}), 0) AS owedMinor
     FROM sessions WHERE status = 'owed' AND startedAt >= ? AND startedAt < ?`,
    [startAt, endAt],
  ).owedMinor;
}
