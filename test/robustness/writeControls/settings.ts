import { insertTable } from '../../builders';
import { fillField, openScreen, tap } from '../../userActions';

const openSettings = () => openScreen('Settings');
const OPEN_DAY_COUNT_SQL = 'SELECT count(value) FROM settings, json_each(openingHours)';

export const SETTINGS_CONTROLS = [
  {
    title: 'a rounding option',
    insertRows: insertTable,
    open: openSettings,
    name: 'Next 5 min',
    role: 'radio',
    sql: 'SELECT roundingMinutes FROM settings',
    expected: [5],
  },
  {
    title: 'a decimal places option',
    insertRows: insertTable,
    open: openSettings,
    name: '£12',
    role: 'radio',
    sql: 'SELECT currencyDecimalPlaces FROM settings',
    expected: [0],
  },
  {
    title: 'a weekday switch',
    insertRows: insertTable,
    open: openSettings,
    name: 'Open on Monday',
    role: 'switch',
    sql: OPEN_DAY_COUNT_SQL,
    expected: [1],
  },
  {
    title: 'Same every day',
    insertRows: insertTable,
    open: openSettings,
    name: 'Same every day',
    sql: OPEN_DAY_COUNT_SQL,
    expected: [7],
  },
  {
    title: 'Undo of Same every day',
    insertRows: insertTable,
    open: async () => {
      await openSettings();
      await tap('Same every day');
    },
    name: 'Undo',
    sql: OPEN_DAY_COUNT_SQL,
    expected: [0],
  },
  {
    title: 'Delete all data',
    insertRows: insertTable,
    open: async () => {
      await openSettings();
      await tap('Delete all data');
      await fillField('Type DELETE to confirm', 'DELETE');
    },
    name: 'Delete',
    sql: 'SELECT name FROM tables',
    expected: [],
  },
];
