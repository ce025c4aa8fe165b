import type { FinishedSession } from '../domain/session';
import type { SessionListItem, SessionTotal } from '../domain/ledger';
import { ALL_TIME, type Interval } from '../domain/time';
import { PAGE_SIZE, selectOne, type Database, type SqlValue } from './database';
import { AMOUNT_DUE_SQL, SESSION_COLUMNS_SQL } from './sessionRows';

interface Filter {
  sql: string;
  parameters: SqlValue[];
}

const SELECT_ITEMS_SQL = `
  SELECT ${SESSION_COLUMNS_SQL},
         (SELECT name FROM tables WHERE tables.id = sessions.tableId) AS tableName
  FROM sessions`;

function selectTotal(database: Database, { sql, parameters }: Filter): SessionTotal {
  return selectOne<SessionTotal>(
    database,
    `SELECT count(*) AS sessionCount, coalesce(sum(${AMOUNT_DUE_SQL}), 0) AS totalMinor
     FROM sessions WHERE ${sql}`,
    parameters,
  );
}

function getOwedFilter(playerNameKey: string | null): Filter {
  return playerNameKey === null
    ? { sql: `status = 'owed'`, parameters: [] }
    : { sql: `status = 'owed' AND playerNameKey = ?`, parameters: [playerNameKey] };
}

/** One page, newest first, after previousItem. A null playerNameKey lists every player. */
export function listOwedSessions(
  database: Database,
  playerNameKey: string | null,
  previousItem: FinishedSession | null,
): SessionListItem[] {
  const filter = getOwedFilter(playerNameKey);
  const cursor = previousItem ? [previousItem.startedAt, previousItem.id] : [ALL_TIME.endAt, ''];
  return database.execute<SessionListItem>(
    `${SELECT_ITEMS_SQL} WHERE ${filter.sql} AND (startedAt, id) < (?, ?)
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...filter.parameters, ...cursor, PAGE_SIZE],
  );
}

export function getOwedTotal(
  database: Database,
  playerNameKey: string | null = null,
): SessionTotal {
  return selectTotal(database, getOwedFilter(playerNameKey));
}

/** One page of the sessions paid within `interval`, latest payment first, after previousItem. */
export function listPaidSessions(
  database: Database,
  interval: Interval,
  previousItem: FinishedSession | null,
): SessionListItem[] {
  // The cursor is the only upper bound, so that every page is one index seek.
  const cursor = previousItem
    ? [previousItem.paidAt, previousItem.startedAt, previousItem.id]
    : [interval.endAt, ALL_TIME.startAt, ''];
  return database.execute<SessionListItem>(
    `${SELECT_ITEMS_SQL} WHERE status = 'paid' AND paidAt >= ? AND (paidAt, startedAt, id) < (?, ?, ?)
     ORDER BY paidAt DESC, startedAt DESC, id DESC LIMIT ?`,
    [interval.startAt, ...cursor, PAGE_SIZE],
  );
}

export function getPaidTotal(database: Database, { startAt, endAt }: Interval): SessionTotal {
  return selectTotal(database, {
    sql: `status = 'paid' AND paidAt >= ? AND paidAt < ?`,
    parameters: [startAt, endAt],
  });
}
