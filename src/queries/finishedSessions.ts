import {
  deleteSession,
  editSession,
  markSessionUnpaid,
  settlePlayerSessions,
  settleSession,
  stopSession,
  type SessionStop,
} from '../database/finishedSessions';
import { undoPayments, undoStop } from '../database/undo';
import type { RunningSession, SessionChange } from '../domain/session';
import type { SessionEdit } from '../domain/sessionForms';
import { useDatabaseMutation, type Mutation } from './databaseHooks';

export function useStopSessionMutation(
  sessionId: string,
): Mutation<SessionStop, SessionChange<RunningSession>> {
  return useDatabaseMutation((database, stop, currentTime) =>
    stopSession(database, sessionId, stop, currentTime),
  );
}

export function useUndoStopMutation(): Mutation<SessionChange<RunningSession>> {
  return useDatabaseMutation(undoStop);
}

export function useEditSessionMutation(sessionId: string): Mutation<SessionEdit> {
  return useDatabaseMutation((database, edit, currentTime) =>
    editSession(database, sessionId, edit, currentTime),
  );
}

export function useDeleteSessionMutation(): Mutation<string> {
  return useDatabaseMutation(deleteSession);
}

export function useSettleSessionMutation(): Mutation<string, SessionChange> {
  return useDatabaseMutation(settleSession);
}

/** The input is a playerNameKey. */
export function useSettlePlayerMutation(): Mutation<string, SessionChange[]> {
  return useDatabaseMutation(settlePlayerSessions);
}

export function useMarkUnpaidMutation(): Mutation<string, SessionChange> {
  return useDatabaseMutation(markSessionUnpaid);
}

export function useUndoPaymentsMutation(): Mutation<readonly SessionChange[]> {
  return useDatabaseMutation(undoPayments);
}
