import {
  findRangeError,
  formatDay,
  getDayIntervals,
  getRangeInterval,
  MAX_REPORT_DAYS,
  type DayRange,
} from '../domain/dayRange';
import { getOpeningPeriods } from '../domain/openingHours';
import { calculatePercent, divideRounded, type Report } from '../domain/report';
import { sumBy } from '../domain/sumBy';
import type { Database } from './database';
import { getDailyTotals, getOwedMinor } from './reportRevenue';
import { getUtilisation } from './reportUtilisation';
import { getSettings } from './settings';

export function getReport(database: Database, range: DayRange): Report {
  const rangeError = findRangeError(range, MAX_REPORT_DAYS);
  if (rangeError) {
    throw rangeError;
  }
  const interval = getRangeInterval(range);
  const days = getDayIntervals(range);
  const snookerDays = getDailyTotals(database, 'snooker', days);
  const poolDays = getDailyTotals(database, 'pool', days);
  const revenueMinorByType = {
    snooker: sumBy(snookerDays, (day) => day.revenueMinor),
    pool: sumBy(poolDays, (day) => day.revenueMinor),
  };
  const minutesByType = {
    snooker: sumBy(snookerDays, (day) => day.minutes),
    pool: sumBy(poolDays, (day) => day.minutes),
  };
  const sessionCount = sumBy([...snookerDays, ...poolDays], (day) => day.sessionCount);
  const revenueMinor = revenueMinorByType.snooker + revenueMinorByType.pool;
  const minutes = minutesByType.snooker + minutesByType.pool;
  const owedMinor = getOwedMinor(database, interval);
  const periods = getOpeningPeriods(getSettings(database).openingHours, days);

  return {
    sessionCount,
    revenueMinor,
    paidMinor: revenueMinor - owedMinor,
    owedMinor,
    averageMinutes: divideRounded(minutes, sessionCount),
    revenueMinorByType,
    minutesByType,
    snookerRevenuePercent: calculatePercent(revenueMinorByType.snooker, revenueMinor),
    snookerMinutesPercent: calculatePercent(minutesByType.snooker, minutes),
    days: days.map(({ startAt }, index) => ({
      day: formatDay(startAt),
      revenueMinor: (snookerDays[index]?.revenueMinor ?? 0) + (poolDays[index]?.revenueMinor ?? 0),
    })),
    ...getUtilisation(database, interval, periods),
  };
}
