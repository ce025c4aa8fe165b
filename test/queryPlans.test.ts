import { listPlayerBalances, listPlayerSuggestions } from '../src/database/players';
import { getReport } from '../src/database/reports';
import { addFrames, startSession } from '../src/database/runningSessions';
import {
  getOwedTotal,
  getPaidTotal,
  listOwedSessions,
  listPaidSessions,
} from '../src/database/sessionLists';
import { listPlayerOwedSessions, listRunningSessions } from '../src/database/sessionRows';
import { ALL_TIME } from '../src/domain/time';
import { insertRunningSession, insertTable, START_TIME } from './builders';
import { createTestDatabase } from './database';

const CURSOR = { paidAt: START_TIME, startedAt: START_TIME, id: 'id-1' };

/** Runs `work` and returns the plan steps of every statement that it executes. */
function collectPlanSteps(work, database = createTestDatabase()) {
  const steps = [];
  work({
    execute(sql, parameters) {
      const plan = database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...plan.map((step) => step.detail));
      return database.execute(sql, parameters);
    },
  });
  return steps;
}

/** The distinct ways in which `work` reads the sessions table. */
function collectSessionReads(work, database?) {
  const steps = collectPlanSteps(work, database);
  return [...new Set(steps.filter((step) => /^(SCAN|SEARCH) sessions\b/.test(step)))];
}

describe.each([
  [
    'listRunningSessions',
    (database) => listRunningSessions(database),
    'SCAN sessions USING INDEX sessions_running',
  ],
  [
    'the first page of listOwedSessions',
    (database) => listOwedSessions(database, null, null),
    'SEARCH sessions USING INDEX sessions_owed ((startedAt,id)<(?,?))',
  ],
  [
    'a later page of listOwedSessions',
    (database) => listOwedSessions(database, null, CURSOR),
    'SEARCH sessions USING INDEX sessions_owed ((startedAt,id)<(?,?))',
  ],
  [
    "a page of one player's listOwedSessions",
    (database) => listOwedSessions(database, 'SAM', CURSOR),
    'SEARCH sessions USING INDEX sessions_owed_by_player (playerNameKey=? AND (startedAt,id)<(?,?))',
  ],
  [
    'listPlayerOwedSessions',
    (database) => listPlayerOwedSessions(database, 'SAM'),
    'SEARCH sessions USING INDEX sessions_owed_by_player (playerNameKey=?)',
  ],
  [
    'the first page of listPaidSessions',
    (database) => listPaidSessions(database, ALL_TIME, null),
    'SEARCH sessions USING INDEX sessions_paid (paidAt>? AND (paidAt,startedAt,id)<(?,?,?))',
  ],
  [
    'a later page of listPaidSessions',
    (database) => listPaidSessions(database, ALL_TIME, CURSOR),
    'SEARCH sessions USING INDEX sessions_paid (paidAt>? AND (paidAt,startedAt,id)<(?,?,?))',
  ],
])('%s', (_, read, expectedStep) => {
  test('reads sessions through one partial index', () => {
    expect(collectSessionReads(read)).toEqual([expectedStep]);
  });

  test('sorts nothing', () => {
    expect(collectPlanSteps(read)).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
  });
});

test.each([
  [
    'the owed total',
    (database) => getOwedTotal(database),
    'SCAN sessions USING COVERING INDEX sessions_owed',
  ],
  [
    "one player's owed total",
    (database) => getOwedTotal(database, 'SAM'),
    'SEARCH sessions USING COVERING INDEX sessions_owed_by_player (playerNameKey=?)',
  ],
  [
    'the paid total',
    (database) => getPaidTotal(database, ALL_TIME),
    'SEARCH sessions USING COVERING INDEX sessions_paid (paidAt>? AND paidAt<?)',
  ],
])('%s is one covering-index scan', (_, read, expectedStep) => {
  expect(collectPlanSteps(read)).toEqual([expectedStep]);
});

test('listPlayerBalances reads only the covering index of owed sessions', () => {
  expect(collectSessionReads((database) => listPlayerBalances(database, null))).toEqual([
    'SEARCH sessions USING COVERING INDEX sessions_owed_by_player (playerNameKey>?)',
  ]);
});

test('listPlayerSuggestions seeks by name', () => {
  expect(collectSessionReads((database) => listPlayerSuggestions(database, 's'))).toEqual([
    'SEARCH sessions USING COVERING INDEX sessions_by_player (playerNameKey>?)',
    'SEARCH sessions USING INDEX sessions_by_player (playerNameKey=?)',
  ]);
});

test('getReport reads only time ranges of covering indexes', () => {
  const range = { startDay: '2027-01-03', endDay: '2027-01-09' };

  expect(collectSessionReads((database) => getReport(database, range))).toEqual([
    'SEARCH sessions USING COVERING INDEX sessions_by_type (tableType=? AND startedAt>? AND startedAt<?)',
    'SEARCH sessions USING COVERING INDEX sessions_owed (startedAt>? AND startedAt<?)',
    'SEARCH sessions USING COVERING INDEX sessions_long (endedAt>? AND endedAt<?)',
    'SEARCH sessions USING COVERING INDEX sessions_long (endedAt>?)',
    'SEARCH sessions USING COVERING INDEX sessions_by_table (tableId=? AND startedAt>? AND startedAt<?)',
  ]);
});

test("startSession seeks the table's running session", () => {
  const database = createTestDatabase();
  const table = insertTable(database);

  const reads = collectSessionReads(
    (recorder) => startSession(recorder, 'new', table.id, START_TIME),
    database,
  );

  expect(reads).toEqual(['SEARCH sessions USING INDEX sessions_running (tableId=?)']);
});

test('addFrames reads and updates its session by primary key', () => {
  const database = createTestDatabase();
  const session = insertRunningSession(database);

  const reads = collectSessionReads(
    (recorder) => addFrames(recorder, session.id, 1, START_TIME),
    database,
  );

  expect(reads).toEqual(['SEARCH sessions USING INDEX sqlite_autoindex_sessions_1 (id=?)']);
});
