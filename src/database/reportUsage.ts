import { HOUR_MS, type Interval } from '../domain/time';
import type { Database } from './database';

export interface TableUsage {
  id: string;
  /** The summed overlap of the table's finished sessions with the opening periods. */
  overlapMs: number;
  /** 1 if a finished session of the table started within the range, else 0. */
  hasSession: number;
}

/** The limit in the partial index sessions_long, which SQLite matches against a literal. */
const MAX_SHORT_SESSION_MS = 4 * HOUR_MS;
const IS_LONG_SQL = `endedAt - startedAt > ${MAX_SHORT_SESSION_MS}`;
const OVERLAP_SQL = 'sum(min(endedAt, endAt) - max(startedAt, startAt))';

/** A short session that overlaps a period started at most MAX_SHORT_SESSION_MS before it. */
const SHORT_OVERLAP_SQL = `
  SELECT ${OVERLAP_SQL} FROM periods CROSS JOIN sessions INDEXED BY sessions_by_table
  WHERE tableId = tables.id AND NOT (${IS_LONG_SQL})
    AND startedAt >= startAt - ${MAX_SHORT_SESSION_MS} AND startedAt < endAt AND endedAt > startAt`;

/** Long sessions are rare. The longest of them bounds how long after a period one can end. */
const LONG_OVERLAPS_SQL = `
  SELECT tableId, ${OVERLAP_SQL} AS overlapMs
  FROM periods CROSS JOIN sessions INDEXED BY sessions_long
  WHERE ${IS_LONG_SQL} AND startedAt < endAt AND endedAt > startAt
    AND endedAt < endAt + (SELECT max(endedAt - startedAt) FROM sessions
                           WHERE ${IS_LONG_SQL} AND endedAt > ?)
  GROUP BY tableId`;

/** One row a table. `periods` are the disjoint opening periods of the range that `interval` spans. */
export function listTableUsages(
  database: Database,
  interval: Interval,
  periods: Interval[],
): TableUsage[] {
  // CROSS JOIN keeps periods as the outer loop, so each period is one index range scan.
  return database.execute<TableUsage>(
    `WITH periods AS MATERIALIZED (
       SELECT value ->> 'startAt' AS startAt, value ->> 'endAt' AS endAt FROM json_each(?)
     ), longOverlaps AS (${LONG_OVERLAPS_SQL})
     SELECT id,
       coalesce((${SHORT_OVERLAP_SQL}), 0) + coalesce(longOverlaps.overlapMs, 0) AS overlapMs,
       EXISTS (SELECT 1 FROM sessions
               WHERE tableId = tables.id AND startedAt >= ? AND startedAt < ?
                 AND endedAt IS NOT NULL) AS hasSession
     FROM tables LEFT JOIN longOverlaps ON longOverlaps.tableId = tables.id`,
    [JSON.stringify(periods), interval.startAt, interval.startAt, interval.endAt],
  );
}
