import { fireEvent, screen } from '@testing-library/react-native';
import { insertOwedSession, insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { setWindow } from '../robustness/device';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getControl,
  listControlNames,
  openScreen,
  openSessionDetail,
  tap,
} from '../userActions';

let database;
let table;

beforeEach(() => {
  setWindow({});
  database = createTestDatabase();
  table = insertTable(database);
  insertOwedSession(database, { table, playerName: 'Sam', startedAt: parseTimeOfDay('12:00') });
});

describe('naming the player of a running session', () => {
  beforeEach(async () => {
    insertRunningSession(database, { table });
    await renderApp({ database });
    await openSessionDetail();
    await tap('Player Add a name');
  });

  test('a suggestion for the typed prefix can be saved', async () => {
    await fillField('Player', 's');
    await tap('Sam');
    await tap('Save');

    expect(getControl('Player Sam')).toBeOnTheScreen();
  });

  test('a name is not suggested for text from its middle', async () => {
    await fillField('Player', 'am');

    expect(listControlNames('Sam')).toEqual([]);
  });

  test('the field mentions what the player already owes', async () => {
    await fillField('Player', 'Sam');

    expect(screen.getByText('Sam already owes £9.20.')).toBeOnTheScreen();
  });

  test('a name of 31 characters is refused', async () => {
    await fillField('Player', 'a'.repeat(31));
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
  });
});

test('"Sam" owing 9.20 and "sam " owing 24.00 have one balance of 33.20', async () => {
  insertRunningSession(database, { table });
  await renderApp({ database, time: parseTimeOfDay('21:00') });

  await tap('Stop Table 1');
  await fillField('Player (optional)', 'sam ');
  await tap('Pay later');
  await openScreen('Unpaid');

  expect(listControlNames(/£/, 'radio')).toEqual([expect.stringMatching(/^sam £33\.20$/i)]);
});

test('scrolling the balances to their end loads the next page', async () => {
  for (let index = 0; index < 55; index += 1) {
    insertOwedSession(database, { table, playerName: `Player ${index}` });
  }
  await renderApp({ database });
  await openScreen('Unpaid');

  await fireEvent.scroll(screen.getByLabelText('Player'), {
    nativeEvent: {
      contentOffset: { x: 5610 },
      contentSize: { width: 6000 },
      layoutMeasurement: { width: 390 },
    },
  });
  await advanceTimers(0);

  expect(listControlNames(/£/, 'radio')).toHaveLength(56);
});

describe('with Sam owing 33.20 and Alex 12.00', () => {
  beforeEach(async () => {
    insertOwedSession(database, { table, playerName: 'Sam', minutes: 120 });
    insertOwedSession(database, {
      table,
      playerName: 'Alex',
      minutes: 60,
      startedAt: parseTimeOfDay('14:00'),
    });
    await renderApp({ database });
    await openScreen('Unpaid');
  });

  test('balances are listed largest first', () => {
    expect(listControlNames(/£/, 'radio')).toEqual(['Sam £33.20', 'Alex £12.00']);
  });

  test("selecting a player lists only that player's sessions", async () => {
    await tap(/^Alex/, 'radio');

    expect(listControlNames(/Table 1,/)).toEqual([expect.stringMatching(/^Alex,/)]);
  });

  test("Settle all leaves only the other players' sessions", async () => {
    await tap(/^Sam/, 'radio');
    await tap('Settle all for Sam · £33.20');

    expect(screen.getByLabelText('Total owed £12.00, 1 session')).toBeOnTheScreen();
    expect(listControlNames(/Table 1,/)).toEqual([expect.stringMatching(/^Alex,/)]);
  });

  test('settling one session lowers the amount of Settle all', async () => {
    await tap(/^Sam/, 'radio');
    await tap('Settle');

    expect(getControl('Settle all for Sam · £24.00')).toBeOnTheScreen();
  });

  test('Undo reverts Settle all', async () => {
    await tap(/^Sam/, 'radio');
    await tap(/^Settle all/);

    await tap('Undo');

    expect(screen.getByLabelText('Total owed £45.20, 3 sessions')).toBeOnTheScreen();
  });
});
