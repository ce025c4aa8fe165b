import { insertRunningSession, insertTable } from '../../builders';
import { fillField, tap } from '../../userActions';
import { CARD, createTapSequence, insertTwoTables, STATUS_SQL } from './steps';

const MOVE_SQL = `SELECT name || ' ' || rateMinor FROM sessions JOIN tables ON tables.id = tableId`;

async function fillChargeSheet() {
  await tap('Stop Table 1');
  await fillField('Note (optional)', 'Two teas');
}

export const RUNNING_CONTROLS = [
  {
    title: 'a Free card',
    insertRows: insertTable,
    open: createTapSequence(),
    name: CARD,
    sql: STATUS_SQL,
    expected: ['running'],
  },
  {
    title: 'Undo of a start',
    insertRows: insertTable,
    open: createTapSequence(CARD),
    name: 'Undo',
    sql: STATUS_SQL,
    expected: [],
  },
  {
    title: 'Pause',
    insertRows: insertRunningSession,
    open: createTapSequence(CARD),
    name: 'Pause',
    sql: 'SELECT count(pausedAt) FROM sessions',
    expected: [1],
  },
  {
    title: 'Resume',
    insertRows: insertRunningSession,
    open: createTapSequence(CARD, 'Pause'),
    name: 'Resume',
    sql: 'SELECT count(pausedAt) FROM sessions',
    expected: [0],
  },
  {
    title: 'Save on the start time',
    insertRows: insertRunningSession,
    open: createTapSequence(CARD, /^Started/, '15 min earlier'),
    name: 'Save',
    sql: `SELECT time(startedAt / 1000, 'unixepoch') FROM sessions`,
    expected: ['18:45:00'],
  },
  {
    title: 'Save on the player',
    insertRows: insertRunningSession,
    open: async () => {
      await tap(CARD);
      await tap(/^Player/);
      await fillField('Player', 'Sam');
    },
    name: 'Save',
    sql: 'SELECT playerName FROM sessions',
    expected: ['Sam'],
  },
  {
    title: 'a move target',
    insertRows: (database) => insertRunningSession(database, { table: insertTwoTables(database) }),
    open: createTapSequence(CARD, 'Move table'),
    name: /^Table 2,/,
    sql: MOVE_SQL,
    expected: ['Table 2 1200'],
  },
  {
    title: 'the rate choice of a move',
    insertRows: (database) =>
      insertRunningSession(database, { table: insertTwoTables(database, 1500) }),
    open: createTapSequence(CARD, 'Move table', /^Table 2,/),
    name: 'Use £15.00/h',
    sql: MOVE_SQL,
    expected: ['Table 2 1500'],
  },
  {
    title: 'Cancel session',
    insertRows: insertRunningSession,
    open: createTapSequence(CARD, 'Cancel session'),
    name: 'Cancel it',
    sql: STATUS_SQL,
    expected: [],
  },
  {
    title: 'Paid now',
    insertRows: insertRunningSession,
    open: fillChargeSheet,
    name: 'Paid now',
    sql: `SELECT status || ' ' || note FROM sessions`,
    expected: ['paid Two teas'],
  },
  {
    title: 'Pay later',
    insertRows: insertRunningSession,
    open: fillChargeSheet,
    name: 'Pay later',
    sql: `SELECT status || ' ' || note FROM sessions`,
    expected: ['owed Two teas'],
  },
  {
    title: 'Undo of a stop',
    insertRows: insertRunningSession,
    open: createTapSequence('Stop Table 1', 'Paid now'),
    name: 'Undo',
    sql: STATUS_SQL,
    expected: ['running'],
  },
];
