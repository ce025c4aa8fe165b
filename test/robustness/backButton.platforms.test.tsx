import { screen } from '@testing-library/react-native';
import { insertOwedSession, insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { fillField, getField, openScreen, tap } from '../userActions';
import { getModals, installBackButton } from './device';
import { CARD, createTapSequence } from './writeControls/steps';

let pressBack;

beforeEach(async () => {
  const database = createTestDatabase();
  insertRunningSession(database);
  insertOwedSession(database, { table: insertTable(database, { name: 'Table 2' }) });
  pressBack = installBackButton();
  await renderApp({ database });
});

function getScreenTitle() {
  return screen.getAllByRole('heading')[0];
}

test.each([
  ['Session Detail', 'Tables', [CARD]],
  ['New table', 'Tables', ['Add table']],
  ['Edit table', 'Edit tables', ['Edit tables', CARD]],
  ['Edit table', 'Table 1', [CARD, 'Edit table']],
  ['Unpaid', 'Tables', [/^Unpaid £/]],
  ['Session Detail', 'Unpaid', [/^Unpaid £/, /^Table 2, Today/]],
  ['Edit session', 'Table 2', [/^Unpaid £/, /^Table 2, Today/, 'Edit']],
])('back returns from %s to %s', async (_, expectedTitle, path) => {
  await createTapSequence(...path)();

  await pressBack();

  expect(getScreenTitle()).toHaveTextContent(expectedTitle);
});

test.each([
  ['the charge sheet', 'Stop'],
  ['the start sheet', /^Started/],
  ['the player sheet', /^Player/],
  ['the move sheet', 'Move table'],
  ['the cancel dialog', 'Cancel session'],
])('back closes %s and stays on Session Detail', async (_, buttonName) => {
  await tap(CARD);
  await tap(buttonName);

  await pressBack();

  expect(getModals()).toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('back returns to the previous drawer entry', async () => {
  await openScreen('Reports');
  await openScreen('Settings');

  await pressBack();

  expect(getScreenTitle()).toHaveTextContent('Reports');
});

test('back closes the drawer and stays on the screen', async () => {
  await openScreen('Reports');
  await tap('Open menu');

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
});

test('back on Tables leaves the app', async () => {
  expect(await pressBack()).toBe(false);
});

describe.each([
  ['a sheet', 'Stop Table 1', 'Note (optional)'],
  ['a screen', 'Add table', 'Name'],
])('on %s with unsaved input', (_, buttonName, label) => {
  beforeEach(async () => {
    await tap(buttonName);
    await fillField(label, 'Sam');
  });

  test('back asks before it discards', async () => {
    await pressBack();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('a second back closes only the question', async () => {
    await pressBack();
    await pressBack();

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(getField(label)).toHaveDisplayValue('Sam');
  });
});
