import { insertOwedSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { setWindow } from '../robustness/device';
import { listControlNames, openScreen, tap } from '../userActions';

test.each([
  [0, 10],
  [5, 55],
])('after %i taps on More, a tablet shows %i of 55 player balances', async (tapCount, expected) => {
  const database = createTestDatabase();
  const table = insertTable(database);
  for (let index = 0; index < 55; index += 1) {
    insertOwedSession(database, { table, playerName: `Player ${index}` });
  }
  setWindow({ width: 1024, height: 768 });
  await renderApp({ database });
  await openScreen('Unpaid');

  for (let count = 0; count < tapCount; count += 1) {
    await tap('More');
  }

  expect(listControlNames(/^Player \d+ £/, 'radio')).toHaveLength(expected);
});
