import { formatCashUpLabel, getLatestOpeningTime } from '../domain/cashUp';
import { ALL_TIME, type Interval } from '../domain/time';
import { useFormatter, useSettings } from './settings';
import { useCurrentTime, useToday } from './useCurrentTime';

export interface CashUpPeriod {
  interval: Interval;
  /** "Since 11:00" */
  label: string;
}

/** The time since the latest opening, or null if opening hours are not set. */
export function useCashUpPeriod(): CashUpPeriod | null {
  const { openingHours } = useSettings();
  const { uses24HourClock } = useFormatter();
  const today = useToday();
  const openedAt = useCurrentTime((currentTime) => getLatestOpeningTime(openingHours, currentTime));
  if (openedAt === null) {
    return null;
  }
  return {
    interval: { startAt: openedAt, endAt: ALL_TIME.endAt },
    label: formatCashUpLabel(openedAt, today, uses24HourClock),
  };
}
