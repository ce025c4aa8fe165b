import { screen } from '@testing-library/react-native';
import { insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  getCard,
  getControl,
  getDetailRow,
  listControlNames,
  openScreen,
  openSessionDetail,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

async function openMoveSheet() {
  await renderApp({ database, time: parseTimeOfDay('20:00') });
  await openSessionDetail();
  await tap('Move table');
}

test('a move frees the source and puts the target in use', async () => {
  insertRunningSession(database);
  insertTable(database, { name: 'Table 2' });
  await openMoveSheet();

  await tap(/^Table 2,/);
  await tap('Back');

  expect(listControlNames(/^Table \d,/)).toEqual([
    'Table 1, Snooker, £12.00/h, Free',
    'Table 2, Snooker, £12.00/h, In Use, 1 hour, 0 frames, £12.00',
  ]);
});

test('the clock, frames and player move with the session', async () => {
  insertRunningSession(database, { frames: 3, playerName: 'Sam' });
  insertTable(database, { name: 'Table 2' });
  await openMoveSheet();

  await tap(/^Table 2,/);

  expect(screen.getByRole('heading', { name: 'Table 2' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
  expect(screen.getByRole('status')).toHaveAccessibleName('3 frames');
  expect(getControl('Player Sam')).toBeOnTheScreen();
});

test('a moved game is billed as one session of the target', async () => {
  insertRunningSession(database);
  insertTable(database, { name: 'Table 2' });
  await openMoveSheet();

  await tap(/^Table 2,/);
  await tap('Stop');
  await tap('Pay later');
  await openScreen('Unpaid');

  expect(listControlNames(/^Table \d,/)).toEqual(['Table 2, Today 19:00 · 1\u00a0h, £12.00']);
});

test('a paused session stays paused after a move', async () => {
  insertRunningSession(database, { pausedAt: parseTimeOfDay('19:30') });
  insertTable(database, { name: 'Table 2' });
  await openMoveSheet();

  await tap(/^Table 2,/);
  await tap('Back');

  expect(getCard('Table 2')).toHaveAccessibleName(/Paused, 30 minutes/);
});

test.each([
  ['Keep £12.00/h', 'Charge so far£12.00'],
  ['Use £15.00/h', 'Charge so far£15.00'],
])('%s applies to the whole session', async (choice, expectedText) => {
  insertRunningSession(database);
  insertTable(database, { name: 'Table 2', hourlyRateMinor: 1500 });
  await openMoveSheet();

  await tap(/^Table 2,/);
  await tap(choice);

  expect(getDetailRow('Charge so far')).toHaveTextContent(expectedText);
});

test('only Free, active tables of the same type are offered', async () => {
  insertRunningSession(database);
  insertRunningSession(database, { table: insertTable(database, { name: 'Table 2' }) });
  insertTable(database, { name: 'Table 3', type: 'pool' });
  insertTable(database, { name: 'Table 4', retired: true });
  insertTable(database, { name: 'Table 5' });

  await openMoveSheet();

  expect(listControlNames(/^Table \d,/)).toEqual(['Table 5, Snooker, £12.00/h']);
});

test('the sheet says when no table is free', async () => {
  insertRunningSession(database);

  await openMoveSheet();

  expect(screen.getByText('No snooker table is free.')).toBeOnTheScreen();
});
