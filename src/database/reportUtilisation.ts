import { calculatePercent, type Report } from '../domain/report';
import { sumBy } from '../domain/sumBy';
import type { Interval } from '../domain/time';
import type { Database } from './database';
import { listTableUsages } from './reportUsage';
import { listTables } from './tables';

/** `periods` are the disjoint opening periods of the range that `interval` spans. */
export function getUtilisation(
  database: Database,
  interval: Interval,
  periods: Interval[],
): Pick<Report, 'tables' | 'overallUtilisationPercent'> {
  const openMs = sumBy(periods, (period) => period.endAt - period.startAt);
  const usages = listTableUsages(database, interval, periods);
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
