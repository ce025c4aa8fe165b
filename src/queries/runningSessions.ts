import {
  addFrames,
  cancelSession,
  changeSessionStart,
  moveSession,
  pauseSession,
  resumeSession,
  setSessionPlayer,
  startSession,
  type SessionMove,
} from '../database/runningSessions';
import { listRunningSessions } from '../database/sessionRows';
import { undoStart } from '../database/undo';
import type { RunningSession } from '../domain/session';
import type { StartEdit } from '../domain/timesEdit';
import { useDatabaseMutation, useDatabaseQuery, type Mutation } from './databaseHooks';
import { useDependencies } from './dependencies';

export function useRunningSessionsQuery(): RunningSession[] {
  return useDatabaseQuery(['runningSessions'], listRunningSessions);
}

/** The input is a table id. */
export function useStartSessionMutation(): Mutation<string, RunningSession> {
  const { generateId } = useDependencies();
  return useDatabaseMutation((database, tableId, currentTime) =>
    startSession(database, generateId(), tableId, currentTime),
  );
}

export function useUndoStartMutation(): Mutation<RunningSession> {
  return useDatabaseMutation(undoStart);
}

export function useAddFramesMutation(sessionId: string): Mutation<number> {
  return useDatabaseMutation((database, frameDelta, currentTime) =>
    addFrames(database, sessionId, frameDelta, currentTime),
  );
}

/** The input is true to pause and false to resume. */
export function useSetPausedMutation(sessionId: string): Mutation<boolean> {
  return useDatabaseMutation((database, isPaused, currentTime) =>
    (isPaused ? pauseSession : resumeSession)(database, sessionId, currentTime),
  );
}

export function useChangeStartMutation(sessionId: string): Mutation<StartEdit> {
  return useDatabaseMutation((database, edit, currentTime) =>
    changeSessionStart(database, sessionId, edit, currentTime),
  );
}

export function useSetPlayerMutation(sessionId: string): Mutation<string> {
  return useDatabaseMutation((database, playerName, currentTime) =>
    setSessionPlayer(database, sessionId, playerName, currentTime),
  );
}

export function useMoveSessionMutation(sessionId: string): Mutation<SessionMove> {
  return useDatabaseMutation((database, move, currentTime) =>
    moveSession(database, sessionId, move, currentTime),
  );
}

export function useCancelSessionMutation(): Mutation<string> {
  return useDatabaseMutation(cancelSession);
}
