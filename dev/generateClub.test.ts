import { getOwedTotal } from '../src/database/sessionLists';
import { insertTable, START_TIME } from '../test/builders';
import { createTestDatabase } from '../test/database';
import { generateClubHistory } from './generateClub';

function createClub({ dayCount = 14, seed = 1 } = {}) {
  const database = createTestDatabase();
  const tables = ['A', 'B', 'C'].map((name) => insertTable(database, { name }));
  const options = { tables, dayCount, sessionsPerDay: 24, currentTime: START_TIME, seed };
  generateClubHistory(database, options);
  return database;
}

test('the same seed gives the same sessions', () => {
  const sql = 'SELECT id, startedAt, chargeMinor, status, playerName FROM sessions ORDER BY id';

  expect(createClub({ seed: 7 }).execute(sql)).toEqual(createClub({ seed: 7 }).execute(sql));
});

test('sessions on one table never overlap', () => {
  const [{ shortestGapMs }] = createClub().execute(
    `SELECT min(gapMs) AS shortestGapMs FROM (
       SELECT startedAt - lag(endedAt) OVER (PARTITION BY tableId ORDER BY startedAt) AS gapMs
       FROM sessions)`,
  );

  expect(shortestGapMs).toBeGreaterThan(0);
});

test.each(['endedAt', 'paidAt'])('no %s is after currentTime', (column) => {
  const [{ latestTime }] = createClub().execute(
    `SELECT max(${column}) AS latestTime FROM sessions`,
  );

  expect(latestTime).toBeLessThanOrEqual(START_TIME);
});

test.each([14, 140])('a club of %i days has 9 open debts', (dayCount) => {
  expect(getOwedTotal(createClub({ dayCount })).sessionCount).toBe(9);
});
