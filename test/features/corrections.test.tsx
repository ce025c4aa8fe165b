import { screen } from '@testing-library/react-native';
import { insertPaidSession, insertRunningSession, insertTable, parseLocalTime } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import { fillField, getControl, openSessionDetail, pickDateTime, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test('an end time of 23:50 picked at 00:20 is on the previous day', async () => {
  insertRunningSession(database, { startedAt: parseTimeOfDay('22:50') });
  await renderApp({ database, time: parseLocalTime('2027-01-10 00:20') });
  await tap('Stop Table 1');
  await tap(/^Time/);

  await pickDateTime('End time', '2027-01-10 23:50');

  expect(screen.getByText('60 min × £12.00/h')).toBeOnTheScreen();
});

test('the end of a paused session cannot be moved into the pause', async () => {
  insertRunningSession(database, { pausedAt: parseTimeOfDay('19:30') });
  await renderApp({ database, time: parseTimeOfDay('20:15') });
  await tap('Stop Table 1');
  await tap(/^Time/);

  await pickDateTime('End time', '2027-01-09 20:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The session was paused before this time/);
});

test('the charge sheet offers to correct the end of a session of 6 hours', async () => {
  insertRunningSession(database, { startedAt: parseTimeOfDay('13:00') });
  await renderApp({ database });

  await tap('Stop Table 1');

  expect(getControl('Correct the end time')).toBeOnTheScreen();
});

test('a start before the end of the previous session on the table is pointed out', async () => {
  const table = insertTable(database);
  insertPaidSession(database, { table, endedAt: parseTimeOfDay('18:58') });
  insertRunningSession(database, { table });
  await renderApp({ database });
  await openSessionDetail();
  await tap(/^Started/);

  await tap('5 min earlier');

  expect(screen.getByText('The previous session on this table ran until 18:58.')).toBeOnTheScreen();
});

test.each([
  ['', 'Undone: Table 1 is in use again'],
  ['1.00', 'Undone: Table 1 is in use again, without your changes to the bill'],
])('undoing a stop with the discount "%s" says "%s"', async (discount, expectedMessage) => {
  insertRunningSession(database);
  await renderApp({ database, time: parseTimeOfDay('20:00') });
  await tap('Stop Table 1');
  await tap('Discount or extra');
  await fillField('Amount', discount);
  await tap('Paid now');

  await tap('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
