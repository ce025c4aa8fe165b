import { insertOwedSession, insertPaidSession } from '../../builders';
import { openScreen, pickDateTime, tap } from '../../userActions';
import { createTapSequence, STATUS_SQL } from './steps';

async function openFinishedDetail() {
  await openScreen('Unpaid');
  await tap(/^Table 1, Today/);
}

export const FINISHED_CONTROLS = [
  {
    title: 'Settle on a row',
    insertRows: insertOwedSession,
    open: createTapSequence(/^Unpaid £/),
    name: 'Settle',
    sql: STATUS_SQL,
    expected: ['paid'],
  },
  {
    title: 'Undo of a payment',
    insertRows: insertOwedSession,
    open: createTapSequence(/^Unpaid £/, 'Settle'),
    name: 'Undo',
    sql: STATUS_SQL,
    expected: ['owed'],
  },
  {
    title: 'Settle all',
    insertRows: (database) => insertOwedSession(database, { playerName: 'Sam' }),
    open: async () => {
      await openScreen('Unpaid');
      await tap('Sam £9.20', 'radio');
    },
    name: /^Settle all/,
    sql: STATUS_SQL,
    expected: ['paid'],
  },
  {
    title: 'Mark unpaid on a row',
    insertRows: insertPaidSession,
    open: createTapSequence(/^Taken today/),
    name: 'Mark unpaid',
    sql: STATUS_SQL,
    expected: ['owed'],
  },
  {
    title: 'Settle on Session Detail',
    insertRows: insertOwedSession,
    open: openFinishedDetail,
    name: 'Settle £9.20',
    sql: STATUS_SQL,
    expected: ['paid'],
  },
  {
    title: 'Mark unpaid on Session Detail',
    insertRows: insertPaidSession,
    open: createTapSequence(/^Taken today/, /^Table 1, Paid/),
    name: 'Mark unpaid',
    sql: STATUS_SQL,
    expected: ['owed'],
  },
  {
    title: 'Save on an edited session',
    insertRows: insertOwedSession,
    open: async () => {
      await openFinishedDetail();
      await tap('Edit');
      await pickDateTime('End time', '2027-01-09 18:00');
    },
    name: 'Save',
    sql: 'SELECT chargeMinor FROM sessions',
    expected: [1200],
  },
  {
    title: 'Delete on a session',
    insertRows: insertOwedSession,
    open: async () => {
      await openFinishedDetail();
      await tap('Delete');
    },
    name: 'Delete',
    sql: STATUS_SQL,
    expected: [],
  },
];
