import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { DomainError } from './errors';
import type { Interval } from './time';

export const MAX_REPORT_DAYS = 366;

/** Local days as 'yyyy-MM-dd'. Both ends are included. */
export interface DayRange {
  startDay: string;
  endDay: string;
}

export function formatDay(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the first instant of the local day, which is not 00:00 where DST skips midnight. */
export function parseDay(day: string): Date {
  return parseISO(day);
}

function getDayStart(date: number | Date, dayOffset: number): number {
  // addDays keeps the time of day, and moves into the next day if DST skips that time at 23:00.
  return startOfDay(addDays(startOfDay(date), dayOffset)).getTime();
}

/** The range of dayCount days that ends on the day of `time`. */
export function getTrailingRange(time: number, dayCount: number): DayRange {
  return { startDay: formatDay(getDayStart(time, 1 - dayCount)), endDay: formatDay(time) };
}

function countDays({ startDay, endDay }: DayRange): number {
  return differenceInCalendarDays(parseDay(endDay), parseDay(startDay)) + 1;
}

export function findRangeError(range: DayRange, maxDayCount = Infinity): DomainError | null {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return new DomainError('RANGE_REVERSED', `endDay=${range.endDay} precedes ${range.startDay}`);
  }
  if (dayCount > maxDayCount) {
    return new DomainError('RANGE_TOO_LONG', `dayCount=${dayCount} exceeds ${maxDayCount}`);
  }
  return null;
}

export function getDayInterval(date: number | Date, dayOffset = 0): Interval {
  return { startAt: getDayStart(date, dayOffset), endAt: getDayStart(date, dayOffset + 1) };
}

export function getRangeInterval({ startDay, endDay }: DayRange): Interval {
  return { startAt: parseDay(startDay).getTime(), endAt: getDayStart(parseDay(endDay), 1) };
}

export function getDayIntervals(range: DayRange): Interval[] {
  const firstDate = parseDay(range.startDay);
  return Array.from({ length: countDays(range) }, (_, index) => getDayInterval(firstDate, index));
}
