import {
  deleteSession,
  editSession,
  markSessionUnpaid,
  settleSession,
} from '../../src/database/finishedSessions';
import {
  addFrames,
  cancelSession,
  changeSessionStart,
  moveSession,
  pauseSession,
  resumeSession,
  setSessionPlayer,
} from '../../src/database/runningSessions';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  START_TIME,
} from '../builders';
import { createTestDatabase } from '../database';
import { matchErrorCode } from '../errorCode';
import { buildSessionEdit } from '../sessionValues';
import { stopSessionAt } from '../stopSessionAt';

const INSERT_BY_STATUS = {
  running: insertRunningSession,
  owed: insertOwedSession,
  paid: insertPaidSession,
};

const RUNNING_ONLY_WRITES = {
  'Paid now': (database, { id }) => stopSessionAt(database, id, START_TIME, { isPaid: true }),
  'Pay later': (database, { id }) => stopSessionAt(database, id, START_TIME),
  Cancel: (database, { id }) => cancelSession(database, id),
  'Add frame': (database, { id }) => addFrames(database, id, 1, START_TIME),
  Pause: (database, { id }) => pauseSession(database, id, START_TIME),
  Resume: (database, { id }) => resumeSession(database, id, START_TIME),
  'Set player': (database, { id }) => setSessionPlayer(database, id, 'Sam', START_TIME),
  'Change start': (database, { id, startedAt }) =>
    changeSessionStart(database, id, { startedAt, pausedMinutes: 0 }, START_TIME),
  Move: (database, { id, tableId }) =>
    moveSession(database, id, { tableId, usesTargetRate: false }, START_TIME),
};

const WRITES = {
  ...RUNNING_ONLY_WRITES,
  Settle: (database, { id }) => settleSession(database, id, START_TIME),
  'Mark unpaid': (database, { id }) => markSessionUnpaid(database, id, START_TIME),
  Delete: (database, { id }) => deleteSession(database, id),
  Edit: (database, session) =>
    editSession(database, session.id, buildSessionEdit(session), START_TIME),
};

test.each([
  ['Settle', 'running'],
  ['Settle', 'paid'],
  ['Mark unpaid', 'running'],
  ['Mark unpaid', 'owed'],
  ['Delete', 'running'],
  ['Edit', 'running'],
  ...Object.keys(RUNNING_ONLY_WRITES).map((writeName) => [writeName, 'owed']),
  ...Object.keys(RUNNING_ONLY_WRITES).map((writeName) => [writeName, 'paid']),
])('%s is refused in status %s', (writeName, status) => {
  const database = createTestDatabase();
  const session = INSERT_BY_STATUS[status](database);

  expect(() => WRITES[writeName](database, session)).toThrow(matchErrorCode('ILLEGAL_TRANSITION'));
});
