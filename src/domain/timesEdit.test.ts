import { parseLocalTime } from '../../test/builders';
import { matchErrorCode } from '../../test/errorCode';
import { buildRunningSession, parseTimeOfDay } from '../../test/sessionValues';
import { DAY_MS, MINUTE_MS } from './time';
import { applyStartEdit, applyTimesEdit, getPausedMinutes } from './timesEdit';

const CURRENT_TIME = parseTimeOfDay('22:00:30');
const TIMES = {
  startedAt: parseTimeOfDay('19:42:10'),
  endedAt: parseTimeOfDay('20:30:50'),
  pausedMs: 0,
};
const PAUSED_TIMES = { ...TIMES, pausedMs: 10 * MINUTE_MS + 20_000 };

function editTimes(times, changes, currentTime = CURRENT_TIME) {
  const edit = { ...times, pausedMinutes: getPausedMinutes(times.pausedMs), ...changes };
  return applyTimesEdit(times, edit, currentTime);
}

describe('applyTimesEdit', () => {
  test('changing the end drops the seconds of both times', () => {
    expect(editTimes(TIMES, { endedAt: parseTimeOfDay('20:42:50') })).toMatchObject({
      startedAt: parseTimeOfDay('19:42'),
      endedAt: parseTimeOfDay('20:42'),
    });
  });

  test('changing the start drops the seconds of both times and of the pause', () => {
    expect(editTimes(PAUSED_TIMES, { startedAt: parseTimeOfDay('19:30:10') })).toEqual({
      startedAt: parseTimeOfDay('19:30'),
      endedAt: parseTimeOfDay('20:30'),
      pausedMs: 600_000,
    });
  });

  test('picking the minutes that the form already shows changes nothing', () => {
    const changes = { startedAt: parseTimeOfDay('19:42'), endedAt: parseTimeOfDay('20:30') };

    expect(editTimes(PAUSED_TIMES, changes)).toEqual(PAUSED_TIMES);
  });

  test('changing only the pause keeps both times', () => {
    expect(editTimes(PAUSED_TIMES, { pausedMinutes: 5 })).toEqual({ ...TIMES, pausedMs: 300_000 });
  });

  test.each([
    ['BST', '2026-10-25T01:30:40+01:00', '2026-10-25T01:30:00+01:00'],
    ['GMT', '2026-10-25T01:30:40+00:00', '2026-10-25T01:30:00+00:00'],
  ])('an unchanged end at 01:30 %s stays in its repeated hour', (_, end, expectedEnd) => {
    const startedAt = parseLocalTime('2026-10-25 00:10');
    const times = { startedAt, endedAt: Date.parse(end), pausedMs: 0 };

    const { endedAt } = editTimes(times, { startedAt: parseLocalTime('2026-10-25 00:00') });

    expect(endedAt).toBe(Date.parse(expectedEnd));
  });

  test('exactly 24 hours is accepted', () => {
    const { startedAt, endedAt } = editTimes(TIMES, {
      startedAt: parseLocalTime('2027-01-08 20:30'),
    });

    expect(endedAt - startedAt).toBe(86_400_000);
  });

  test('a session over 24 hours is accepted while its times are unchanged', () => {
    const times = { ...TIMES, startedAt: TIMES.startedAt - 2 * DAY_MS };

    expect(editTimes(times, {})).toEqual(times);
  });

  test('an end in the current minute is accepted', () => {
    const { endedAt } = editTimes(TIMES, { endedAt: parseTimeOfDay('22:00:50') });

    expect(endedAt).toBe(parseTimeOfDay('22:00'));
  });

  test('a stored end that is ahead of the clock does not block a change of the start', () => {
    const times = editTimes(TIMES, { startedAt: parseTimeOfDay('19:00') }, parseTimeOfDay('20:00'));

    expect(times.startedAt).toBe(parseTimeOfDay('19:00'));
  });

  test.each([
    ['an end before the start', { endedAt: parseTimeOfDay('19:00') }, 'END_NOT_AFTER_START'],
    ['an end in the start minute', { endedAt: parseTimeOfDay('19:42:50') }, 'END_NOT_AFTER_START'],
    ['a future end', { endedAt: parseTimeOfDay('22:01') }, 'END_IN_FUTURE'],
    ['a future start', { startedAt: parseTimeOfDay('22:01') }, 'START_IN_FUTURE'],
    [
      '24 h 1 min with a pause',
      { startedAt: parseLocalTime('2027-01-08 20:29') },
      'SESSION_TOO_LONG',
    ],
    ['times that only span the pause', { endedAt: parseTimeOfDay('19:52') }, 'NO_PLAYED_TIME'],
    ['a pause longer than the session', { pausedMinutes: 49 }, 'NO_PLAYED_TIME'],
  ])('%s is refused', (_, changes, code) => {
    expect(() => editTimes(PAUSED_TIMES, changes)).toThrow(matchErrorCode(code));
  });
});

describe('applyStartEdit', () => {
  const RUNNING = buildRunningSession({ startedAt: parseTimeOfDay('19:15:20') });
  const PAUSED = { ...RUNNING, pausedAt: parseTimeOfDay('20:00') };

  function editStart(session, start, pausedMinutes = 0) {
    return applyStartEdit(session, { startedAt: start, pausedMinutes }, CURRENT_TIME);
  }

  test.each([
    ['19:00:20', '19:00:00'],
    ['19:15:00', '19:15:20'],
    ['22:00:20', '22:00:00'],
  ])('a start of 19:15:20 set to %s becomes %s', (start, expectedStart) => {
    expect(editStart(RUNNING, parseTimeOfDay(start)).startedAt).toBe(parseTimeOfDay(expectedStart));
  });

  test('the paused minutes can be changed with the start', () => {
    expect(editStart(PAUSED, parseTimeOfDay('19:00'), 15).pausedMs).toBe(900_000);
  });

  test('a start that is ahead of the clock can be corrected', () => {
    const session = buildRunningSession({ startedAt: parseTimeOfDay('23:00') });

    expect(editStart(session, parseTimeOfDay('21:00')).startedAt).toBe(parseTimeOfDay('21:00'));
  });

  test.each([
    ['in the future', RUNNING, parseTimeOfDay('22:01'), 0, 'START_IN_FUTURE'],
    ['over 24 hours ago', RUNNING, parseLocalTime('2027-01-08 22:00'), 0, 'SESSION_TOO_LONG'],
    ['at the current pause', PAUSED, parseTimeOfDay('20:00'), 0, 'START_AFTER_PAUSE'],
    ['that leaves only paused time', PAUSED, parseTimeOfDay('19:45'), 15, 'NO_PLAYED_TIME'],
  ])('a start %s is refused', (_, session, start, pausedMinutes, code) => {
    expect(() => editStart(session, start, pausedMinutes)).toThrow(matchErrorCode(code));
  });
});
