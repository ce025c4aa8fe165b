import { buildRunningSession, parseTimeOfDay } from '../../test/sessionValues';
import {
  getRunningChargeMinor,
  getRunningPlayedMs,
  getStopTimes,
  isClockBehind,
  isLongRunning,
} from './sessionClock';
import { MINUTE_MS } from './time';

const SESSIONS = {
  running: buildRunningSession(),
  paused: buildRunningSession({ pausedAt: parseTimeOfDay('19:30') }),
  resumed: buildRunningSession({ pausedMs: 15 * MINUTE_MS }),
};

test.each([
  ['running', '19:01:05', 65_000],
  ['running', '19:01:05.999', 65_000],
  ['running', '18:00', 0],
  ['paused', '21:00', 1_800_000],
  ['resumed', '20:15', 3_600_000],
  ['resumed', '19:10', 0],
])('a %s session from 19:00 has at %s playedMs=%i', (state, time, expectedMs) => {
  expect(getRunningPlayedMs(SESSIONS[state], parseTimeOfDay(time))).toBe(expectedMs);
});

test.each([
  [1, 920],
  [5, 1000],
  [15, 1200],
])('the live charge at 45 min 10 s follows roundingMinutes=%i', (roundingMinutes, expected) => {
  const currentTime = parseTimeOfDay('19:45:10');

  expect(getRunningChargeMinor(SESSIONS.running, roundingMinutes, currentTime)).toBe(expected);
});

test.each([
  ['running', '20:00:00.900', '20:00:00'],
  ['running', '19:00:00.400', '19:00:01'],
  ['running', '18:00', '19:00:01'],
  ['paused', '21:00', '19:30'],
  ['paused', '18:00', '19:30'],
  ['resumed', '19:10', '19:15'],
])('a %s session from 19:00 that is stopped at %s ends at %s', (state, time, expectedEnd) => {
  const { endedAt } = getStopTimes(SESSIONS[state], parseTimeOfDay(time));

  expect(endedAt).toBe(parseTimeOfDay(expectedEnd));
});

test.each([
  ['running', '19:00', false],
  ['running', '18:59:59.999', true],
  ['paused', '19:30', false],
  ['paused', '19:29:59', true],
  ['resumed', '19:15', false],
  ['resumed', '19:14:59', true],
])('for a %s session from 19:00, isClockBehind at %s is %s', (state, time, expected) => {
  expect(isClockBehind(SESSIONS[state], parseTimeOfDay(time))).toBe(expected);
});

test.each([
  ['17:59:59', false],
  ['18:00:00', true],
])('for a session from 12:00, isLongRunning at %s is %s', (time, expected) => {
  const session = buildRunningSession({ startedAt: parseTimeOfDay('12:00') });

  expect(isLongRunning(session, parseTimeOfDay(time))).toBe(expected);
});
