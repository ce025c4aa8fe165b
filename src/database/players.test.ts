import { insertOwedSession, insertPaidSession, insertTable } from '../../test/builders';
import { createTestDatabase } from '../../test/database';
import { listAllPages } from '../../test/listAllPages';
import { parseTimeOfDay } from '../../test/sessionValues';
import { listPlayerBalances, listPlayerSuggestions } from './players';

let database;
let table;

beforeEach(() => {
  database = createTestDatabase();
  table = insertTable(database);
});

function insertPlayerSession(playerName, fields = {}) {
  return insertOwedSession(database, { table, playerName, ...fields });
}

describe('listPlayerBalances', () => {
  test('"Sam" owing 9.20 and "sam " owing 24.00 are one balance under the first spelling', () => {
    insertPlayerSession('sam ', { startedAt: parseTimeOfDay('15:00'), minutes: 120 });
    insertPlayerSession('Sam', { startedAt: parseTimeOfDay('12:00'), minutes: 46 });

    expect(listPlayerBalances(database, null)).toMatchObject([
      { playerName: 'Sam', totalMinor: 3320 },
    ]);
  });

  test('the largest amount due comes first', () => {
    insertPlayerSession('Ann', { adjustmentMinor: -100 });
    insertPlayerSession('Bob', { adjustmentMinor: 300 });
    insertPlayerSession('Cy');

    expect(listPlayerBalances(database, null)).toMatchObject([
      { playerName: 'Bob', totalMinor: 1220 },
      { playerName: 'Cy', totalMinor: 920 },
      { playerName: 'Ann', totalMinor: 820 },
    ]);
  });

  test('paid sessions and sessions without a player give no balance', () => {
    insertPaidSession(database, { table, playerName: 'Sam' });
    insertPlayerSession('');

    expect(listPlayerBalances(database, null)).toEqual([]);
  });

  test('the pages hold each of 120 tied balances once', () => {
    const names = Array.from({ length: 120 }, (_, index) => `Player ${100 + index}`);
    names.forEach((name) => insertPlayerSession(name));

    const balances = listAllPages((item) => listPlayerBalances(database, item)).flat();

    expect(balances.map((balance) => balance.playerName)).toEqual(names);
  });
});

describe('listPlayerSuggestions', () => {
  test.each([
    ['sa', ['Sam', 'Samir', 'Sara']],
    [' SAM ', ['Sam', 'Samir']],
    ['é', ['Émile']],
    ['o’', ["O'Neil"]],
    ['🎱', ['🎱🎱']],
    ['am', []],
    ['zz', []],
    ['%', []],
    [' ', []],
  ])('the prefix %j suggests %j', (prefix, expectedNames) => {
    for (const name of ['Sara', 'Sam', 'Tom', 'Samir', 'Émile', "O'Neil", '🎱🎱', '']) {
      insertPlayerSession(name);
    }

    expect(listPlayerSuggestions(database, prefix)).toEqual(expectedNames);
  });

  test('a player is suggested once, in the latest spelling', () => {
    insertPaidSession(database, { table, playerName: 'Sam', startedAt: parseTimeOfDay('15:00') });
    insertPlayerSession('SAM', { startedAt: parseTimeOfDay('12:00') });

    expect(listPlayerSuggestions(database, 's')).toEqual(['Sam']);
  });

  test('at most five names are suggested', () => {
    ['A7', 'A6', 'A5', 'A4', 'A3', 'A2', 'A1'].forEach((name) => insertPlayerSession(name));

    expect(listPlayerSuggestions(database, 'a')).toEqual(['A1', 'A2', 'A3', 'A4', 'A5']);
  });
});
