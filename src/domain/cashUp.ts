import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { getDayInterval } from './dayRange';
import { getOpeningPeriod, type OpeningHours } from './openingHours';
import { formatTimeOfDay } from './timeFormat';

/** Returns the latest opening time at or before currentTime, or null if hours are not set. */
export function getLatestOpeningTime(
  openingHours: OpeningHours,
  currentTime: number,
): number | null {
  for (let daysAgo = 0; daysAgo <= daysInWeek; daysAgo += 1) {
    const period = getOpeningPeriod(openingHours, getDayInterval(currentTime, -daysAgo).startAt);
    if (period && period.startAt <= currentTime) {
      return period.startAt;
    }
  }
  return null;
}

/** "Since 11:00", or "Since Sun 11:00" on a later day. */
export function formatCashUpLabel(
  openedAt: number,
  currentTime: number,
  uses24HourClock: boolean,
): string {
  const weekday = isSameDay(openedAt, currentTime) ? '' : `${format(openedAt, 'EEE')} `;
  return `Since ${weekday}${formatTimeOfDay(openedAt, uses24HourClock)}`;
}
