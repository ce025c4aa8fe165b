import { screen } from '@testing-library/react-native';
import { insertOwedSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp, tapElement } from '../renderApp';
import { fillField, getControl, getField, openScreen, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('with a player selected in Unpaid', () => {
  beforeEach(async () => {
    insertOwedSession(database, { playerName: 'Sam' });
    await renderApp({ database });
    await openScreen('Unpaid');
    await tap('Sam £9.20', 'radio');
  });

  test('returning from Tables lists every player', async () => {
    await openScreen('Tables');

    await tap('Unpaid £9.20');

    expect(getControl('All', 'radio')).toBeChecked();
  });

  test('returning from a session keeps the selection', async () => {
    await tap(/^Sam, Table 1/);

    await tap('Back');

    expect(getControl('Sam £9.20', 'radio')).toBeChecked();
  });
});

test('returning to Settings shows the stored symbol instead of an invalid one', async () => {
  await renderApp({ database });
  await openScreen('Settings');
  await fillField('Symbol', '');
  await openScreen('Tables');

  await openScreen('Settings');

  expect(getField('Symbol')).toHaveDisplayValue('£');
});

test('returning to Settings drops an earlier refusal', async () => {
  insertTable(database, { hourlyRateMinor: 1250 });
  await renderApp({ database });
  await openScreen('Settings');
  await tap('£12', 'radio');
  await openScreen('Tables');

  await openScreen('Settings');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('quick taps on two rows of Edit tables show the form of the second', async () => {
  insertTable(database);
  insertTable(database, { name: 'Table 2' });
  await renderApp({ database });
  await tap('Edit tables');
  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Table \d,/ });

  await tapElement(firstRow);
  await tapElement(secondRow);

  expect(getField('Name')).toHaveDisplayValue('Table 2');
});
