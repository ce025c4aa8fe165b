import { parseLocalTime } from '../../test/builders';
import { findRangeError, getRangeInterval, getTrailingRange } from './dayRange';

test.each([
  [1, '2027-01-09'],
  [7, '2027-01-03'],
  [30, '2026-12-11'],
])('the last %i days start on %s and include today', (dayCount, startDay) => {
  expect(getTrailingRange(parseLocalTime('2027-01-09 23:59:59'), dayCount)).toEqual({
    startDay,
    endDay: '2027-01-09',
  });
});

test('the interval of a range runs to the local midnight after its last day', () => {
  expect(getRangeInterval({ startDay: '2026-10-24', endDay: '2026-10-25' })).toEqual({
    startAt: Date.parse('2026-10-23T23:00Z'),
    endAt: Date.parse('2026-10-26T00:00Z'),
  });
});

test.each(['2028-01-01', '2028-12-31'])('2028-01-01 to %s is a valid range', (endDay) => {
  expect(findRangeError({ startDay: '2028-01-01', endDay }, 366)).toBeNull();
});

test.each([
  ['2027-12-31', 'RANGE_REVERSED'],
  ['2029-01-01', 'RANGE_TOO_LONG'],
])('2028-01-01 to %s is refused as %s', (endDay, expectedCode) => {
  expect(findRangeError({ startDay: '2028-01-01', endDay }, 366).code).toBe(expectedCode);
});
