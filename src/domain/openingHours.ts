import { addDays } from 'date-fns/addDays';
import { getDay } from 'date-fns/getDay';
import { set } from 'date-fns/set';
import type { Interval } from './time';

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Local times as 'HH:mm'. */
export interface DayHours {
  open: string;
  close: string;
}

/** null is a closed day. Seven closed days mean "not set". */
export type OpeningHours = Record<Weekday, DayHours | null>;

export function hasOpeningHours(openingHours: OpeningHours): boolean {
  return WEEKDAYS.some((weekday) => openingHours[weekday]);
}

export function closesNextDay({ open, close }: DayHours): boolean {
  return close <= open;
}

/** Returns the local time 'HH:mm' on the day of `date`. */
export function setTimeOfDay(date: number | Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** The opening period that begins on the day of `date`, or null on a closed day. */
export function getOpeningPeriod(openingHours: OpeningHours, date: number): Interval | null {
  const dayHours = openingHours[getDay(date) as Weekday];
  if (!dayHours) {
    return null;
  }
  const closingDate = closesNextDay(dayHours) ? addDays(date, 1) : date;
  return {
    startAt: setTimeOfDay(date, dayHours.open).getTime(),
    endAt: setTimeOfDay(closingDate, dayHours.close).getTime(),
  };
}

function mergeIntervals(sortedIntervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const interval of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startAt <= previous.endAt) {
      previous.endAt = Math.max(previous.endAt, interval.endAt);
    } else {
      mergedIntervals.push({ ...interval });
    }
  }
  return mergedIntervals;
}

/** The disjoint, ascending periods that begin on `days`; the days themselves if hours are not set. */
export function getOpeningPeriods(openingHours: OpeningHours, days: Interval[]): Interval[] {
  if (!hasOpeningHours(openingHours)) {
    return mergeIntervals(days);
  }
  const periods = days.flatMap((day) => getOpeningPeriod(openingHours, day.startAt) ?? []);
  // An opening time inside the hour that DST skips can resolve to after the closing time.
  return mergeIntervals(periods.filter((period) => period.endAt > period.startAt));
}

/** Puts 'HH:mm' on a fixed date without a DST change, on which every time of day exists. */
export function getTimeOfDayDate(timeOfDay: string): Date {
  return setTimeOfDay(new Date(2024, 0, 10), timeOfDay);
}
