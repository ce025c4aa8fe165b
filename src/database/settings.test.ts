import { insertRunningSession, insertTable } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import { buildOpeningHours } from '../../test/openingHours';
import { getSettings, updateSettings } from './settings';
import { getTable } from './tables';

test('a new club has pounds, exact minutes and no opening hours', () => {
  expect(getSettings(createTestDatabase())).toEqual({
    currencySymbol: '£',
    currencyDecimalPlaces: 2,
    roundingMinutes: 1,
    openingHours: { 0: null, 1: null, 2: null, 3: null, 4: null, 5: null, 6: null },
  });
});

test('updateSettings stores every field', () => {
  const database = createTestDatabase();
  const settings = {
    currencySymbol: 'Rp',
    currencyDecimalPlaces: 0,
    roundingMinutes: 15,
    openingHours: buildOpeningHours({ 5: { open: '18:00', close: '02:00' } }),
  };

  updateSettings(database, settings);

  expect(getSettings(database)).toEqual(settings);
});

test('updateSettings keeps the fields that it is not given', () => {
  const database = createTestDatabase();
  updateSettings(database, { currencySymbol: '€' });

  updateSettings(database, { roundingMinutes: 5 });

  expect(getSettings(database)).toMatchObject({ currencySymbol: '€', roundingMinutes: 5 });
});

test.each([
  [2, 0, 30_000, 300],
  [0, 2, 9999, 999_900],
])('from %i to %i decimal places, a rate of %i becomes %i', (from, to, rateMinor, expected) => {
  const database = createTestDatabase();
  updateSettings(database, { currencyDecimalPlaces: from });
  const { id } = insertTable(database, { hourlyRateMinor: rateMinor });

  updateSettings(database, { currencyDecimalPlaces: to });

  expect(getTable(database, id).hourlyRateMinor).toBe(expected);
});

test.each([
  [2, 0, 1250, 'RATE_NOT_WHOLE'],
  [0, 2, 10_000, 'RATE_TOO_HIGH'],
])('from %i to %i decimal places, a rate of %i is refused as %s', (from, to, rateMinor, code) => {
  const database = createTestDatabase();
  updateSettings(database, { currencyDecimalPlaces: from });
  insertTable(database, { name: 'Table 2', hourlyRateMinor: rateMinor });

  expect(() => updateSettings(database, { currencyDecimalPlaces: to })).toThrow(
    expect.objectContaining({ code, tableName: 'Table 2' }),
  );
});

test('a refused change of decimal places converts no rate', () => {
  const database = createTestDatabase();
  const { id } = insertTable(database, { name: 'Table 1', hourlyRateMinor: 1200 });
  insertTable(database, { name: 'Table 2', hourlyRateMinor: 1250 });

  expect(() => updateSettings(database, { currencyDecimalPlaces: 0 })).toThrow();

  expect(getTable(database, id).hourlyRateMinor).toBe(1200);
});

test('the decimal places cannot change while a session exists', () => {
  const database = createTestDatabase();
  insertRunningSession(database);

  expect(() => updateSettings(database, { currencyDecimalPlaces: 0 })).toThrow(
    matchErrorCode('DECIMAL_PLACES_LOCKED'),
  );
});

test('the other settings can change while a session exists', () => {
  const database = createTestDatabase();
  insertRunningSession(database);

  updateSettings(database, { currencySymbol: '€', currencyDecimalPlaces: 2 });

  expect(getSettings(database).currencySymbol).toBe('€');
});
