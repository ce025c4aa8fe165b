import { parseLocalTime } from '../../test/builders';
import { buildOpeningHours } from '../../test/openingHours';
import { getDayIntervals } from './dayRange';
import { getOpeningPeriod, getOpeningPeriods } from './openingHours';

const SUNDAY = parseLocalTime('2027-01-10 00:00');

test.each([
  ['22:00', '2027-01-10 22:00'],
  ['00:00', '2027-01-11 00:00'],
  ['02:00', '2027-01-11 02:00'],
  ['11:00', '2027-01-11 11:00'],
])('weekday 0 from 11:00 to %s runs from Sunday to %s', (close, expectedEnd) => {
  const openingHours = buildOpeningHours({ 0: { open: '11:00', close } });

  expect(getOpeningPeriod(openingHours, SUNDAY)).toEqual({
    startAt: parseLocalTime('2027-01-10 11:00'),
    endAt: parseLocalTime(expectedEnd),
  });
});

test('a closed day has no period', () => {
  const openingHours = buildOpeningHours({ 1: { open: '11:00', close: '22:00' } });

  expect(getOpeningPeriod(openingHours, SUNDAY)).toBeNull();
});

test('a period inside the period of the previous day adds nothing', () => {
  const openingHours = buildOpeningHours({
    6: { open: '18:00', close: '16:00' },
    0: { open: '10:00', close: '12:00' },
  });
  const days = getDayIntervals({ startDay: '2027-01-09', endDay: '2027-01-10' });

  expect(getOpeningPeriods(openingHours, days)).toEqual([
    { startAt: parseLocalTime('2027-01-09 18:00'), endAt: parseLocalTime('2027-01-10 16:00') },
  ]);
});

test('a period that lies in the hour that DST skips is left out', () => {
  const openingHours = buildOpeningHours({ 0: { open: '01:30', close: '02:00' } });
  const days = getDayIntervals({ startDay: '2026-03-29', endDay: '2026-03-29' });

  expect(getOpeningPeriods(openingHours, days)).toEqual([]);
});
