import fc from 'fast-check';
import { insertOwedSession, insertTable, START_TIME } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { HOUR_MS } from '../domain/time';
import { listTableUsages } from './reportUsage';

function getTime(hour) {
  return START_TIME + hour * HOUR_MS;
}

function getInterval(startHour, endHour) {
  return { startAt: getTime(startHour), endAt: getTime(endHour) };
}

test.each([
  ['exactly 4 hours', 4 * HOUR_MS],
  ['4 hours and 1 second', 4 * HOUR_MS + 1000],
  ['30 days', 720 * HOUR_MS],
])('the last second of a session of %s is counted once', (_, durationMs) => {
  const database = createTestDatabase();
  const endedAt = getTime(0) + 1000;
  insertOwedSession(database, { startedAt: endedAt - durationMs, endedAt });

  const [usage] = listTableUsages(database, getInterval(0, 24), [getInterval(0, 10)]);

  expect(usage.overlapMs).toBe(1000);
});

test('overlapMs equals a count of the open hours that each session occupies', () => {
  const periods = [getInterval(0, 2), getInterval(11, 26), getInterval(27, 50)];
  const openHours = Array.from({ length: 50 }, (_, hour) => hour).filter((hour) =>
    periods.some(({ startAt, endAt }) => startAt <= getTime(hour) && getTime(hour) < endAt),
  );
  const sessionArbitrary = fc.record({
    startHour: fc.integer({ min: -30, max: 55 }),
    hourCount: fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 100 })),
  });

  fc.assert(
    fc.property(fc.array(sessionArbitrary), (sessions) => {
      const database = createTestDatabase();
      const table = insertTable(database);
      sessions.forEach(({ startHour, hourCount }) =>
        insertOwedSession(database, {
          table,
          startedAt: getTime(startHour),
          minutes: hourCount * 60,
        }),
      );
      const occupiedHours = sessions.flatMap(({ startHour, hourCount }) =>
        openHours.filter((hour) => startHour <= hour && hour < startHour + hourCount),
      );

      const [usage] = listTableUsages(database, getInterval(0, 48), periods);

      expect(usage.overlapMs).toBe(occupiedHours.length * HOUR_MS);
    }),
    { seed: 147 },
  );
});
