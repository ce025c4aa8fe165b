import { listPlayerBalances, listPlayerSuggestions } from '../database/players';
import { getOwedTotal } from '../database/sessionLists';
import type { PlayerBalance } from '../domain/ledger';
import { getNameKey } from '../domain/text';
import { useDatabaseQuery, usePagedQuery, type PagedList } from './databaseHooks';

export function usePlayerBalancesQuery(): PagedList<PlayerBalance> {
  return usePagedQuery(['playerBalances'], listPlayerBalances);
}

export function usePlayerSuggestionsQuery(prefix: string): string[] {
  return useDatabaseQuery(['playerSuggestions', prefix], (database) =>
    listPlayerSuggestions(database, prefix),
  );
}

/** What the named player owes. An empty name owes nothing and runs no SQL. */
export function usePlayerOwedMinorQuery(playerName: string): number {
  const playerNameKey = getNameKey(playerName);
  return useDatabaseQuery(['playerOwedMinor', playerNameKey], (database) =>
    playerNameKey === '' ? 0 : getOwedTotal(database, playerNameKey).totalMinor,
  );
}
