import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/database/settings';
import { insertPaidSession, insertTable, parseLocalTime } from '../builders';
import { createTestDatabase } from '../database';
import { buildDailyOpeningHours } from '../openingHours';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import { getControl, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

const AFTER_CLOSING = parseLocalTime('2027-01-10 02:30');

beforeEach(() => {
  const table = insertTable(database);
  const startedAt = parseLocalTime('2027-01-08 20:00');
  insertPaidSession(database, { table, startedAt, minutes: 10, paidAt: parseTimeOfDay('10:59') });
  insertPaidSession(database, { table, startedAt, minutes: 20, paidAt: parseTimeOfDay('11:00') });
  insertPaidSession(database, {
    table,
    startedAt,
    minutes: 40,
    paidAt: parseLocalTime('2027-01-10 01:45'),
  });
});

test('without opening hours the takings count from midnight', async () => {
  await renderApp({ database, time: AFTER_CLOSING });

  expect(getControl('Taken today £8.00')).toBeOnTheScreen();
});

describe('open 11:00 to 02:00', () => {
  beforeEach(() => {
    updateSettings(database, { openingHours: buildDailyOpeningHours('11:00', '02:00') });
  });

  test('at 02:30 the takings cover the whole night', async () => {
    await renderApp({ database, time: AFTER_CLOSING });

    expect(getControl('Since Sat 11:00 £12.00')).toBeOnTheScreen();
  });

  test('Settled has a filter for the same payments', async () => {
    await renderApp({ database, time: AFTER_CLOSING });

    await tap(/^Since Sat 11:00/);

    expect(getControl('Since Sat 11:00', 'radio')).toBeChecked();
    expect(screen.getByLabelText(/£12\.00, 2 sessions$/)).toBeOnTheScreen();
  });

  test('the takings restart at the next opening time', async () => {
    const { setTime } = await renderApp({ database, time: AFTER_CLOSING });

    await setTime(parseLocalTime('2027-01-10 11:00'));

    expect(getControl('Since 11:00 £0.00')).toBeOnTheScreen();
  });
});
