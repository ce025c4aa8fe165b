import { insertRunningSession, insertTable, START_TIME } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { matchErrorCode } from '../../test/errorCode';
import {
  createTable,
  findNewestTable,
  getTable,
  listTables,
  reorderTable,
  restoreTable,
  retireTable,
  updateTable,
} from './tables';

const FIELDS = { name: 'Table 1', type: 'snooker', hourlyRateMinor: 1200 };

function insertNamedTables(database, names) {
  return names.map((name) => insertTable(database, { name }));
}

function listActiveNames(database) {
  return listTables(database)
    .filter((table) => !table.retired)
    .map((table) => table.name);
}

test('createTable stores an active table', () => {
  const database = createTestDatabase();

  createTable(database, 'table-1', FIELDS, START_TIME);

  expect(listTables(database)).toEqual([
    {
      id: 'table-1',
      ...FIELDS,
      sortOrder: 1,
      retired: false,
      createdAt: '2027-01-09T19:00:00.000Z',
    },
  ]);
});

test('listTables gives active tables in creation order, then retired ones', () => {
  const database = createTestDatabase();
  insertTable(database, { name: 'A', retired: true });
  insertNamedTables(database, ['C', 'B']);

  expect(listTables(database).map((table) => table.name)).toEqual(['C', 'B', 'A']);
});

test.each([
  ['table 1', 'Table 1'],
  ['SÜD', 'Süd'],
  ['Ba\u0300n 1', 'B\u00e0n 1'],
])('createTable refuses %j beside %j and names the other table', (name, existingName) => {
  const database = createTestDatabase();
  insertTable(database, { name: existingName });

  expect(() => insertTable(database, { name })).toThrow(
    expect.objectContaining({ code: 'TABLE_NAME_TAKEN', tableName: existingName }),
  );
});

test("a retired table's name can be used again", () => {
  const database = createTestDatabase();
  insertTable(database, { name: 'Table 1', retired: true });

  insertTable(database, { name: 'Table 1' });

  expect(listActiveNames(database)).toEqual(['Table 1']);
});

test('a name with SQL syntax is stored as typed', () => {
  const table = insertTable(createTestDatabase(), { name: `Joe's "No. 1"; -- ?` });

  expect(table.name).toBe(`Joe's "No. 1"; -- ?`);
});

test('updateTable changes the type, the rate and the case of its own name', () => {
  const database = createTestDatabase();
  const { id } = insertTable(database);
  const fields = { name: 'TABLE 1', type: 'pool', hourlyRateMinor: 800 };

  updateTable(database, id, fields);

  expect(getTable(database, id)).toMatchObject(fields);
});

test("updateTable refuses another active table's name", () => {
  const database = createTestDatabase();
  const [, { id }] = insertNamedTables(database, ['Table 1', 'Table 2']);

  expect(() => updateTable(database, id, FIELDS)).toThrow(matchErrorCode('TABLE_NAME_TAKEN'));
});

test('retireTable refuses a table with a running session', () => {
  const database = createTestDatabase();
  const { tableId } = insertRunningSession(database);

  expect(() => retireTable(database, tableId)).toThrow(matchErrorCode('TABLE_IN_USE'));
});

test('restoreTable puts the table last', () => {
  const database = createTestDatabase();
  const table = insertTable(database, { name: 'A', retired: true });
  insertTable(database, { name: 'B' });

  restoreTable(database, table.id, table);

  expect(listActiveNames(database)).toEqual(['B', 'A']);
});

test('restoreTable refuses a name that an active table has taken', () => {
  const database = createTestDatabase();
  const { id } = insertTable(database, { retired: true });
  insertTable(database);

  expect(() => restoreTable(database, id, FIELDS)).toThrow(matchErrorCode('TABLE_NAME_TAKEN'));
});

test('restoreTable resolves a name clash with a new name', () => {
  const database = createTestDatabase();
  const { id } = insertTable(database, { retired: true });
  insertTable(database);

  restoreTable(database, id, { ...FIELDS, name: 'Old table' });

  expect(listActiveNames(database)).toEqual(['Table 1', 'Old table']);
});

test.each([
  ['updateTable', updateTable],
  ['retireTable', retireTable],
  ['restoreTable', restoreTable],
])('%s refuses an unknown tableId', (_, write) => {
  const database = createTestDatabase();

  expect(() => write(database, 'unknown', FIELDS)).toThrow(matchErrorCode('TABLE_NOT_FOUND'));
});

test.each([
  [1, -1, ['B', 'A', 'C']],
  [1, 1, ['A', 'C', 'B']],
  [0, -1, ['A', 'B', 'C']],
  [2, 1, ['A', 'B', 'C']],
])('reorderTable moves index %i by %i to give %j', (index, offset, expectedNames) => {
  const database = createTestDatabase();
  const tables = insertNamedTables(database, ['A', 'B', 'C']);

  reorderTable(database, tables[index].id, offset);

  expect(listActiveNames(database)).toEqual(expectedNames);
});

test('reorderTable skips a retired table', () => {
  const database = createTestDatabase();
  const [tableA, tableB] = insertNamedTables(database, ['A', 'B', 'C']);
  retireTable(database, tableB.id);

  reorderTable(database, tableA.id, 1);

  expect(listActiveNames(database)).toEqual(['C', 'A']);
});

test('findNewestTable gives the last active table added, whatever the order', () => {
  const database = createTestDatabase();
  const [, tableB] = insertNamedTables(database, ['A', 'B']);
  insertTable(database, { name: 'C', retired: true });
  reorderTable(database, tableB.id, -1);

  expect(findNewestTable(database).name).toBe('B');
});
