// A club as plain objects, with no code from src/. An operation returns false if it is refused.
import { isDeepStrictEqual } from 'node:util';
import { billSession, editStart, floorToSecond, getStopTime } from './billing';

export function createModel() {
  return { tables: new Map(), sessions: new Map(), roundingMinutes: 1, undo: [] };
}

function isInUse(club, tableId) {
  return [...club.sessions.values()].some(
    (session) => session.tableId === tableId && session.status === 'running',
  );
}

function isFree(club, tableId) {
  return club.tables.get(tableId)?.retired === false && !isInUse(club, tableId);
}

function saveTable(club, table) {
  const isNameTaken = [...club.tables.values()].some(
    ({ id, name, retired }) =>
      id !== table.id && !retired && name.toLowerCase() === table.name.toLowerCase(),
  );
  if (isNameTaken) {
    return false;
  }
  club.tables.set(table.id, table);
  return true;
}

function saveSession(club, session, currentTime) {
  club.sessions.set(session.id, { ...session, updatedAt: currentTime });
  return true;
}

/** `getChanges` returns null to refuse. */
function updateSession(club, { sessionId, currentTime }, statuses, getChanges) {
  const session = club.sessions.get(sessionId);
  const changes = statuses.includes(session?.status) && getChanges(session);
  return Boolean(changes) && saveSession(club, { ...session, ...changes }, currentTime);
}

function removeSession(club, { sessionId }, statuses) {
  return statuses.includes(club.sessions.get(sessionId)?.status) && club.sessions.delete(sessionId);
}

/** Undo returns each session to its `restored` value, or removes it if that is null. */
function recordUndo(club, sessionIds, restoredSessions) {
  club.undo = sessionIds.map((id, index) => ({
    expected: club.sessions.get(id),
    restored: restoredSessions[index],
  }));
  return true;
}

function changePayments(club, sessions, fromStatus, currentTime) {
  if (sessions.some((session) => session?.status !== fromStatus)) {
    return false;
  }
  const payment =
    fromStatus === 'owed'
      ? { status: 'paid', paidAt: floorToSecond(currentTime) }
      : { status: 'owed', paidAt: null };
  sessions.forEach((session) => saveSession(club, { ...session, ...payment }, currentTime));
  return recordUndo(
    club,
    sessions.map((session) => session.id),
    sessions,
  );
}

export const MODEL_OPERATIONS = {
  createTable: (club, { newId, tableFields }) =>
    saveTable(club, { id: newId, ...tableFields, retired: false }),
  updateTable: (club, { tableId, tableFields }) =>
    club.tables.has(tableId) && saveTable(club, { ...club.tables.get(tableId), ...tableFields }),
  restoreTable: (club, { tableId, tableFields }) =>
    club.tables.has(tableId) && saveTable(club, { id: tableId, ...tableFields, retired: false }),
  retireTable(club, { tableId }) {
    if (!club.tables.has(tableId) || isInUse(club, tableId)) {
      return false;
    }
    club.tables.get(tableId).retired = true;
    return true;
  },
  startSession(club, { newId, tableId, currentTime }) {
    if (!isFree(club, tableId)) {
      return false;
    }
    const { type, hourlyRateMinor } = club.tables.get(tableId);
    const session = {
      id: newId,
      tableId,
      tableType: type,
      rateMinor: hourlyRateMinor,
      startedAt: floorToSecond(currentTime),
      endedAt: null,
      pausedAt: null,
      pausedMs: 0,
      frames: 0,
      roundingMinutes: 1,
      billedMinutes: null,
      chargeMinor: null,
      adjustmentMinor: 0,
      status: 'running',
      paidAt: null,
      playerName: '',
    };
    return saveSession(club, session, currentTime) && recordUndo(club, [newId], [null]);
  },
  addFrames: (club, input) =>
    updateSession(club, input, ['running'], ({ frames }) => ({
      frames: Math.max(0, Math.min(999, frames + input.frameDelta)),
    })),
  pauseSession: (club, input) =>
    updateSession(club, input, ['running'], ({ startedAt, pausedAt, pausedMs }) =>
      input.currentTime < (pausedAt ?? startedAt + pausedMs)
        ? null
        : { pausedAt: pausedAt ?? floorToSecond(input.currentTime) },
    ),
  resumeSession: (club, input) =>
    updateSession(club, input, ['running'], ({ startedAt, pausedAt, pausedMs }) => {
      const pauseMs = pausedAt === null ? 0 : floorToSecond(input.currentTime) - pausedAt;
      const isClockBehind = input.currentTime < (pausedAt ?? startedAt + pausedMs);
      return isClockBehind ? null : { pausedAt: null, pausedMs: pausedMs + pauseMs };
    }),
  changeSessionStart: (club, input) =>
    updateSession(club, input, ['running'], (session) => editStart(session, input)),
  setSessionPlayer: (club, input) =>
    updateSession(club, input, ['running'], () => ({ playerName: input.playerName })),
  moveSession: (club, input) =>
    updateSession(club, input, ['running'], ({ tableType, rateMinor }) => {
      const table = club.tables.get(input.tableId);
      return isFree(club, input.tableId) && table.type === tableType
        ? { tableId: table.id, rateMinor: input.usesTargetRate ? table.hourlyRateMinor : rateMinor }
        : null;
    }),
  cancelSession: (club, input) => removeSession(club, input, ['running']),
  stopSession(club, input) {
    const { sessionId, isPaid, playerName, currentTime } = input;
    const restored = { ...club.sessions.get(sessionId), playerName };
    const isStopped = updateSession(club, input, ['running'], (session) => {
      const stopped = {
        ...session,
        endedAt: getStopTime(session, currentTime),
        pausedAt: null,
        roundingMinutes: club.roundingMinutes,
        status: isPaid ? 'paid' : 'owed',
        paidAt: isPaid ? floorToSecond(currentTime) : null,
      };
      const billed = billSession(stopped, input);
      const endsInPause = session.pausedAt !== null && billed?.endedAt > stopped.endedAt;
      return endsInPause ? null : billed;
    });
    return isStopped && recordUndo(club, [sessionId], [restored]);
  },
  editSession: (club, input) =>
    updateSession(club, input, ['owed', 'paid'], (session) => billSession(session, input)),
  settleSession: (club, { sessionId, currentTime }) =>
    changePayments(club, [club.sessions.get(sessionId)], 'owed', currentTime),
  markSessionUnpaid: (club, { sessionId, currentTime }) =>
    changePayments(club, [club.sessions.get(sessionId)], 'paid', currentTime),
  settlePlayerSessions(club, { playerName, currentTime }) {
    const sessions = [...club.sessions.values()].filter(
      (session) =>
        session.status === 'owed' && session.playerName.toLowerCase() === playerName.toLowerCase(),
    );
    return changePayments(club, sessions, 'owed', currentTime);
  },
  deleteSession: (club, input) => removeSession(club, input, ['owed', 'paid']),
  undo(club, { currentTime }) {
    const isPossible = club.undo.every(
      ({ expected, restored }) =>
        isDeepStrictEqual(club.sessions.get(expected.id), expected) &&
        (restored?.status !== 'running' || isFree(club, restored.tableId)),
    );
    if (!isPossible) {
      return false;
    }
    club.undo.forEach(({ expected, restored }) =>
      restored ? saveSession(club, restored, currentTime) : club.sessions.delete(expected.id),
    );
    return true;
  },
  setRounding(club, { roundingMinutes }) {
    club.roundingMinutes = roundingMinutes;
    return true;
  },
  deleteAllData(club) {
    Object.assign(club, createModel(), { undo: club.undo });
    return true;
  },
};
