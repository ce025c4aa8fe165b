import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  START_TIME,
} from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import { buildSessionEdit, parseTimeOfDay } from '../../test/sessionValues';
import { stopSessionAt } from '../../test/stopSessionAt';
import { getNameKey } from '../domain/text';
import {
  deleteSession,
  editSession,
  markSessionUnpaid,
  settlePlayerSessions,
  settleSession,
} from './finishedSessions';
import { addFrames, startSession } from './runningSessions';
import { getOwedTotal } from './sessionLists';
import { getSession, listRunningSessions } from './sessionRows';
import { retireTable } from './tables';
import { undoPayments, undoStart, undoStop } from './undo';

const STOP_TIME = parseTimeOfDay('20:00');

let database;
let table;

beforeEach(() => {
  database = createTestDatabase();
  table = insertTable(database);
});

describe('undoStart', () => {
  test('removes only its own session', () => {
    const otherTable = insertTable(database, { name: 'Table 2' });
    startSession(database, 'first', table.id, START_TIME);
    const secondSession = startSession(database, 'second', otherTable.id, START_TIME);

    undoStart(database, secondSession);

    expect(listRunningSessions(database)).toMatchObject([{ id: 'first' }]);
  });

  test.each([
    ['got a frame', (id) => addFrames(database, id, 1, START_TIME)],
    ['was stopped', (id) => stopSessionAt(database, id, START_TIME)],
  ])('is refused after the session %s', (_, changeSession) => {
    const session = startSession(database, 'first', table.id, START_TIME);
    changeSession(session.id);

    expect(() => undoStart(database, session)).toThrow(matchErrorCode('UNDO_SESSION_CHANGED'));
  });
});

describe('undoStop', () => {
  test.each([
    ['Paid now', { isPaid: true }],
    ['Pay later', { isPaid: false }],
    ['a stop with a changed start', { startedAt: parseTimeOfDay('18:00') }],
    ['a stop with a discount', { adjustmentMinor: -100 }],
  ])('after %s, the session runs from its original start', (_, options) => {
    const session = insertRunningSession(database, { table, frames: 2 });

    undoStop(database, stopSessionAt(database, session.id, STOP_TIME, options), STOP_TIME);

    expect(getSession(database, session.id)).toEqual({ ...session, updatedAt: STOP_TIME });
  });

  test('keeps the player and the note that were typed', () => {
    const { id } = insertRunningSession(database, { table });
    const typedFields = { playerName: 'Sam', note: 'Two teas' };

    undoStop(database, stopSessionAt(database, id, STOP_TIME, typedFields), STOP_TIME);

    expect(getSession(database, id)).toMatchObject({ status: 'running', ...typedFields });
  });

  test('keeps the current pause and the earlier ones', () => {
    const pause = { pausedAt: parseTimeOfDay('19:30'), pausedMs: 300_000 };
    const { id } = insertRunningSession(database, { table, ...pause });

    undoStop(database, stopSessionAt(database, id, STOP_TIME), STOP_TIME);

    expect(getSession(database, id)).toMatchObject(pause);
  });

  test.each([
    ['the table was taken', () => insertRunningSession(database, { table }), 'UNDO_TABLE_OCCUPIED'],
    ['the table was retired', () => retireTable(database, table.id), 'UNDO_TABLE_RETIRED'],
    ['it was settled', (id) => settleSession(database, id, STOP_TIME), 'UNDO_SESSION_CHANGED'],
    ['it was deleted', (id) => deleteSession(database, id), 'UNDO_SESSION_CHANGED'],
  ])('is refused after %s', (_, changeClub, code) => {
    const { id } = insertRunningSession(database, { table });
    const change = stopSessionAt(database, id, STOP_TIME);
    changeClub(id);

    expect(() => undoStop(database, change, STOP_TIME)).toThrow(matchErrorCode(code));
  });
});

describe('undoPayments', () => {
  function settleTwoSessions() {
    insertOwedSession(database, { table, playerName: 'Sam' });
    insertOwedSession(database, { table, playerName: 'Sam' });
    return settlePlayerSessions(database, getNameKey('Sam'), START_TIME);
  }

  test('after Settle, the session is owed again', () => {
    const { id } = insertOwedSession(database, { table });

    undoPayments(database, [settleSession(database, id, START_TIME)], START_TIME);

    expect(getSession(database, id)).toMatchObject({ status: 'owed', paidAt: null });
  });

  test('after Mark unpaid, the session has its original paidAt', () => {
    const paidAt = parseTimeOfDay('18:05');
    const { id } = insertPaidSession(database, { table, paidAt });

    undoPayments(database, [markSessionUnpaid(database, id, START_TIME)], START_TIME);

    expect(getSession(database, id)).toMatchObject({ status: 'paid', paidAt });
  });

  test('after Settle all, every session is owed again', () => {
    undoPayments(database, settleTwoSessions(), START_TIME);

    expect(getOwedTotal(database)).toEqual({ sessionCount: 2, totalMinor: 1840 });
  });

  test('changes no session if the last one was edited since', () => {
    const changes = settleTwoSessions();
    const { after } = changes[1];
    editSession(database, after.id, buildSessionEdit(after, { note: 'Tea' }), START_TIME);

    expect(() => undoPayments(database, changes, START_TIME)).toThrow(
      matchErrorCode('UNDO_SESSION_CHANGED'),
    );
    expect(getOwedTotal(database).sessionCount).toBe(0);
  });

  test('is refused a second time', () => {
    const changes = settleTwoSessions();
    undoPayments(database, changes, START_TIME);

    expect(() => undoPayments(database, changes, START_TIME)).toThrow(
      matchErrorCode('UNDO_SESSION_CHANGED'),
    );
  });
});
