import fc from 'fast-check';
import { getReport } from '../../src/database/reports';
import { updateSettings } from '../../src/database/settings';
import { insertOwedSession, insertPaidSession, insertTable } from '../builders';
import { createTestDatabase, openConnection } from '../database';
import { buildOpeningHours } from '../openingHours';
import { calculateReferenceReport, SLOT_MS } from './referenceReport';

const DAY_MS = 86_400_000;
const SLOTS_PER_DAY = DAY_MS / SLOT_MS;
const RUN_OPTIONS = { seed: 147, numRuns: 30 };

const timeOfDayArbitrary = fc.constantFrom('00:00', '01:30', '02:00', '11:00', '18:15', '23:45');
const dayHoursArbitrary = fc.record({ open: timeOfDayArbitrary, close: timeOfDayArbitrary });

const sessionArbitrary = fc.record({
  insertSession: fc.constantFrom(insertOwedSession, insertPaidSession),
  startSlot: fc.noBias(fc.integer({ min: -3 * SLOTS_PER_DAY, max: 8 * SLOTS_PER_DAY })),
  slotCount: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 24 }) },
    { weight: 1, arbitrary: fc.integer({ min: SLOTS_PER_DAY - 1, max: SLOTS_PER_DAY + 1 }) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 4 * SLOTS_PER_DAY }) },
  ),
  tableType: fc.constantFrom('snooker', 'pool'),
  rateMinor: fc.integer({ min: 400, max: 999_999 }),
  adjustmentMinor: fc.integer({ min: -100, max: 500 }),
});

const tableArbitrary = fc.record({
  retired: fc.boolean(),
  createdDayOffset: fc.integer({ min: -8, max: 8 }),
  sessions: fc.array(sessionArbitrary, { maxLength: 8 }),
});

const clubArbitrary = fc.record({
  // Each of the first two is three days before a DST change.
  startDay: fc.constantFrom('2026-03-26', '2026-10-22', '2026-12-29'),
  dayCount: fc.noBias(fc.integer({ min: 1, max: 8 })),
  weekdayHours: fc.option(fc.array(fc.option(dayHoursArbitrary), { minLength: 7, maxLength: 7 }), {
    nil: [],
  }),
  tables: fc.array(tableArbitrary, { minLength: 1, maxLength: 4 }),
});

function insertClub(database, { startDay, dayCount, weekdayHours, tables: tableInputs }) {
  const origin = Date.parse(startDay);
  const openingHours = buildOpeningHours(weekdayHours);
  updateSettings(database, { openingHours });
  const tables = tableInputs.map(({ retired, createdDayOffset }, index) =>
    insertTable(database, {
      name: `Table ${index}`,
      retired,
      createdAt: origin + createdDayOffset * DAY_MS,
    }),
  );
  const sessions = tables.flatMap((table, index) =>
    tableInputs[index].sessions.map(({ insertSession, startSlot, slotCount, ...fields }) =>
      insertSession(database, {
        table,
        startedAt: origin + startSlot * SLOT_MS,
        endedAt: origin + (startSlot + slotCount) * SLOT_MS,
        ...fields,
      }),
    ),
  );
  const days = Array.from({ length: dayCount }, (_, index) =>
    new Date(origin + index * DAY_MS).toISOString().slice(0, 10),
  );
  return { openingHours, tables, sessions, days };
}

function assertForRandomClubs(assertReport, options = {}) {
  const property = fc.property(clubArbitrary, (input) => {
    const connection = openConnection();
    const database = createTestDatabase(connection);
    const club = insertClub(database, input);
    assertReport(getReport(database, { startDay: club.days[0], endDay: club.days.at(-1) }), club);
    connection.close();
  });
  fc.assert(property, { ...RUN_OPTIONS, ...options });
}

test('daily revenue sums to the total', () => {
  assertForRandomClubs(({ days, revenueMinor }, club) => {
    const dailySumMinor = days.reduce((total, day) => total + day.revenueMinor, 0);
    const expected = calculateReferenceReport(club).revenueMinor;

    expect([dailySumMinor, revenueMinor]).toEqual([expected, expected]);
  });
});

test('paid plus owed equals revenue', () => {
  assertForRandomClubs(({ paidMinor, owedMinor, revenueMinor }, club) => {
    const reference = calculateReferenceReport(club);

    expect([paidMinor + reference.owedMinor, reference.paidMinor + owedMinor]).toEqual([
      revenueMinor,
      revenueMinor,
    ]);
  });
});

test('utilisation stays within 0 to 100', () => {
  assertForRandomClubs(({ tables, overallUtilisationPercent }) => {
    const percents = [overallUtilisationPercent, ...tables.map((row) => row.utilisationPercent)];

    expect(percents.filter((percent) => percent < 0 || percent > 100)).toEqual([]);
  });
});

test('the report equals the plain JavaScript reference', () => {
  assertForRandomClubs(
    (report, club) => expect(report).toMatchObject(calculateReferenceReport(club)),
    { numRuns: 150 },
  );
});
