import { fireEvent, screen } from '@testing-library/react-native';
import { getSession } from '../../src/database/sessionRows';
import { retireTable } from '../../src/database/tables';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
} from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp, tapElement } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getCard,
  getControl,
  listControlNames,
  openScreen,
  openSessionDetail,
  tap,
} from '../userActions';

let database;
let table;

beforeEach(() => {
  database = createTestDatabase();
  table = insertTable(database);
});

async function stopSession(choice) {
  const session = insertRunningSession(database, { table });
  await renderApp({ database, time: parseTimeOfDay('20:00') });
  await tap('Stop Table 1');
  await tap(choice);
  return session;
}

test('after two starts, Undo frees only the table that the toast names', async () => {
  insertTable(database, { name: 'Table 2' });
  await renderApp({ database });
  await tapElement(getCard('Table 1'));
  await tapElement(getCard('Table 2'));
  expect(screen.getByRole('alert')).toHaveTextContent('Table 2 started');

  await tap('Undo');

  expect(getCard('Table 1')).toHaveAccessibleName(/In Use/);
  expect(getCard('Table 2')).toHaveAccessibleName(/Free$/);
});

test('undoing a start from Session Detail returns to a Free card', async () => {
  await renderApp({ database });
  await tapElement(getCard('Table 1'));
  await openSessionDetail();

  await tap('Undo');

  expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
});

test('a start is not undone once the session has changed', async () => {
  await renderApp({ database });
  await tapElement(getCard('Table 1'));
  await openSessionDetail();
  await tap('Add frame');

  await tap('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Could not undo: the session has changed since.',
  );
  expect(screen.getByRole('status')).toHaveAccessibleName('1 frame');
});

test.each(['Paid now', 'Pay later'])('undoing %s runs from the original start', async (choice) => {
  await stopSession(choice);

  await tap('Undo');

  expect(getCard('Table 1')).toHaveTextContent(/01:00:00/);
  expect(listControlNames(/^(Taken today|Unpaid) /)).toEqual(['Taken today £0.00', 'Unpaid £0.00']);
});

test('undoing a stop keeps the typed player and note', async () => {
  insertRunningSession(database, { table });
  await renderApp({ database, time: parseTimeOfDay('20:00') });
  await tap('Stop Table 1');
  await fillField('Player (optional)', 'Sam');
  await fillField('Note (optional)', 'Two teas');
  await tap('Pay later');

  await tap('Undo');
  await openSessionDetail();

  expect(getControl('Player Sam')).toBeOnTheScreen();
  expect(screen.getByText('Two teas')).toBeOnTheScreen();
});

// Taking or retiring a table on screen replaces the toast, so these write to the database.
test.each([
  [
    'taken',
    () => insertRunningSession(database, { table }),
    'Could not undo: Table 1 is in use again.',
  ],
  ['retired', () => retireTable(database, table.id), 'Could not undo: Table 1 has been retired.'],
])('a stop is not undone after its table was %s', async (_, changeTable, message) => {
  const session = await stopSession('Paid now');
  changeTable();

  await tap('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getSession(database, session.id).status).toBe('paid');
});

test("undoing the table's next start leaves the earlier payment", async () => {
  await stopSession('Paid now');
  await tapElement(getCard('Table 1'));

  await tap('Undo');

  expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
  expect(getControl('Taken today £12.00')).toBeOnTheScreen();
});

test('undoing Settle makes the session owed again', async () => {
  insertOwedSession(database, { table });
  await renderApp({ database });
  await openScreen('Unpaid');
  await tap('Settle');

  await tap('Undo');

  expect(screen.getByLabelText('Total owed £9.20, 1 session')).toBeOnTheScreen();
});

test('undoing Mark unpaid restores the paid time', async () => {
  insertPaidSession(database, { table, paidAt: parseTimeOfDay('18:30') });
  await renderApp({ database });
  await tap(/^Taken today/);
  await tap('Mark unpaid');

  await tap('Undo');

  expect(getControl(/^Table 1, Paid 18:30/)).toBeOnTheScreen();
});

describe('expiry', () => {
  beforeEach(async () => {
    insertTable(database, { name: 'Table 2' });
    insertRunningSession(database, { table });
    insertOwedSession(database, { table, playerName: 'Sam' });
    insertPaidSession(database, { table });
    await renderApp({ database });
  });

  test.each([
    ['a start', /^Table 2,/, async () => undefined],
    ['Paid now', 'Paid now', () => tap('Stop Table 1')],
    ['Pay later', 'Pay later', () => tap('Stop Table 1')],
    ['Settle', 'Settle', () => openScreen('Unpaid')],
    ['Settle all', /^Settle all/, () => openScreen('Unpaid').then(() => tap(/^Sam/, 'radio'))],
    ['Mark unpaid', 'Mark unpaid', () => tap(/^Taken today/)],
  ])('Undo of %s is offered for 5 seconds', async (_, buttonName, revealButton) => {
    await revealButton();
    await fireEvent.press(getControl(buttonName));
    await advanceTimers(0);

    await advanceTimers(4900);
    expect(listControlNames('Undo')).toEqual(['Undo']);
    await advanceTimers(200);

    expect(listControlNames('Undo')).toEqual([]);
  });
});
