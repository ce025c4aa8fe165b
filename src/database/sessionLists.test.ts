import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  START_TIME,
} from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { listAllPages } from '../../test/listAllPages';
import { parseTimeOfDay } from '../../test/sessionValues';
import { getNameKey } from '../domain/text';
import { ALL_TIME } from '../domain/time';
import { settleSession } from './finishedSessions';
import { getOwedTotal, getPaidTotal, listOwedSessions, listPaidSessions } from './sessionLists';
import { retireTable } from './tables';

let database;
let table;

beforeEach(() => {
  database = createTestDatabase();
  table = insertTable(database);
});

function getIds(sessions) {
  return sessions.map((session) => session.id);
}

function insertIdenticalSessions(insertSession, sessionCount) {
  return Array.from({ length: sessionCount }, () =>
    insertSession(database, { table, playerName: 'Sam' }),
  );
}

test('the owed list has only owed sessions, newest first', () => {
  insertOwedSession(database, { table, startedAt: parseTimeOfDay('15:00'), note: 'second' });
  insertOwedSession(database, { table, startedAt: parseTimeOfDay('12:00'), note: 'first' });
  insertOwedSession(database, { table, startedAt: parseTimeOfDay('17:00'), note: 'third' });
  insertPaidSession(database, { table });
  insertRunningSession(database, { table });

  const notes = listOwedSessions(database, null, null).map((session) => session.note);

  expect(notes).toEqual(['third', 'second', 'first']);
});

test('a list item names its table, also a retired one', () => {
  insertOwedSession(database, { table });
  retireTable(database, table.id);

  expect(listOwedSessions(database, null, null)).toMatchObject([{ tableName: 'Table 1' }]);
});

test('the owed total sums the amounts due of owed sessions', () => {
  insertOwedSession(database, { table, adjustmentMinor: 300 });
  insertOwedSession(database, { table, adjustmentMinor: -20 });
  insertPaidSession(database, { table });
  insertRunningSession(database, { table });

  expect(getOwedTotal(database)).toEqual({ sessionCount: 2, totalMinor: 2120 });
});

test('the owed total of an empty list is zero', () => {
  expect(getOwedTotal(database)).toEqual({ sessionCount: 0, totalMinor: 0 });
});

describe("one player's owed sessions", () => {
  beforeEach(() => {
    ['Sam', 'Samir', ''].forEach((playerName) =>
      insertOwedSession(database, { table, playerName }),
    );
  });

  test('are listed alone', () => {
    expect(listOwedSessions(database, getNameKey('sam'), null)).toMatchObject([
      { playerName: 'Sam' },
    ]);
  });

  test('are totalled alone', () => {
    expect(getOwedTotal(database, getNameKey('sam'))).toEqual({ sessionCount: 1, totalMinor: 920 });
  });
});

describe('sessions paid from 15:00 until before 18:00', () => {
  const INTERVAL = { startAt: parseTimeOfDay('15:00'), endAt: parseTimeOfDay('18:00') };

  beforeEach(() => {
    for (const note of ['16:00:00', '14:59:59', '17:59:59', '15:00:00', '18:00:00']) {
      const times = { startedAt: parseTimeOfDay('12:00'), paidAt: parseTimeOfDay(note) };
      insertPaidSession(database, { table, note, adjustmentMinor: 80, ...times });
    }
  });

  test('are listed by latest payment', () => {
    const notes = listPaidSessions(database, INTERVAL, null).map((session) => session.note);

    expect(notes).toEqual(['17:59:59', '16:00:00', '15:00:00']);
  });

  test('are totalled with their adjustments', () => {
    expect(getPaidTotal(database, INTERVAL)).toEqual({ sessionCount: 3, totalMinor: 3000 });
  });
});

test.each([
  ['owed', insertOwedSession, (item) => listOwedSessions(database, null, item)],
  ["player's", insertOwedSession, (item) => listOwedSessions(database, getNameKey('Sam'), item)],
  ['paid', insertPaidSession, (item) => listPaidSessions(database, ALL_TIME, item)],
])('the pages of the %s list hold each of 120 tied sessions once', (_, insertSession, listPage) => {
  const sessions = insertIdenticalSessions(insertSession, 120);

  const pages = listAllPages(listPage);

  expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
  expect(getIds(pages.flat())).toEqual(getIds(sessions).reverse());
});

test('the next page skips nothing after the last row of a page is settled', () => {
  const [oldestSession] = insertIdenticalSessions(insertOwedSession, 51);
  const lastItem = listOwedSessions(database, null, null).at(-1);
  settleSession(database, lastItem.id, START_TIME);

  expect(getIds(listOwedSessions(database, null, lastItem))).toEqual([oldestSession.id]);
});
