/**
 * In Nuuk, DST skips the last hour of 2026-03-28.
 *
 * @jest-environment-options {"timeZone": "America/Nuuk"}
 */
import { parseLocalTime } from '../../test/builders';
import { getDayInterval, getTrailingRange } from './dayRange';

test('7 days start on the day of the change, which lacks the current time of day', () => {
  expect(getTrailingRange(parseLocalTime('2026-04-03 23:30'), 7).startDay).toBe('2026-03-28');
});

test('the day before the change ends at its own midnight', () => {
  const { endAt } = getDayInterval(parseLocalTime('2026-03-27 23:30'));

  expect(endAt).toBe(Date.parse('2026-03-28T02:00Z'));
});
