import type { RoundingMinutes } from './settings';
import type { TableType } from './table';

export const MAX_FRAMES = 999;

/** Times are epoch milliseconds, truncated to whole seconds except for updatedAt. */
interface SessionFields {
  id: string;
  tableId: string;
  /** Snapshot taken at the start. */
  tableType: TableType;
  /** Snapshot taken at the start. */
  rateMinor: number;
  startedAt: number;
  /** Total of the pauses that have ended. */
  pausedMs: number;
  frames: number;
  /** Snapshot taken at the stop. A running session follows the current setting instead. */
  roundingMinutes: RoundingMinutes;
  /** Negative for a discount, positive for an extra. */
  adjustmentMinor: number;
  /** '' when no player is named. */
  playerName: string;
  note: string;
  updatedAt: number;
}

export interface RunningSession extends SessionFields {
  status: 'running';
  /** Start of the current pause. */
  pausedAt: number | null;
  endedAt: null;
  billedMinutes: null;
  chargeMinor: null;
  paidAt: null;
}

export interface FinishedSession extends SessionFields {
  status: 'owed' | 'paid';
  pausedAt: null;
  endedAt: number;
  billedMinutes: number;
  chargeMinor: number;
  paidAt: number | null;
}

export type Session = RunningSession | FinishedSession;
export type SessionStatus = Session['status'];

/** The row on each side of a write. Undo requires the stored row to still equal `after`. */
export interface SessionChange<Before extends Session = FinishedSession> {
  before: Before;
  after: FinishedSession;
}

export function areSessionsEqual(first: Session, second: Session): boolean {
  return (Object.keys(first) as (keyof Session)[]).every((key) => first[key] === second[key]);
}
