import { screen } from '@testing-library/react-native';
import { getSettings, updateSettings } from '../../src/database/settings';
import { insertOwedSession, insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { buildDailyOpeningHours, buildOpeningHours } from '../openingHours';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getCard,
  getControl,
  getField,
  openScreen,
  pickDateTime,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

async function openSettings(options = {}) {
  await renderApp({ database, ...options });
  await openScreen('Settings');
}

test('a currency symbol saves as it is typed', async () => {
  insertTable(database, { hourlyRateMinor: 30_000 });
  await openSettings();

  await fillField('Symbol', 'Rs');
  await openScreen('Tables');

  expect(getCard('Table 1')).toHaveTextContent(/Rs 300\.00\/h/);
});

test.each([
  ['', /^Enter a symbol/],
  ['EURO', 'Use 3 characters or fewer.'],
])('the symbol "%s" is refused', async (symbol, message) => {
  await openSettings();

  await fillField('Symbol', symbol);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getSettings(database).currencySymbol).toBe('£');
});

test('the rounding example follows the choice', async () => {
  await openSettings();

  await tap('Next 5 min', 'radio');

  expect(screen.getByText('45 min 10 s is billed as 50 min.')).toBeOnTheScreen();
});

test('a running session follows a changed rounding', async () => {
  insertRunningSession(database);
  await openSettings({ time: parseTimeOfDay('19:45:10') });

  await tap('Next 15 min', 'radio');
  await openScreen('Tables');

  expect(getControl('Stop Table 1')).toHaveTextContent('£12.00');
});

describe('with Friday set to 18:00–02:00', () => {
  const FRIDAY_ONLY = buildOpeningHours({ 5: { open: '18:00', close: '02:00' } });

  beforeEach(async () => {
    await openSettings();
    await tap('Open on Friday', 'switch');
    await pickDateTime('Friday opens', '2027-01-09 18:00');
    await pickDateTime('Friday closes', '2027-01-09 02:00');
  });

  test('the hours are saved without a button', () => {
    expect(getSettings(database).openingHours).toEqual(FRIDAY_ONLY);
  });

  test('the closing time is marked as the next day', () => {
    expect(screen.getByText('next day')).toBeOnTheScreen();
  });

  test('closing the only open day leaves the hours not set', async () => {
    await tap('Open on Friday', 'switch');

    expect(screen.getAllByText('Not set')).toHaveLength(7);
  });

  test('Same every day copies them to the week', async () => {
    await tap('Same every day');

    expect(getSettings(database).openingHours).toEqual(buildDailyOpeningHours('18:00', '02:00'));
  });

  test('Undo reverts Same every day', async () => {
    await tap('Same every day');
    await tap('Undo');

    expect(getSettings(database).openingHours).toEqual(FRIDAY_ONLY);
  });
});

test('Settings says that removing the app removes the records', async () => {
  await openSettings();

  expect(screen.getByText(/only on this device.*Removing the app removes them/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  beforeEach(async () => {
    const table = insertTable(database);
    insertOwedSession(database, { table });
    insertRunningSession(database, { table });
    updateSettings(database, { currencySymbol: '€' });
    await openSettings();
    await tap('Delete all data');
  });

  test('the dialog names what will go', () => {
    expect(screen.getByText(/^This removes/)).toHaveTextContent(
      'This removes everything: • 1 table and your settings • 2 sessions (1 running) • €9.20 still owed It cannot be undone.',
    );
  });

  test('Delete is disabled until the whole word is typed', async () => {
    await fillField('Type DELETE to confirm', 'DELET');

    expect(getControl('Delete')).toBeDisabled();
  });

  test('deleting resets the settings', async () => {
    await fillField('Type DELETE to confirm', 'DELETE');
    await tap('Delete');
    await openScreen('Settings');

    expect(getField('Symbol')).toHaveDisplayValue('£');
  });
});
