import { calculateCharge } from './charge';
import type { RunningSession } from './session';
import type { RoundingMinutes } from './settings';
import { HOUR_MS, SECOND_MS, truncateToSecond } from './time';

export const LONG_RUNNING_MS = 6 * HOUR_MS;

export interface SessionTimes {
  startedAt: number;
  endedAt: number;
  pausedMs: number;
}

/** Drives utilisation and the 24-hour limit. */
export function getOccupiedMs({ startedAt, endedAt }: SessionTimes): number {
  return endedAt - startedAt;
}

/** Drives the clock and the bill. */
export function getPlayedMs(times: SessionTimes): number {
  return Math.max(0, getOccupiedMs(times) - times.pausedMs);
}

/** The times of a running session up to currentTime, or up to the start of its current pause. */
export function getRunningTimes(session: RunningSession, currentTime: number): SessionTimes {
  return {
    startedAt: session.startedAt,
    endedAt: session.pausedAt ?? truncateToSecond(currentTime),
    pausedMs: session.pausedMs,
  };
}

/** The times that a stop at stoppedAt stores. They stay consistent if the clock moved backwards. */
export function getStopTimes(session: RunningSession, stoppedAt: number): SessionTimes {
  const { startedAt, endedAt, pausedMs } = getRunningTimes(session, stoppedAt);
  return {
    startedAt,
    endedAt: Math.max(endedAt, startedAt + pausedMs, startedAt + SECOND_MS),
    pausedMs,
  };
}

export function getRunningPlayedMs(session: RunningSession, currentTime: number): number {
  return getPlayedMs(getRunningTimes(session, currentTime));
}

export function getRunningChargeMinor(
  session: RunningSession,
  roundingMinutes: RoundingMinutes,
  currentTime: number,
): number {
  const playedMs = getRunningPlayedMs(session, currentTime);
  return calculateCharge({ playedMs, rateMinor: session.rateMinor, roundingMinutes }).chargeMinor;
}

/** True when currentTime precedes time that the session has already recorded. */
export function isClockBehind(session: RunningSession, currentTime: number): boolean {
  return currentTime < (session.pausedAt ?? session.startedAt + session.pausedMs);
}

export function isLongRunning(session: RunningSession, currentTime: number): boolean {
  return currentTime - session.startedAt >= LONG_RUNNING_MS;
}
