import { START_TIME } from '../../test/builders';
import { POUNDS, RUPIAH } from '../../test/formats';
import { formatAxisAmount, formatDayRange, formatPercent } from './reportFormat';

test.each([
  [75, '75%'],
  [0, '0%'],
  [null, '—'],
])('formatPercent shows %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test.each([
  ['2027-01-09', '2027-01-09', 'Sat 9 Jan'],
  ['2026-12-31', '2026-12-31', 'Thu 31 Dec 2026'],
  ['2027-01-03', '2027-01-09', '3 – 9 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
  ['2026-12-11', '2027-01-09', '11 Dec 2026 – 9 Jan 2027'],
  ['2026-03-01', '2026-03-31', '1 Mar 2026 – 31 Mar 2026'],
])('formatDayRange shows %s to %s as "%s" in 2027', (startDay, endDay, expected) => {
  expect(formatDayRange({ startDay, endDay }, START_TIME)).toBe(expected);
});

test.each([
  [0, '£0'],
  [50, '£0.50'],
  [30_000, '£300'],
  [100_000, '£1k'],
  [150_000, '£1.5k'],
  [250_000_000, '£2.5M'],
  [100_000_000_000, '£1B'],
])('formatAxisAmount shows %i minor units as %s', (amountMinor, expected) => {
  expect(formatAxisAmount(amountMinor, POUNDS)).toBe(expected);
});

test("formatAxisAmount uses the device's decimal separator", () => {
  const format = { ...POUNDS, decimalSeparator: ',', groupingSeparator: '.' };

  expect(formatAxisAmount(150_000, format)).toBe('£1,5k');
});

test('formatAxisAmount reads minor units as whole units in a whole-number currency', () => {
  expect(formatAxisAmount(50_000, RUPIAH)).toBe('Rp\u00a050k');
});
