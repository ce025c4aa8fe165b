import { parseLocalTime } from '../../test/builders';
import { buildDailyOpeningHours, buildOpeningHours } from '../../test/openingHours';
import { formatCashUpLabel, getLatestOpeningTime } from './cashUp';

test.each([
  ['2027-01-09 11:00', '2027-01-09 11:00'],
  ['2027-01-09 23:00', '2027-01-09 11:00'],
  ['2027-01-10 02:30', '2027-01-09 11:00'],
  ['2027-01-10 10:59', '2027-01-09 11:00'],
  ['2026-10-25 02:30', '2026-10-24 11:00'],
])('open daily from 11:00 to 02:00, the cash-up at %s starts at %s', (time, expectedStart) => {
  const openingHours = buildDailyOpeningHours('11:00', '02:00');

  expect(getLatestOpeningTime(openingHours, parseLocalTime(time))).toBe(
    parseLocalTime(expectedStart),
  );
});

test.each(['2027-01-05 12:00', '2027-01-10 10:00'])(
  'open on Sundays only, the cash-up at %s starts on the previous Sunday',
  (time) => {
    const openingHours = buildOpeningHours({ 0: { open: '11:00', close: '22:00' } });

    expect(getLatestOpeningTime(openingHours, parseLocalTime(time))).toBe(
      parseLocalTime('2027-01-03 11:00'),
    );
  },
);

test('without opening hours there is no opening time', () => {
  expect(getLatestOpeningTime(buildOpeningHours(), parseLocalTime('2027-01-09 19:00'))).toBeNull();
});

test.each([
  ['2027-01-10 23:00', true, 'Since 11:00'],
  ['2027-01-10 23:00', false, 'Since 11:00 am'],
  ['2027-01-11 02:30', true, 'Since Sun 11:00'],
])('at %s with uses24HourClock=%s the label is %j', (time, uses24HourClock, expectedLabel) => {
  const openedAt = parseLocalTime('2027-01-10 11:00');

  expect(formatCashUpLabel(openedAt, parseLocalTime(time), uses24HourClock)).toBe(expectedLabel);
});
