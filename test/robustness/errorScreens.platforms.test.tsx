import { screen } from '@testing-library/react-native';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { insertRunningSession, insertTable } from '../builders';
import { createTestDatabase, openConnection } from '../database';
import { createClubFile, createConflictingFile, PAGE_BYTE_COUNT } from '../databaseFiles';
import { renderApp } from '../renderApp';
import { getCard, openScreen, tap } from '../userActions';
import { watchStatements } from '../watchStatements';
import { failStatements } from './statements';

const STORAGE_ERROR = 'Could not open your records';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

function createCorruptFile() {
  return createClubFile().fill(0xff, PAGE_BYTE_COUNT, 2 * PAGE_BYTE_COUNT);
}

function openFile(bytes) {
  return createSqlJsDatabase(openConnection(bytes));
}

describe.each([
  ['corrupt rows', createCorruptFile],
  ['a newer schema version', () => createClubFile(99)],
  ['a migration that fails', createConflictingFile],
])('a file with %s', (_, createFile) => {
  test('shows the error screen instead of an empty club', async () => {
    await renderApp({ database: openFile(createFile()) });

    expect(screen.getByRole('heading')).toHaveTextContent(STORAGE_ERROR);
  });

  test('keeps its bytes through Try again', async () => {
    const connection = openConnection(createFile());
    const originalBytes = Buffer.from(connection.export());
    await renderApp({ database: createSqlJsDatabase(connection) });

    await tap('Try again');

    expect(originalBytes.equals(connection.export())).toBe(true);
  });
});

test('a file that is not a database shows the error screen and gets no write', async () => {
  const database = openFile(Buffer.from('Not a database. '.repeat(100)));
  const getStatements = watchStatements(database);

  await renderApp({ database });

  expect(screen.getByRole('heading')).toHaveTextContent(STORAGE_ERROR);
  expect(getStatements().filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});

test('a newer schema version asks for an update', async () => {
  await renderApp({ database: openFile(createClubFile(99)) });

  expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
});

test('Try again opens the file anew', async () => {
  const openDatabase = jest.fn(() => openFile(createCorruptFile()));
  await renderApp({ openDatabase });

  openDatabase.mockReturnValue(openFile(createClubFile()));
  await tap('Try again');

  expect(getCard('Table 1')).toBeOnTheScreen();
});

test('Try again completes a migration that failed', async () => {
  const database = openFile();
  const endFailures = failStatements(database, /^COMMIT$/);
  await renderApp({ database });

  endFailures();
  await tap('Try again');

  expect(screen.getByText(/^No tables yet/)).toBeOnTheScreen();
});

test.each(['Unpaid', 'Reports', 'Settings'])(
  'a failed read on %s shows the error screen',
  async (name) => {
    const { database } = await renderApp();
    failStatements(database, /SELECT/);

    await openScreen(name);

    expect(screen.getByRole('heading')).toHaveTextContent(STORAGE_ERROR);
  },
);

test('a failed refetch after a write shows the error screen', async () => {
  const database = createTestDatabase();
  insertTable(database);
  await renderApp({ database });
  failStatements(database, /AS totalMinor/);

  await tap(/^Table 1,/);

  expect(screen.getByRole('heading')).toHaveTextContent(STORAGE_ERROR);
});

test('Try again after a failed read shows the running session', async () => {
  const database = createTestDatabase();
  insertRunningSession(database);
  const endFailures = failStatements(database, /FROM sessions/);
  await renderApp({ database });

  endFailures();
  await tap('Try again');

  expect(getCard('Table 1')).toHaveAccessibleName(/In Use/);
});

describe('an unexpected error', () => {
  function throwError() {
    throw new Error('Locale unavailable (injected)');
  }

  test('shows its own screen', async () => {
    await renderApp({ getLocaleFormats: throwError });

    expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  });

  test('ends with Try again, which returns to Tables', async () => {
    await renderApp({ DateTimePicker: throwError });
    await openScreen('Reports');
    await tap('Custom', 'tab');
    await tap(/^First day/);

    await tap('Try again');

    expect(screen.getByRole('heading', { name: 'Tables' })).toBeOnTheScreen();
  });
});
