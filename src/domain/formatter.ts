import { isSameDay } from 'date-fns/isSameDay';
import type { LocaleFormats } from './locale';
import { formatInteger, formatMoney, type MoneyFormat } from './money';
import type { Currency } from './settings';
import { formatRelativeDate, formatTimeOfDay } from './timeFormat';

/** Formatting functions bound to the club's currency and the device's locale. */
export interface Formatter {
  moneyFormat: MoneyFormat;
  uses24HourClock: boolean;
  formatMoney: (amountMinor: number) => string;
  /** "£12.00/h" */
  formatRate: (rateMinor: number) => string;
  /** "46 min × £12.00/h" */
  formatCalculation: (bill: { billedMinutes: number; rateMinor: number }) => string;
  formatInteger: (value: number) => string;
  /** "1 frame", "1,482 sessions" */
  formatCount: (count: number, singularNoun: string) => string;
  formatTime: (time: number | Date) => string;
  /** The time alone on the day of currentTime, otherwise "Yesterday 19:57" or "Tue 5 Jan 19:57". */
  formatTimestamp: (time: number, currentTime: number) => string;
}

export function createFormatter(currency: Currency, locale: LocaleFormats): Formatter {
  const { currencySymbol, currencyDecimalPlaces } = currency;
  const { decimalSeparator, groupingSeparator, uses24HourClock } = locale;
  const moneyFormat = {
    currencySymbol,
    currencyDecimalPlaces,
    decimalSeparator,
    groupingSeparator,
  };
  const formatter: Formatter = {
    moneyFormat,
    uses24HourClock,
    formatMoney: (amountMinor) => formatMoney(amountMinor, moneyFormat),
    formatRate: (rateMinor) => `${formatter.formatMoney(rateMinor)}/h`,
    formatCalculation: ({ billedMinutes, rateMinor }) =>
      `${formatter.formatInteger(billedMinutes)} min × ${formatter.formatRate(rateMinor)}`,
    formatInteger: (value) => formatInteger(value, groupingSeparator),
    formatCount: (count, singularNoun) =>
      `${formatter.formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`,
    formatTime: (time) => formatTimeOfDay(time, uses24HourClock),
    formatTimestamp: (time, currentTime) =>
      isSameDay(time, currentTime)
        ? formatter.formatTime(time)
        : `${formatRelativeDate(time, currentTime)} ${formatter.formatTime(time)}`,
  };
  return formatter;
}
