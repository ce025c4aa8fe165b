import { getReport } from '../../src/database/reports';
import { updateSettings } from '../../src/database/settings';
import { insertOwedSession, parseLocalTime } from '../builders';
import { createTestDatabase } from '../database';
import { buildOpeningHours } from '../openingHours';

export function createClubDatabase(openDays = {}) {
  const database = createTestDatabase();
  updateSettings(database, { openingHours: buildOpeningHours(openDays) });
  return database;
}

/** `start` and `end` are local times such as '2027-01-09 19:00'. */
export function insertSessionBetween(database, start, end, fields = {}) {
  return insertOwedSession(database, {
    startedAt: parseLocalTime(start),
    endedAt: parseLocalTime(end),
    ...fields,
  });
}

export function getDayReport(database, day) {
  return getReport(database, { startDay: day, endDay: day });
}
