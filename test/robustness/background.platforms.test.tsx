import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { insertRunningSession, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { getCard, tap } from '../userActions';
import { installAppState } from './device';

let database;
let setAppState;

beforeEach(() => {
  database = createTestDatabase();
  insertRunningSession(database);
  setAppState = installAppState();
});

test('no timer runs in the background', async () => {
  await renderApp({ database });
  await advanceTimers(2000);

  await setAppState('background');
  await advanceTimers(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('the clock catches up on return, before the next tick', async () => {
  const getCurrentTime = jest.fn(() => START_TIME);
  await renderApp({ database, getCurrentTime });
  await setAppState('background');

  getCurrentTime.mockReturnValue(START_TIME + 90 * MINUTE_MS);
  await setAppState('active');

  expect(getCard('Table 1')).toHaveTextContent(/01:30:00/);
});

test('the locale is read again on return', async () => {
  const formats = { decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };
  const getLocaleFormats = jest.fn(() => formats);
  await renderApp({ database, getLocaleFormats });
  await tap(/^Table 1,/);
  await setAppState('background');

  getLocaleFormats.mockReturnValue({
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: false,
  });
  await setAppState('active');

  expect(screen.getByText('£12,00/h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Started 7:00\spm$/i })).toBeOnTheScreen();
});
