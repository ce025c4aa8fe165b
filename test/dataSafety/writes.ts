import { deleteAllData } from '../../src/database/allData';
import {
  deleteSession,
  editSession,
  markSessionUnpaid,
  settlePlayerSessions,
  settleSession,
  stopSession,
} from '../../src/database/finishedSessions';
import {
  addFrames,
  cancelSession,
  changeSessionStart,
  moveSession,
  pauseSession,
  resumeSession,
  setSessionPlayer,
  startSession,
} from '../../src/database/runningSessions';
import { updateSettings } from '../../src/database/settings';
import {
  createTable,
  reorderTable,
  restoreTable,
  retireTable,
  updateTable,
} from '../../src/database/tables';
import { undoPayments, undoStart, undoStop } from '../../src/database/undo';
import { getNameKey } from '../../src/domain/text';
import {
  generateTestId,
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  START_TIME,
} from '../builders';
import { buildSessionEdit, parseTimeOfDay } from '../sessionValues';
import { stopSessionAt } from '../stopSessionAt';

const WRITE_TIME = parseTimeOfDay('20:00');

function insertUniqueTable(database, fields = {}) {
  return insertTable(database, { name: generateTestId(), ...fields });
}

function insertOnNewTable(insertSession, database, fields = {}) {
  return insertSession(database, { table: insertUniqueTable(database), ...fields });
}

/** Returns the playerNameKey of a new player who owes for two sessions. */
function insertPlayerBalance(database) {
  const playerName = generateTestId();
  insertOnNewTable(insertOwedSession, database, { playerName });
  insertOnNewTable(insertOwedSession, database, { playerName });
  return getNameKey(playerName);
}

function buildTableFields() {
  return { name: `Match table ${generateTestId()}`, type: 'snooker', hourlyRateMinor: 1500 };
}

/** Every write. Each entry inserts the rows that its write needs, and returns the write. */
export const WRITE_FACTORIES = {
  createTable(database) {
    return () => createTable(database, generateTestId(), buildTableFields(), WRITE_TIME);
  },
  updateTable(database) {
    const { id } = insertUniqueTable(database);
    return () => updateTable(database, id, buildTableFields());
  },
  retireTable(database) {
    const { id } = insertUniqueTable(database);
    return () => retireTable(database, id);
  },
  restoreTable(database) {
    const { id } = insertUniqueTable(database, { retired: true });
    return () => restoreTable(database, id, buildTableFields());
  },
  reorderTable(database) {
    const { id } = insertUniqueTable(database);
    insertUniqueTable(database);
    return () => reorderTable(database, id, 1);
  },
  startSession(database) {
    const { id } = insertUniqueTable(database);
    return () => startSession(database, generateTestId(), id, WRITE_TIME);
  },
  addFrames(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    return () => addFrames(database, id, 200, WRITE_TIME);
  },
  pauseSession(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    return () => pauseSession(database, id, WRITE_TIME);
  },
  resumeSession(database) {
    const { id } = insertOnNewTable(insertRunningSession, database, { pausedAt: START_TIME });
    return () => resumeSession(database, id, WRITE_TIME);
  },
  changeSessionStart(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    const edit = { startedAt: parseTimeOfDay('18:00'), pausedMinutes: 15 };
    return () => changeSessionStart(database, id, edit, WRITE_TIME);
  },
  setSessionPlayer(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    return () => setSessionPlayer(database, id, 'Sam', WRITE_TIME);
  },
  moveSession(database) {
    const { id } = insertOnNewTable(insertRunningSession, database, { rateMinor: 0 });
    const move = { tableId: insertUniqueTable(database).id, usesTargetRate: true };
    return () => moveSession(database, id, move, WRITE_TIME);
  },
  cancelSession(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    return () => cancelSession(database, id);
  },
  stopSession(database) {
    const session = insertOnNewTable(insertRunningSession, database);
    const stop = {
      stoppedAt: WRITE_TIME,
      isPaid: true,
      edit: buildSessionEdit({ ...session, endedAt: WRITE_TIME }),
    };
    return () => stopSession(database, session.id, stop, WRITE_TIME);
  },
  editSession(database) {
    const session = insertOnNewTable(insertOwedSession, database);
    const edit = buildSessionEdit(session, { note: 'Two teas. '.repeat(20) });
    return () => editSession(database, session.id, edit, WRITE_TIME);
  },
  settleSession(database) {
    const { id } = insertOnNewTable(insertOwedSession, database);
    return () => settleSession(database, id, WRITE_TIME);
  },
  settlePlayerSessions(database) {
    const playerNameKey = insertPlayerBalance(database);
    return () => settlePlayerSessions(database, playerNameKey, WRITE_TIME);
  },
  markSessionUnpaid(database) {
    const { id } = insertOnNewTable(insertPaidSession, database);
    return () => markSessionUnpaid(database, id, WRITE_TIME);
  },
  deleteSession(database) {
    const { id } = insertOnNewTable(insertOwedSession, database);
    return () => deleteSession(database, id);
  },
  undoStart(database) {
    const session = insertOnNewTable(insertRunningSession, database);
    return () => undoStart(database, session);
  },
  undoStop(database) {
    const { id } = insertOnNewTable(insertRunningSession, database);
    const change = stopSessionAt(database, id, WRITE_TIME);
    return () => undoStop(database, change, WRITE_TIME);
  },
  undoPayments(database) {
    const changes = settlePlayerSessions(database, insertPlayerBalance(database), WRITE_TIME);
    return () => undoPayments(database, changes, WRITE_TIME);
  },
  updateSettings(database) {
    updateSettings(database, { currencyDecimalPlaces: 0 });
    insertUniqueTable(database);
    insertUniqueTable(database);
    return () => updateSettings(database, { currencySymbol: '€', currencyDecimalPlaces: 2 });
  },
  deleteAllData(database) {
    insertPlayerBalance(database);
    return () => deleteAllData(database);
  },
};
