import { calculatePercent, sumBy, type Report } from '../domain/report';
import { DAY_MS, type Interval } from '../domain/time';
import type { Database } from './database';
import { listTables } from './tables';

interface TableUsage {
  id: string;
  overlapMs: number;
  hasSession: number;
}

const OVERLAP_SQL = 'coalesce(sum(min(endedAt, endAt) - max(startedAt, startAt)), 0)';

/**
 * A session of up to one day that overlaps a period started at most one day before it, which bounds
 * the index scan. Longer sessions are rare and have their own partial index.
 */
const TABLE_USAGE_SQL = `
  WITH periods AS MATERIALIZED (
    SELECT value ->> 'startAt' AS startAt, value ->> 'endAt' AS endAt FROM json_each(?)
  )
  SELECT id,
    (SELECT ${OVERLAP_SQL} FROM periods CROSS JOIN sessions INDEXED BY sessions_by_table
     WHERE tableId = tables.id AND startedAt >= startAt - ${DAY_MS} AND startedAt < endAt
       AND endedAt > startAt AND endedAt - startedAt <= ${DAY_MS})
    + (SELECT ${OVERLAP_SQL} FROM sessions INDEXED BY sessions_over_one_day CROSS JOIN periods
       WHERE tableId = tables.id AND endedAt - startedAt > ${DAY_MS}
         AND endedAt > startAt AND startedAt < endAt) AS overlapMs,
    EXISTS (SELECT 1 FROM sessions
            WHERE tableId = tables.id AND startedAt >= ? AND startedAt < ?
              AND endedAt IS NOT NULL) AS hasSession
  FROM tables`;

/** `periods` are the disjoint opening periods of the range that `interval` spans. */
export function getUtilisation(
  database: Database,
  interval: Interval,
  periods: Interval[],
): Pick<Report, 'tables' | 'overallUtilisationPercent'> {
  const openMs = sumBy(periods, (period) => period.endAt - period.startAt);
  const usages = database.execute<TableUsage>(TABLE_USAGE_SQL, [
    JSON.stringify(periods),
    interval.startAt,
    interval.endAt,
  ]);
  const usagesById = new Map(usages.map((usage) => [usage.id, usage]));
  const rows = listTables(database).flatMap((table) => {
    const { overlapMs = 0, hasSession = 0 } = usagesById.get(table.id) ?? {};
    const wasAvailable = !table.retired && Date.parse(table.createdAt) < interval.endAt;
    const hasRow = wasAvailable || hasSession === 1 || overlapMs > 0;
    // Edited sessions can overlap each other, so the sum is capped.
    return hasRow ? [{ table, usedMs: Math.min(overlapMs, openMs) }] : [];
  });
  const activeRows = rows.filter(({ table }) => !table.retired);

  return {
    tables: rows.map(({ table: { id, name, type, retired }, usedMs }) => ({
      id,
      name,
      type,
      retired,
      utilisationPercent: calculatePercent(usedMs, openMs),
    })),
    overallUtilisationPercent: calculatePercent(
      sumBy(activeRows, (row) => row.usedMs),
      openMs * activeRows.length,
    ),
  };
}
