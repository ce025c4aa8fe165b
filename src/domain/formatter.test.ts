import { parseLocalTime, START_TIME } from '../../test/builders';
import { createFormatter } from './formatter';

const formatter = createFormatter(
  { currencySymbol: '£', currencyDecimalPlaces: 2 },
  { decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true },
);

test('a calculation shows the billed minutes and the hourly rate', () => {
  expect(formatter.formatCalculation({ billedMinutes: 1440, rateMinor: 1200 })).toBe(
    '1,440 min × £12.00/h',
  );
});

test.each([
  [0, '0 sessions'],
  [1, '1 session'],
  [1482, '1,482 sessions'],
])('a count of %i is %s', (count, expectedText) => {
  expect(formatter.formatCount(count, 'session')).toBe(expectedText);
});

test.each([
  ['2027-01-09 18:57', '18:57'],
  ['2027-01-08 19:57', 'Yesterday 19:57'],
  ['2027-01-05 19:57', 'Tue 5 Jan 19:57'],
])('on 9 January 2027, the timestamp of %s is %s', (time, expectedText) => {
  expect(formatter.formatTimestamp(parseLocalTime(time), START_TIME)).toBe(expectedText);
});
