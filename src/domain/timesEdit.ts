import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { DomainError } from './errors';
import type { RunningSession } from './session';
import { getOccupiedMs, getPlayedMs, getRunningTimes, type SessionTimes } from './sessionClock';
import { DAY_MS, MINUTE_MS, replaceTimeOfDay, truncateToMinute } from './time';

/** The values that a form shows, at minute precision. */
export interface TimesEdit {
  startedAt: number;
  endedAt: number;
  pausedMinutes: number;
}

export type StartEdit = Omit<TimesEdit, 'endedAt'>;

export function getPausedMinutes(pausedMs: number): number {
  return Math.round(pausedMs / MINUTE_MS);
}

function isSameMinute(firstTime: number, secondTime: number): boolean {
  return truncateToMinute(firstTime) === truncateToMinute(secondTime);
}

function assertNotFuture(
  code: 'START_IN_FUTURE' | 'END_IN_FUTURE',
  time: number,
  currentTime: number,
): void {
  if (truncateToMinute(time) > currentTime) {
    throw new DomainError(code, `time=${time} is after currentTime=${currentTime}`);
  }
}

function assertWithinOneDay(times: SessionTimes): void {
  if (getOccupiedMs(times) > DAY_MS) {
    throw new DomainError('SESSION_TOO_LONG', `occupiedMs=${getOccupiedMs(times)} exceeds 24 h`);
  }
}

function assertPlayedTime(times: SessionTimes): void {
  if (getPlayedMs(times) === 0) {
    throw new DomainError(
      'NO_PLAYED_TIME',
      `pausedMs=${times.pausedMs} leaves nothing of occupiedMs=${getOccupiedMs(times)}`,
    );
  }
}

function applyPauseEdit(original: SessionTimes, pausedMinutes: number): SessionTimes {
  if (pausedMinutes === getPausedMinutes(original.pausedMs)) {
    return original;
  }
  const times = { ...original, pausedMs: pausedMinutes * MINUTE_MS };
  assertPlayedTime(times);
  return times;
}

/** Changing either time truncates both and rounds the pause to minutes, as the form shows them. */
export function applyTimesEdit(
  original: SessionTimes,
  edit: TimesEdit,
  currentTime: number,
): SessionTimes {
  const isStartChanged = !isSameMinute(edit.startedAt, original.startedAt);
  const isEndChanged = !isSameMinute(edit.endedAt, original.endedAt);
  if (!isStartChanged && !isEndChanged) {
    return applyPauseEdit(original, edit.pausedMinutes);
  }
  if (isStartChanged) {
    assertNotFuture('START_IN_FUTURE', edit.startedAt, currentTime);
  }
  if (isEndChanged) {
    assertNotFuture('END_IN_FUTURE', edit.endedAt, currentTime);
  }
  const times = {
    startedAt: truncateToMinute(edit.startedAt),
    endedAt: truncateToMinute(edit.endedAt),
    pausedMs: edit.pausedMinutes * MINUTE_MS,
  };
  if (times.endedAt <= times.startedAt) {
    throw new DomainError(
      'END_NOT_AFTER_START',
      `endedAt=${times.endedAt} is not after startedAt=${times.startedAt}`,
    );
  }
  assertWithinOneDay(times);
  assertPlayedTime(times);
  return times;
}

/** Returns the edited times of a session that keeps running; their endedAt is not stored. */
export function applyStartEdit(
  session: RunningSession,
  edit: StartEdit,
  currentTime: number,
): SessionTimes {
  const original = getRunningTimes(session, currentTime);
  if (isSameMinute(edit.startedAt, original.startedAt)) {
    return applyPauseEdit(original, edit.pausedMinutes);
  }
  assertNotFuture('START_IN_FUTURE', edit.startedAt, currentTime);
  const times = {
    startedAt: truncateToMinute(edit.startedAt),
    endedAt: original.endedAt,
    pausedMs: edit.pausedMinutes * MINUTE_MS,
  };
  if (session.pausedAt !== null && times.startedAt >= session.pausedAt) {
    throw new DomainError(
      'START_AFTER_PAUSE',
      `startedAt=${times.startedAt} is not before pausedAt=${session.pausedAt}`,
    );
  }
  assertWithinOneDay(times);
  if (times.pausedMs > 0) {
    assertPlayedTime(times);
  }
  return times;
}

/**
 * Returns `time` at the time of day of `source`. A result over 12 hours ahead moves to the previous
 * day, because 23:50 picked at 00:20 means last night.
 */
export function applyPickedTimeOfDay(time: number, source: Date, currentTime: number): number {
  const pickedTime = replaceTimeOfDay(time, source);
  const isFarAhead = pickedTime - currentTime > DAY_MS / 2;
  return isFarAhead && isSameDay(time, currentTime)
    ? addDays(pickedTime, -1).getTime()
    : pickedTime;
}
