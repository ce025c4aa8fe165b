import { getNextTableName } from './table';

test.each([
  ['Table 3', 'Table 4'],
  ['Table 9', 'Table 10'],
  ['T09', 'T10'],
  ['T001', 'T002'],
  ['7', '8'],
  ['Room 2 table 19', 'Room 2 table 20'],
  ['Match table', ''],
])('the name after %j is %j', (name, expectedName) => {
  expect(getNextTableName(name)).toBe(expectedName);
});
