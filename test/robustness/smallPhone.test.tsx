import { screen } from '@testing-library/react-native';
import { insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { fillField, getControl, listControlNames, openScreen, tap } from '../userActions';
import { setWindow } from './device';

const LONG_NAME = 'The Championship Match Table 1';

beforeEach(async () => {
  const database = createTestDatabase();
  insertRunningSession(database, { table: insertTable(database, { name: LONG_NAME }) });
  setWindow({ width: 320, height: 568 });
  await renderApp({ database });
});

test('a long table name is the whole heading of the charge sheet', async () => {
  await tap(`Stop ${LONG_NAME}`);

  expect(screen.getByRole('heading', { name: LONG_NAME })).toBeOnTheScreen();
});

test('a tile with a short label keeps its full accessible name', async () => {
  await tap(new RegExp(`^${LONG_NAME},`));

  expect(getControl('Cancel session')).toHaveTextContent('Cancel');
});

test('the rounding options have short labels', async () => {
  await openScreen('Settings');

  expect(listControlNames(/ min$/, 'radio')).toEqual(['1 min', '5 min', '15 min']);
});

test.each([
  [20, ['20/30']],
  [21, []],
  [31, ['31/30']],
])('an unfocused name of %i characters has the counters %j', async (length, expected) => {
  await tap('Add table');

  await fillField('Name', 'a'.repeat(length));

  expect(screen.queryAllByText(/\/30$/).map(({ props }) => props.children)).toEqual(expected);
});
