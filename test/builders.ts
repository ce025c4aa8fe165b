import { getSession, insertSession } from '../src/database/sessionRows';
import { createTable, getTable, retireTable } from '../src/database/tables';
import { calculateCharge } from '../src/domain/charge';
import { getPlayedMs } from '../src/domain/sessionClock';
import { MINUTE_MS } from '../src/domain/time';

/** Parses a local time such as '2027-01-09 19:00' or '2027-01-09 19:00:30'. */
export function parseLocalTime(text) {
  return new Date(text.replace(' ', 'T')).getTime();
}

/** The default time of a test: a Saturday evening. */
export const START_TIME = parseLocalTime('2027-01-09 19:00');

let idCount = 0;

export function generateTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

export function insertTable(database, overrides = {}) {
  const {
    name = 'Table 1',
    type = 'snooker',
    hourlyRateMinor = 1200,
    retired = false,
    createdAt = parseLocalTime('2020-01-01 12:00'),
  } = overrides;
  const id = generateTestId();
  createTable(database, id, { name, type, hourlyRateMinor }, createdAt);
  if (retired) {
    retireTable(database, id);
  }
  return getTable(database, id);
}

/** By default the session starts at START_TIME on a new table, 'Table 1' at 12.00/h. */
export function insertRunningSession(database, { table = insertTable(database), ...fields } = {}) {
  const id = generateTestId();
  insertSession(database, {
    id,
    tableId: table.id,
    tableType: table.type,
    rateMinor: table.hourlyRateMinor,
    startedAt: START_TIME,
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
    note: '',
    updatedAt: START_TIME,
    ...fields,
  });
  return getSession(database, id);
}

/** By default the session lasts 46 minutes (9.20 at 12.00/h) and starts 2 hours before START_TIME. */
export function insertOwedSession(database, overrides = {}) {
  const {
    table = insertTable(database),
    startedAt = START_TIME - 120 * MINUTE_MS,
    minutes = 46,
    endedAt = startedAt + minutes * MINUTE_MS,
    pausedMs = 0,
    rateMinor = table.hourlyRateMinor,
    roundingMinutes = 1,
    ...fields
  } = overrides;
  const times = { startedAt, endedAt, pausedMs };
  const charge = calculateCharge({ playedMs: getPlayedMs(times), rateMinor, roundingMinutes });
  return insertRunningSession(database, {
    table,
    status: 'owed',
    rateMinor,
    roundingMinutes,
    ...times,
    ...charge,
    ...fields,
  });
}

export function insertPaidSession(database, overrides = {}) {
  const paidAt = START_TIME - 30 * MINUTE_MS;
  return insertOwedSession(database, { status: 'paid', paidAt, ...overrides });
}
