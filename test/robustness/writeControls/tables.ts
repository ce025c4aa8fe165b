import { insertTable } from '../../builders';
import { fillField, tap } from '../../userActions';
import { CARD, createTapSequence, insertTwoTables } from './steps';

async function fillNewTable() {
  await tap('Add table');
  await fillField('Name', 'Corner');
  await fillField('Hourly rate', '8');
}

export const TABLE_CONTROLS = [
  {
    title: 'Save on a new table',
    insertRows: insertTable,
    open: fillNewTable,
    name: 'Save',
    sql: 'SELECT name FROM tables ORDER BY sortOrder',
    expected: ['Table 1', 'Corner'],
  },
  {
    title: 'Save and add another',
    insertRows: insertTable,
    open: fillNewTable,
    name: 'Save and add another',
    sql: 'SELECT name FROM tables ORDER BY sortOrder',
    expected: ['Table 1', 'Corner'],
  },
  {
    title: 'Save on an edited table',
    insertRows: insertTable,
    open: async () => {
      await tap('Edit tables');
      await tap(CARD);
      await fillField('Hourly rate', '15');
    },
    name: 'Save',
    sql: 'SELECT hourlyRateMinor FROM tables',
    expected: [1500],
  },
  {
    title: 'Retire table',
    insertRows: insertTable,
    open: createTapSequence('Edit tables', CARD),
    name: 'Retire table',
    sql: 'SELECT retired FROM tables',
    expected: [1],
  },
  {
    title: 'Restore',
    insertRows: (database) => insertTable(database, { retired: true }),
    open: createTapSequence('Edit tables'),
    name: 'Restore',
    sql: 'SELECT retired FROM tables',
    expected: [0],
  },
  {
    title: 'Save and restore',
    insertRows: (database) => insertTable(database, { retired: true }),
    open: createTapSequence('Edit tables', CARD),
    name: 'Save and restore',
    sql: 'SELECT retired FROM tables',
    expected: [0],
  },
  {
    title: 'Move down',
    insertRows: insertTwoTables,
    open: createTapSequence('Edit tables'),
    name: 'Move Table 1 down',
    sql: 'SELECT name FROM tables ORDER BY sortOrder',
    expected: ['Table 2', 'Table 1'],
  },
  {
    title: 'Move up',
    insertRows: insertTwoTables,
    open: createTapSequence('Edit tables'),
    name: 'Move Table 2 up',
    sql: 'SELECT name FROM tables ORDER BY sortOrder',
    expected: ['Table 2', 'Table 1'],
  },
];
