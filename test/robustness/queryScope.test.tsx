import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  START_TIME,
} from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { openScreen, tap } from '../userActions';
import { watchStatements } from '../watchStatements';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test('a write on Session Detail refetches no total, list or report behind it', async () => {
  insertRunningSession(database);
  await renderApp({ database });
  await openScreen('Unpaid');
  await openScreen('Reports');
  await openScreen('Tables');
  await tap(/^Table 1,/);
  const getStatements = watchStatements(database);

  await tap('Add frame');

  expect(getStatements().filter((sql) => /sum\(|ORDER BY/.test(sql))).toEqual([]);
});

test('the Owed tab does not query the settled total', async () => {
  insertOwedSession(database);
  await renderApp({ database });
  await tap(/^Taken today/);
  await tap('Owed', 'tab');
  const getStatements = watchStatements(database);

  await tap('Settle');

  expect(getStatements().filter((sql) => sql.includes(`status = 'paid' AND`))).toEqual([]);
});

test('a screen refetches when it returns to view', async () => {
  insertOwedSession(database);
  await renderApp({ database });
  await openScreen('Unpaid');
  await tap('Settle');

  await openScreen('Tables');

  expect(screen.getByRole('button', { name: 'Taken today £9.20' })).toBeOnTheScreen();
});

describe.each([
  ['Owed', insertOwedSession, /^Unpaid £/],
  ['Settled', insertPaidSession, /^Taken today/],
])('%s with 200 sessions', (_, insertSession, linkName) => {
  let executeSpy;

  beforeEach(async () => {
    const table = insertTable(database);
    for (let index = 0; index < 200; index += 1) {
      insertSession(database, { table, startedAt: START_TIME - (120 + index) * MINUTE_MS });
    }
    await renderApp({ database });
    executeSpy = jest.spyOn(database, 'execute');
    await tap(linkName);
  });

  function countLoadedSessions() {
    const rows = executeSpy.mock.results.flatMap(({ value }) => value);
    return new Set(rows.filter((row) => 'tableName' in row).map(({ id }) => id)).size;
  }

  test('loads one page at first', () => {
    expect(countLoadedSessions()).toBe(50);
  });

  test('loads one more page when scrolled to the end', async () => {
    const [list] = screen.container.queryAll(
      (element) =>
        element.type === 'RCTScrollView' && element.props.onEndReached && !element.props.horizontal,
    );

    await act(() => list.props.onEndReached());
    await advanceTimers(100);

    expect(countLoadedSessions()).toBe(100);
  });
});
