import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDuration as formatDateFnsDuration } from 'date-fns/formatDuration';
import { isSameYear } from 'date-fns/isSameYear';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** date-fns' intervalToDuration is not used: it rolls hours into DST-dependent calendar days. */
function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** HH:MM:SS. Hours never wrap. */
export function formatClock(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return [hours, minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
}

/** For example "45 min 10 s" or "1 h 30 min". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** For a screen reader, at minute precision: "1 hour 5 minutes". */
export function formatSpokenDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return formatDateFnsDuration({ hours, minutes }) || 'under a minute';
}

export function formatTimeOfDay(time: number | Date, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** "Sat 9 Jan", with the year if it is not the current one. */
export function formatDate(time: number | Date, currentTime: number): string {
  return format(time, isSameYear(time, currentTime) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatFullDate(time: number | Date): string {
  return format(time, 'd MMM yyyy');
}

export function formatRelativeDate(time: number, currentTime: number): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Yesterday' : formatDate(time, currentTime);
}
