import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { insertOwedSession, insertRunningSession, insertTable, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { getCard, getControl, openScreen, tap } from '../userActions';
import { watchStatements } from '../watchStatements';
import { tapQuickly } from './device';
import { selectFirstColumn } from './statements';
import { WRITE_CONTROLS } from './writeControls/all';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

function getStatuses() {
  return selectFirstColumn(database, 'SELECT status FROM sessions ORDER BY startedAt DESC');
}

test.each(WRITE_CONTROLS)(
  'a double tap on $title writes once',
  async ({ insertRows, open, name, role, sql, expected }) => {
    insertRows(database);
    await renderApp({ database });
    await open();
    const control = getControl(name, role);
    const getStatements = watchStatements(database);

    await fireEvent.press(control);
    await fireEvent.press(control);
    await advanceTimers(500);

    expect(getStatements().filter((text) => text === 'BEGIN IMMEDIATE')).toHaveLength(1);
    expect(selectFirstColumn(database, sql)).toEqual(expected);
  },
);

describe('the second tap of a double tap', () => {
  test('does not open the session that the first tap started', async () => {
    insertTable(database);
    await renderApp({ database });

    await tapQuickly(getCard('Table 1'));
    await tapQuickly(getCard('Table 1'));

    expect(screen.getByRole('heading', { name: 'Tables' })).toBeOnTheScreen();
  });

  test('does not settle the row that replaces the settled one', async () => {
    const table = insertTable(database);
    insertOwedSession(database, { table });
    insertOwedSession(database, { table, startedAt: START_TIME - 240 * MINUTE_MS });
    await renderApp({ database });
    await openScreen('Unpaid');

    await tapQuickly(screen.getAllByRole('button', { name: 'Settle' })[0]);
    await tapQuickly(screen.getByRole('button', { name: 'Settle' }));

    expect(getStatuses()).toEqual(['paid', 'owed']);
  });

  test('is ignored when the first write delays its delivery by 600 ms', async () => {
    const table = insertTable(database);
    insertOwedSession(database, { table });
    insertOwedSession(database, { table, startedAt: START_TIME - 240 * MINUTE_MS });
    await renderApp({ database });
    await openScreen('Unpaid');

    await tapQuickly(screen.getAllByRole('button', { name: 'Settle' })[0]);
    const queuedEvent = { nativeEvent: { pageX: 200, pageY: 400, timestamp: Date.now() } };
    await advanceTimers(600);
    await fireEvent.press(screen.getByRole('button', { name: 'Settle' }), queuedEvent);
    await advanceTimers(0);

    expect(getStatuses()).toEqual(['paid', 'owed']);
  });

  test.each([
    ['Paid now', 'Stop', [/^Table 1,/], 'running'],
    ['Paid now', 'Stop Table 1', [], 'running'],
    ['Cancel it', 'Cancel session', [/^Table 1,/], 'running'],
    [/^Table 1,/, 'Paid now', ['Stop Table 1'], 'paid'],
    ['Undo', 'Pay later', ['Stop Table 1'], 'owed'],
  ])(
    'does not press %s when it replaces %s',
    async (secondName, firstName, path, expectedStatus) => {
      insertRunningSession(database);
      await renderApp({ database });
      for (const name of path) {
        await tap(name);
      }

      await tapQuickly(getControl(firstName));
      await tapQuickly(getControl(secondName));

      expect(getStatuses()).toEqual([expectedStatus]);
    },
  );

  test('does not start the card behind a dismissed sheet', async () => {
    insertRunningSession(database);
    insertTable(database, { name: 'Table 2' });
    await renderApp({ database });
    await tap('Stop Table 1');

    await tapQuickly(getControl('Close'));
    await advanceTimers(100);
    await tapQuickly(getCard('Table 2'));

    expect(getStatuses()).toEqual(['running']);
  });

  test('does not press Mark unpaid when it replaces Settle', async () => {
    insertOwedSession(database);
    await renderApp({ database });
    await openScreen('Unpaid');
    await tap(/^Table 1, Today/);

    await tapQuickly(getControl('Settle £9.20'));
    await tapQuickly(getControl('Mark unpaid'));

    expect(getStatuses()).toEqual(['paid']);
  });

  test('does not count a frame on the screen that the first tap opened', async () => {
    insertRunningSession(database);
    await renderApp({ database });

    await tapQuickly(getCard('Table 1'));
    await tapQuickly(getControl('Add frame'));

    expect(screen.getByRole('status')).toHaveAccessibleName('0 frames');
  });
});

test.each([
  ['Add frame', '8 frames'],
  ['Remove frame', '2 frames'],
])('%s counts each of three taps that precede a render', async (name, expectedLabel) => {
  insertRunningSession(database, { frames: 5 });
  await renderApp({ database });
  await tap(/^Table 1,/);
  const button = getControl(name);

  await fireEvent.press(button);
  await fireEvent.press(button);
  await fireEvent.press(button);
  await advanceTimers(100);

  expect(screen.getByRole('status')).toHaveAccessibleName(expectedLabel);
});

test('quick taps on two cards start both tables', async () => {
  insertTable(database);
  insertTable(database, { name: 'Table 2' });
  await renderApp({ database });

  await tapQuickly(getCard('Table 1'), { pageX: 100, pageY: 250 });
  await tapQuickly(getCard('Table 2'), { pageX: 290, pageY: 250 });

  expect(getStatuses()).toEqual(['running', 'running']);
});
