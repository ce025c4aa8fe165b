import { openDatabase } from '../../src/platform/openDatabase';
import { fakeNativeSqlite, listFakeFilePaths, resetFakeDevice } from './fakeNitroModules';

jest.mock('react-native-nitro-modules', () => require('./fakeNitroModules'));

function openDatabaseWithOneRow() {
  const database = openDatabase();
  database.execute('CREATE TABLE items (name TEXT)');
  database.execute('INSERT INTO items VALUES (?)', ['committed']);
  return database;
}

function importAfterReload() {
  let reloadedModule;
  jest.isolateModules(() => {
    reloadedModule = require('../../src/platform/openDatabase');
  });
  return reloadedModule;
}

beforeEach(() => {
  resetFakeDevice();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('the file is in the directory that AppDelegate excludes from backup', () => {
  openDatabase();

  expect(listFakeFilePaths()).toEqual(['database/club.sqlite']);
});

test('opening again keeps committed rows', () => {
  openDatabaseWithOneRow();

  expect(openDatabase().execute('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('opening after a JavaScript reload keeps committed rows', () => {
  openDatabaseWithOneRow();

  const database = importAfterReload().openDatabase();

  expect(database.execute('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('opening again rolls back a transaction that was left open', () => {
  const database = openDatabaseWithOneRow();
  database.execute('BEGIN IMMEDIATE');
  database.execute('INSERT INTO items VALUES (?)', ['uncommitted']);

  expect(openDatabase().execute('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('a failure to open reaches the caller', () => {
  jest.spyOn(fakeNativeSqlite, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  expect(openDatabase).toThrow('unable to open database file');
});
