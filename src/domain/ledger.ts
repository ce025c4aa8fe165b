import type { FinishedSession } from './session';

export interface SessionListItem extends FinishedSession {
  tableName: string;
}

export interface SessionTotal {
  sessionCount: number;
  totalMinor: number;
}

export interface PlayerBalance {
  playerNameKey: string;
  /** As typed on the player's oldest owed session. */
  playerName: string;
  totalMinor: number;
}
