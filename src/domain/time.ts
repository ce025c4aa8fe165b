import { set } from 'date-fns/set';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Half-open interval of epoch milliseconds: startAt is included, endAt is not. */
export interface Interval {
  startAt: number;
  endAt: number;
}

export const ALL_TIME: Interval = {
  startAt: Number.MIN_SAFE_INTEGER,
  endAt: Number.MAX_SAFE_INTEGER,
};

export function truncateToSecond(time: number): number {
  return Math.floor(time / SECOND_MS) * SECOND_MS;
}

/** Truncates the epoch value, so a time inside the repeated DST hour keeps its UTC offset. */
export function truncateToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/**
 * Returns `time` with the local hour and minute of `source`. Inside the repeated DST hour, the
 * result keeps the UTC offset of `time`.
 */
export function replaceTimeOfDay(time: number, source: Date): number {
  const differenceMinutes = getMinuteOfDay(source) - getMinuteOfDay(new Date(time));
  const shiftedDate = new Date(time + differenceMinutes * MINUTE_MS);
  if (getMinuteOfDay(shiftedDate) === getMinuteOfDay(source)) {
    return shiftedDate.getTime();
  }
  return set(time, { hours: source.getHours(), minutes: source.getMinutes() }).getTime();
}

/** Returns `time` on the local date of `source`. */
export function replaceDate(time: number, source: Date): number {
  const date = new Date(time);
  if (date.toDateString() === source.toDateString()) {
    return time;
  }
  return date.setFullYear(source.getFullYear(), source.getMonth(), source.getDate());
}
