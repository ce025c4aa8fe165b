import { insertRunningSession, insertTable, START_TIME } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import { parseTimeOfDay } from '../../test/sessionValues';
import { getRunningPlayedMs } from '../domain/sessionClock';
import {
  addFrames,
  cancelSession,
  changeSessionStart,
  moveSession,
  pauseSession,
  resumeSession,
  setSessionPlayer,
  startSession,
} from './runningSessions';
import { getSession, listRunningSessions } from './sessionRows';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test("startSession stores the table's type and rate, and the start in whole seconds", () => {
  const table = insertTable(database, { type: 'pool', hourlyRateMinor: 800 });

  startSession(database, 'session-1', table.id, parseTimeOfDay('19:00:05.999'));

  expect(getSession(database, 'session-1')).toMatchObject({
    status: 'running',
    tableType: 'pool',
    rateMinor: 800,
    startedAt: parseTimeOfDay('19:00:05'),
    frames: 0,
  });
});

test.each([
  ['TABLE_OCCUPIED', () => insertRunningSession(database).tableId],
  ['TABLE_RETIRED', () => insertTable(database, { retired: true }).id],
  ['TABLE_NOT_FOUND', () => 'unknown'],
])('startSession throws %s for a table that is not free', (code, getTableId) => {
  const tableId = getTableId();

  expect(() => startSession(database, 'new', tableId, START_TIME)).toThrow(matchErrorCode(code));
});

test.each([
  [0, 1, 1],
  [3, -1, 2],
  [0, -1, 0],
  [999, 1, 999],
])('%i frames plus %i is %i', (frames, frameDelta, expectedFrames) => {
  const { id } = insertRunningSession(database, { frames });

  addFrames(database, id, frameDelta, START_TIME);

  expect(getSession(database, id).frames).toBe(expectedFrames);
});

test('a write records updatedAt', () => {
  const { id } = insertRunningSession(database);

  addFrames(database, id, 1, 1_800_000_000_000);

  expect(getSession(database, id).updatedAt).toBe(1_800_000_000_000);
});

test('setSessionPlayer stores the name', () => {
  const { id } = insertRunningSession(database);

  setSessionPlayer(database, id, 'Sam', START_TIME);

  expect(getSession(database, id).playerName).toBe('Sam');
});

test('cancelSession removes the session', () => {
  cancelSession(database, insertRunningSession(database).id);

  expect(listRunningSessions(database)).toEqual([]);
});

describe('pause', () => {
  test('pauseSession stores pausedAt in whole seconds', () => {
    const { id } = insertRunningSession(database);

    pauseSession(database, id, parseTimeOfDay('19:30:00.700'));

    expect(getSession(database, id).pausedAt).toBe(parseTimeOfDay('19:30'));
  });

  test('pausing a paused session keeps pausedAt', () => {
    const { id } = insertRunningSession(database, { pausedAt: parseTimeOfDay('19:30') });

    pauseSession(database, id, parseTimeOfDay('19:40'));

    expect(getSession(database, id).pausedAt).toBe(parseTimeOfDay('19:30'));
  });

  test('pauseSession is refused while the clock is behind the start', () => {
    const { id } = insertRunningSession(database);

    expect(() => pauseSession(database, id, parseTimeOfDay('18:00'))).toThrow(
      matchErrorCode('CLOCK_BEHIND'),
    );
  });

  test('resumeSession is refused while the clock is behind the pause', () => {
    const { id } = insertRunningSession(database, { pausedAt: parseTimeOfDay('19:30') });

    expect(() => resumeSession(database, id, parseTimeOfDay('19:20'))).toThrow(
      matchErrorCode('CLOCK_BEHIND'),
    );
  });

  test.each([
    ['adds the pause to earlier ones', parseTimeOfDay('19:30'), '19:45:00.700', 960_000],
    ['adds nothing if the session is not paused', null, '19:45', 60_000],
  ])('resumeSession %s', (_, pausedAt, resumeTime, pausedMs) => {
    const { id } = insertRunningSession(database, { pausedAt, pausedMs: 60_000 });

    resumeSession(database, id, parseTimeOfDay(resumeTime));

    expect(getSession(database, id)).toMatchObject({ pausedAt: null, pausedMs });
  });
});

describe('changeSessionStart', () => {
  const EDIT = { startedAt: parseTimeOfDay('19:00'), pausedMinutes: 0 };

  test('a start of 19:15 set to 19:00 has run for 15 minutes at 19:15', () => {
    const currentTime = parseTimeOfDay('19:15');
    const { id } = insertRunningSession(database, { startedAt: currentTime });

    changeSessionStart(database, id, EDIT, currentTime);

    expect(getRunningPlayedMs(listRunningSessions(database)[0], currentTime)).toBe(900_000);
  });

  test('a paused session stays paused', () => {
    const pausedAt = parseTimeOfDay('19:30');
    const { id } = insertRunningSession(database, { startedAt: parseTimeOfDay('19:15'), pausedAt });

    changeSessionStart(database, id, EDIT, parseTimeOfDay('19:40'));

    expect(getSession(database, id)).toMatchObject({ startedAt: EDIT.startedAt, pausedAt });
  });
});

describe('moveSession', () => {
  test('the one session moves with its clock, pause, frames and player', () => {
    const session = insertRunningSession(database, {
      pausedAt: parseTimeOfDay('19:30'),
      pausedMs: 60_000,
      frames: 3,
      playerName: 'Sam',
    });
    const { id: tableId } = insertTable(database, { name: 'Table 2' });

    moveSession(database, session.id, { tableId, usesTargetRate: false }, START_TIME);

    expect(listRunningSessions(database)).toEqual([{ ...session, tableId }]);
  });

  test.each([
    [false, 1200],
    [true, 1500],
  ])('usesTargetRate=%s gives rateMinor=%i', (usesTargetRate, expectedRateMinor) => {
    const { id } = insertRunningSession(database);
    const { id: tableId } = insertTable(database, { name: 'Table 2', hourlyRateMinor: 1500 });

    moveSession(database, id, { tableId, usesTargetRate }, START_TIME);

    expect(getSession(database, id).rateMinor).toBe(expectedRateMinor);
  });

  test.each([
    [{ type: 'pool' }, 'TABLE_TYPE_MISMATCH'],
    [{ retired: true }, 'TABLE_RETIRED'],
  ])('a target with %j is refused as %s', (fields, code) => {
    const { id } = insertRunningSession(database);
    const { id: tableId } = insertTable(database, { name: 'Table 2', ...fields });

    expect(() => moveSession(database, id, { tableId, usesTargetRate: false }, START_TIME)).toThrow(
      matchErrorCode(code),
    );
  });

  test('a target that is in use is refused', () => {
    const { id } = insertRunningSession(database);
    const table = insertTable(database, { name: 'Table 2' });
    const { tableId } = insertRunningSession(database, { table });

    expect(() => moveSession(database, id, { tableId, usesTargetRate: false }, START_TIME)).toThrow(
      matchErrorCode('TABLE_OCCUPIED'),
    );
  });
});
