import { screen } from '@testing-library/react-native';
import { insertOwedSession, insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { fillField, getField, openScreen, pickDateTime, tap } from '../userActions';
import { failStatements, selectFirstColumn } from './statements';
import { WRITE_CONTROLS } from './writeControls/all';
import { CARD, createTapSequence } from './writeControls/steps';

const SAVE_ERROR = 'Could not save — try again';

const FRAME_CONTROL = {
  title: 'Add frame',
  insertRows: insertRunningSession,
  open: createTapSequence(CARD),
  name: 'Add frame',
  role: 'button',
  sql: 'SELECT frames FROM sessions',
  expected: [1],
};

let database;

beforeEach(() => {
  database = createTestDatabase();
});

function failCommits() {
  return failStatements(database, /^COMMIT$/);
}

test.each([...WRITE_CONTROLS, FRAME_CONTROL])(
  '$title reports a failed write and works on retry',
  async ({ insertRows, open, name, role, sql, expected }) => {
    insertRows(database);
    await renderApp({ database });
    await open();
    const endFailures = failCommits();

    await tap(name, role);
    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
    endFailures();
    await tap(name, role);

    expect(selectFirstColumn(database, sql)).toEqual(expected);
  },
);

test.each([
  ['New table', insertTable, ['Add table'], 'Name', 'Save'],
  ['Edit table', insertTable, ['Edit tables', CARD], 'Name', 'Save'],
  ['the player sheet', insertRunningSession, [CARD, /^Player/], 'Player', 'Save'],
  ['the charge sheet', insertRunningSession, ['Stop Table 1'], 'Note (optional)', 'Paid now'],
  ['Edit session', insertOwedSession, [/^Unpaid £/, /^Table 1, Today/, 'Edit'], 'Note', 'Save'],
])('%s keeps its input after a failed write', async (_, insertRows, path, label, buttonName) => {
  insertRows(database);
  await renderApp({ database });
  await createTapSequence(...path)();
  await fillField(label, 'Sam');
  failCommits();

  await tap(buttonName);

  expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
  expect(getField(label)).toHaveDisplayValue('Sam');
});

test('a successful retry of Pause removes the error', async () => {
  insertRunningSession(database);
  await renderApp({ database });
  await tap(CARD);
  const endFailures = failCommits();
  await tap('Pause');

  endFailures();
  await tap('Pause');

  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

describe('Settings', () => {
  beforeEach(async () => {
    await renderApp({ database });
    await openScreen('Settings');
  });

  test('keeps a currency symbol that it could not save', async () => {
    failCommits();

    await fillField('Symbol', 'Rs');

    expect(screen.getByRole('alert', { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(getField('Symbol')).toHaveDisplayValue('Rs');
  });

  test('a retry saves the currency symbol', async () => {
    const endFailures = failCommits();
    await fillField('Symbol', 'Rs');

    endFailures();
    await tap('Save the symbol');

    expect(selectFirstColumn(database, 'SELECT currencySymbol FROM settings')).toEqual(['Rs']);
  });

  test('a retry saves the rounding that it names', async () => {
    const endFailures = failCommits();
    await tap('Next 5 min', 'radio');

    endFailures();
    await tap('Set rounding to 5 min');

    expect(selectFirstColumn(database, 'SELECT roundingMinutes FROM settings')).toEqual([5]);
  });

  test('a retry saves the picked opening time', async () => {
    await tap('Open on Monday', 'switch');
    const endFailures = failCommits();
    await pickDateTime('Monday opens', '2027-01-09 10:30');

    endFailures();
    await tap('Save the hours you chose');

    expect(screen.getByRole('button', { name: 'Monday opens 10:30' })).toBeOnTheScreen();
  });
});
