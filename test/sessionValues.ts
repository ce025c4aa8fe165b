import { getPausedMinutes } from '../src/domain/timesEdit';
import { parseLocalTime, START_TIME } from './builders';

/** A local time such as '19:15' or '19:15:30' on the day of START_TIME. */
export function parseTimeOfDay(timeOfDay) {
  return parseLocalTime(`2027-01-09 ${timeOfDay}`);
}

/** The fields that the clock rules read, of a session started at 19:00 at 12.00/h. */
export function buildRunningSession(overrides = {}) {
  return { startedAt: START_TIME, pausedAt: null, pausedMs: 0, rateMinor: 1200, ...overrides };
}

/** What the charge sheet or Edit session submits when only `overrides` are changed. */
export function buildSessionEdit(session, overrides = {}) {
  const { startedAt, endedAt, pausedMs, adjustmentMinor, frames, playerName, note } = session;
  const pausedMinutes = getPausedMinutes(pausedMs);
  return {
    startedAt,
    endedAt,
    pausedMinutes,
    adjustmentMinor,
    frames,
    playerName,
    note,
    ...overrides,
  };
}
