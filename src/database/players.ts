import type { PlayerBalance } from '../domain/ledger';
import { getNameKey } from '../domain/text';
import { PAGE_SIZE, type Database } from './database';
import { AMOUNT_DUE_SQL } from './sessionRows';

const MAX_SUGGESTION_COUNT = 5;
const MAX_CODE_POINT = '\u{10ffff}';

/** One page of the named players who owe, largest balance first, after previousItem. */
export function listPlayerBalances(
  database: Database,
  previousItem: PlayerBalance | null,
): PlayerBalance[] {
  // Beside a single min(), SQLite reads a bare column from the row that holds the minimum.
  return database.execute<PlayerBalance>(
    `SELECT playerNameKey, playerName, totalMinor FROM (
       SELECT playerNameKey, playerName, min(startedAt), sum(${AMOUNT_DUE_SQL}) AS totalMinor
       FROM sessions WHERE status = 'owed' AND playerNameKey > '' GROUP BY playerNameKey
     )
     WHERE (-totalMinor, playerNameKey) > (-?, ?)
     ORDER BY totalMinor DESC, playerNameKey LIMIT ?`,
    [
      previousItem?.totalMinor ?? Number.MAX_SAFE_INTEGER,
      previousItem?.playerNameKey ?? '',
      PAGE_SIZE,
    ],
  );
}

/** Distinct names that start with `prefix`, alphabetically, each as it was last typed. */
export function listPlayerSuggestions(database: Database, prefix: string): string[] {
  const prefixKey = getNameKey(prefix);
  if (prefixKey === '') {
    return [];
  }
  // One index seek per name. DISTINCT would scan every session of every matching player.
  const selectKeySql = `SELECT min(playerNameKey) FROM sessions WHERE playerNameKey <> ''`;
  const rows = database.execute<{ playerName: string }>(
    `WITH RECURSIVE matches (nameKey) AS (
       SELECT (${selectKeySql} AND playerNameKey >= ?)
       UNION ALL
       SELECT (${selectKeySql} AND playerNameKey > nameKey) FROM matches
       WHERE nameKey IS NOT NULL LIMIT ?
     )
     SELECT (SELECT playerName FROM sessions WHERE playerNameKey <> '' AND playerNameKey = nameKey
             ORDER BY startedAt DESC LIMIT 1) AS playerName
     FROM matches WHERE nameKey < ?`,
    [prefixKey, MAX_SUGGESTION_COUNT, prefixKey + MAX_CODE_POINT],
  );
  return rows.map((row) => row.playerName);
}
