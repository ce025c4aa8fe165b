import {
  getOwedTotal,
  getPaidTotal,
  listOwedSessions,
  listPaidSessions,
} from '../database/sessionLists';
import { findLastEndTime, findSession } from '../database/sessionRows';
import type { SessionListItem, SessionTotal } from '../domain/ledger';
import type { Session } from '../domain/session';
import type { Interval } from '../domain/time';
import { useDatabaseQuery, usePagedQuery, type PagedList } from './databaseHooks';

/** Returns null once the session is deleted. */
export function useSessionQuery(sessionId: string): Session | null {
  return useDatabaseQuery(['session', sessionId], (database) => findSession(database, sessionId));
}

export function useLastEndTimeQuery(tableId: string): number | null {
  return useDatabaseQuery(['lastEndTime', tableId], (database) =>
    findLastEndTime(database, tableId),
  );
}

export function useOwedSessionsQuery(playerNameKey: string | null): PagedList<SessionListItem> {
  return usePagedQuery(['owedSessions', playerNameKey], (database, previousItem) =>
    listOwedSessions(database, playerNameKey, previousItem),
  );
}

export function useOwedTotalQuery(playerNameKey: string | null = null): SessionTotal {
  return useDatabaseQuery(['owedTotal', playerNameKey], (database) =>
    getOwedTotal(database, playerNameKey),
  );
}

export function usePaidSessionsQuery(interval: Interval): PagedList<SessionListItem> {
  return usePagedQuery(['paidSessions', interval], (database, previousItem) =>
    listPaidSessions(database, interval, previousItem),
  );
}

export function usePaidTotalQuery(interval: Interval): SessionTotal {
  return useDatabaseQuery(['paidTotal', interval], (database) => getPaidTotal(database, interval));
}
