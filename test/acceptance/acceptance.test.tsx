import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  START_TIME,
} from '../builders';
import { createTestDatabase } from '../database';
import { renderApp, tapElement } from '../renderApp';
import { fillField, getCard, openScreen, tap } from '../userActions';

const NO_TABLES_TEXT = 'No tables yet — add your first table';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test('1. First run', async () => {
  await renderApp({ database });

  expect(screen.getByText(NO_TABLES_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/sign|log ?in|account/i)).toBeNull();
});

test('2. Add a table', async () => {
  await renderApp({ database });

  await tap('Add table');
  await fillField('Name', 'Table 1');
  await tap('Snooker', 'radio');
  await fillField('Hourly rate', '12.00');
  await tap('Save');

  expect(getCard('Table 1')).toHaveTextContent(/Snooker£12\.00\/hFree/);
});

test('3. Start a session', async () => {
  insertTable(database);
  const { advanceTime } = await renderApp({ database });

  await tapElement(getCard('Table 1'));
  await advanceTime(65 * SECOND_MS);

  expect(getCard('Table 1')).toHaveAccessibleName(/In Use/);
  expect(getCard('Table 1')).toHaveTextContent(/00:01:05/);
});

test('4. Timer survives closing', async () => {
  insertTable(database);
  const { advanceTime, closeApp } = await renderApp({ database });
  await tapElement(getCard('Table 1'));
  await advanceTime(10 * SECOND_MS);

  await closeApp();
  await renderApp({ database, time: START_TIME + 10 * SECOND_MS + 2 * MINUTE_MS });

  expect(getCard('Table 1')).toHaveTextContent(/00:02:10/);
});

test('5. Frame limits', async () => {
  insertRunningSession(database);
  await renderApp({ database });
  await tapElement(getCard('Table 1'));

  await tap('Remove frame');
  expect(screen.getByRole('status')).toHaveAccessibleName('0 frames');
  await tap('Add frame');
  await tap('Add frame');
  await tap('Add frame');

  expect(screen.getByRole('status')).toHaveAccessibleName('3 frames');
});

test('6. Charge calculation', async () => {
  insertRunningSession(database);
  await renderApp({ database, time: START_TIME + 45 * MINUTE_MS + 10 * SECOND_MS });

  await tapElement(getCard('Table 1'));
  await tap('Stop');
  expect(screen.getByText('46 min × £12.00/h')).toBeOnTheScreen();
  await tap('Pay later');
  await openScreen('Unpaid');

  expect(screen.getByLabelText('Table 1, Today 19:00 · 46 min, £9.20')).toBeOnTheScreen();
});

test('7. Settle an owed session', async () => {
  insertOwedSession(database);
  await renderApp({ database });
  await openScreen('Unpaid');

  await tap('Settle');
  expect(screen.getByLabelText(/^Total owed/)).toHaveTextContent(/£0\.00/);
  await tap('Settled', 'tab');

  expect(screen.getByLabelText('Table 1, Paid 19:00 · 46 min, £9.20')).toBeOnTheScreen();
});

test('8. Rate snapshot', async () => {
  insertRunningSession(database);
  const { advanceTime } = await renderApp({ database });

  await tapElement(getCard('Table 1'));
  await tap('Edit table');
  await fillField('Hourly rate', '15.00');
  await tap('Save');
  await advanceTime(60 * MINUTE_MS);
  await tap('Stop Table 1');
  await tap('Paid now');

  expect(screen.getByText('Table 1: £12.00 paid')).toBeOnTheScreen();
  expect(getCard('Table 1')).toHaveTextContent(/£15\.00\/h/);
});

test('9. Reports split', async () => {
  const poolTable = insertTable(database, { name: 'Pool 1', type: 'pool', hourlyRateMinor: 800 });
  insertPaidSession(database, { minutes: 60 });
  insertPaidSession(database, { minutes: 30, table: poolTable });
  await renderApp({ database });

  await openScreen('Reports');
  await tap('Today', 'tab');

  expect(screen.getByLabelText('Revenue £16.00, Sat 9 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Revenue:/)).toHaveTextContent(/Snooker 75%/);
  expect(screen.getByLabelText(/^Average session/)).toHaveTextContent(/45 min/);
});

test('10. Retire blocked while running', async () => {
  insertRunningSession(database);
  await renderApp({ database });

  await tap('Edit tables');
  await tap(/^Table 1,/);
  await tap('Retire table');

  expect(screen.getByRole('alert')).toHaveTextContent('Stop the running session first.');
});

// Check 11, No network, is in e2e/offline.spec.ts.

test('12. Delete all data', async () => {
  insertOwedSession(database);
  await renderApp({ database });

  await openScreen('Settings');
  await tap('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await tap('Delete');

  expect(screen.getByText(NO_TABLES_TEXT)).toBeOnTheScreen();
});
