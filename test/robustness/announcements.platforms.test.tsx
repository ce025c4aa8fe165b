import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { insertRunningSession, insertTable, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { fillField, getCard, tap } from '../userActions';
import { failStatements } from './statements';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

let database;

beforeEach(() => {
  database = createTestDatabase();
  announce.mockClear();
});

test('a toast is announced once', async () => {
  insertTable(database);
  await renderApp({ database });

  await tap(/^Table 1,/);

  expect(announce.mock.calls).toEqual([['Table 1 started']]);
});

test('a field error is announced', async () => {
  insertTable(database);
  await renderApp({ database });
  await tap('Add table');
  await fillField('Name', 'Table 1');

  await tap('Save');

  expect(announce).toHaveBeenLastCalledWith('Another table is already called Table 1.');
});

test.each([
  ['a sheet', 'Stop Table 1', 'Paid now'],
  ['a toast', 'Edit tables', 'Restore'],
])('each failed write in %s is announced', async (_, firstName, writeName) => {
  insertRunningSession(database);
  insertTable(database, { name: 'Table 2', retired: true });
  await renderApp({ database });
  await tap(firstName);
  failStatements(database, /^COMMIT$/);

  await tap(writeName);
  await tap(writeName);

  expect(announce.mock.calls).toEqual([
    ['Could not save — try again'],
    ['Could not save — try again'],
  ]);
});

describe('a tick within one minute', () => {
  let advanceTime;

  beforeEach(async () => {
    insertRunningSession(database);
    ({ advanceTime } = await renderApp({ database, time: START_TIME + 5 * MINUTE_MS + SECOND_MS }));
  });

  test('keeps the label of the card', async () => {
    await advanceTime(SECOND_MS);

    expect(getCard('Table 1')).toHaveAccessibleName(
      'Table 1, Snooker, £12.00/h, In Use, 5 minutes, 0 frames, £1.20',
    );
  });

  test('keeps the label of the timer', async () => {
    await tap(/^Table 1,/);

    await advanceTime(SECOND_MS);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Played 5 minutes');
  });

  test('announces nothing', async () => {
    await advanceTime(SECOND_MS);

    expect(announce).not.toHaveBeenCalled();
  });
});
