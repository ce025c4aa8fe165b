import { listPlayerBalances, listPlayerSuggestions } from '../database/players';
import type { PlayerBalance } from '../domain/ledger';
import { useDatabaseQuery, usePagedQuery, type PagedList } from './databaseHooks';

export function usePlayerBalancesQuery(): PagedList<PlayerBalance> {
  return usePagedQuery(['playerBalances'], listPlayerBalances);
}

export function usePlayerSuggestionsQuery(prefix: string): string[] {
  return useDatabaseQuery(['playerSuggestions', prefix], (database) =>
    listPlayerSuggestions(database, prefix),
  );
}
