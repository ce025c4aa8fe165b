import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseDay, type DayRange } from './dayRange';
import { formatAmount, getMinorUnitsPerMajor, prependSymbol, type MoneyFormat } from './money';
import { formatDate, formatFullDate } from './timeFormat';

const MAGNITUDES = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
  { size: 1, suffix: '' },
];

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

/** "Sat 9 Jan", "3 – 9 Jan" or "11 Dec 2026 – 9 Jan 2027". */
export function formatDayRange({ startDay, endDay }: DayRange, currentTime: number): string {
  const [startDate, endDate] = [parseDay(startDay), parseDay(endDay)];
  if (startDay === endDay) {
    return formatDate(startDate, currentTime);
  }
  if (!isSameYear(startDate, currentTime) || !isSameYear(endDate, currentTime)) {
    return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }
  const startPattern = isSameMonth(startDate, endDate) ? 'd' : 'd MMM';
  return `${format(startDate, startPattern)} – ${format(endDate, 'd MMM')}`;
}

/** A round axis value in short form: "£0", "£0.50", "£300", "£1.5k". */
export function formatAxisAmount(amountMinor: number, moneyFormat: MoneyFormat): string {
  const major = amountMinor / getMinorUnitsPerMajor(moneyFormat.currencyDecimalPlaces);
  const { size = 1, suffix = '' } = MAGNITUDES.find((magnitude) => major >= magnitude.size) ?? {};
  const text = Number.isInteger(major)
    ? String(major / size).replace('.', moneyFormat.decimalSeparator) + suffix
    : formatAmount(amountMinor, moneyFormat);
  return prependSymbol(text, moneyFormat.currencySymbol);
}
