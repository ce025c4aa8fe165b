import { screen } from '@testing-library/react-native';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time';
import { insertRunningSession, insertTable, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  getCard,
  getControl,
  getDetailRow,
  listControlNames,
  openSessionDetail,
  pickDateTime,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

test('hours past 24 do not wrap', async () => {
  insertRunningSession(database);

  await renderApp({ database, time: START_TIME + 26 * HOUR_MS });

  expect(getCard('Table 1')).toHaveTextContent(/26:00:00/);
});

test("an In Use card shows the session's rate, not the table's newer one", async () => {
  const table = insertTable(database, { hourlyRateMinor: 1500 });
  insertRunningSession(database, { table, rateMinor: 1200 });

  await renderApp({ database });

  expect(getCard('Table 1')).toHaveTextContent(/£12\.00\/h/);
});

test('Session Detail updates the charge as time passes', async () => {
  insertRunningSession(database);
  const { setTime } = await renderApp({ database });
  await openSessionDetail();

  await setTime(parseTimeOfDay('20:00:01'));

  expect(getDetailRow('Charge so far')).toHaveTextContent('Charge so far£12.20');
});

test('the frame count stops at 999', async () => {
  insertRunningSession(database, { frames: 999 });
  await renderApp({ database });
  await openSessionDetail();

  await tap('Add frame');

  expect(screen.getByRole('status')).toHaveAccessibleName('999 frames');
});

describe('forgotten table', () => {
  test('a card is not marked one second before 6 hours', async () => {
    insertRunningSession(database);

    await renderApp({ database, time: START_TIME + 6 * HOUR_MS - SECOND_MS });

    expect(screen.queryByText('Still playing?')).toBeNull();
  });

  test('a card is marked when it reaches 6 hours', async () => {
    insertRunningSession(database);
    const { advanceTime } = await renderApp({ database });

    await advanceTime(6 * HOUR_MS);

    expect(getCard('Table 1')).toHaveTextContent(/Still playing\?/);
  });
});

describe('with the device clock behind the start', () => {
  beforeEach(async () => {
    insertRunningSession(database);
    const { setTime } = await renderApp({ database });
    await setTime(parseTimeOfDay('18:00'));
  });

  test('the card shows zero and the warning', () => {
    expect(getCard('Table 1')).toHaveTextContent(/Device clock changed\.00:00:00/);
  });

  test('Session Detail shows zero and the warning', async () => {
    await openSessionDetail();

    expect(screen.getByRole('timer')).toHaveTextContent('00:00:00');
    expect(screen.getByRole('alert')).toHaveTextContent('Device clock changed.');
  });

  test('the charge sheet shows zero and the warning', async () => {
    await tap('Stop Table 1');

    expect(getDetailRow('Duration')).toHaveTextContent('Duration00:00:00');
    expect(screen.getByRole('alert')).toHaveTextContent('Device clock changed.');
  });

  test('stopping bills 1 minute', async () => {
    await tap('Stop Table 1');
    await tap('Pay later');

    expect(getControl('Unpaid £0.20')).toBeOnTheScreen();
  });
});

describe('late start of a session started at 19:15', () => {
  beforeEach(async () => {
    const startedAt = parseTimeOfDay('19:15');
    insertRunningSession(database, { startedAt });
    await renderApp({ database, time: startedAt });
    await openSessionDetail();
    await tap('Started 19:15');
  });

  test('a start of 19:00 shows 00:15:00 and keeps it running', async () => {
    await pickDateTime('Start time', '2027-01-09 19:00');
    await tap('Save');

    expect(screen.getByRole('timer')).toHaveTextContent('00:15:00');
    expect(screen.getByText('In Use')).toBeOnTheScreen();
  });

  test('the shortcuts add up', async () => {
    await tap('15 min earlier');
    await tap('5 min earlier');
    await tap('Save');

    expect(getControl('Started 18:55')).toBeOnTheScreen();
  });

  test('a start in the future is refused', async () => {
    await pickDateTime('Start time', '2027-01-09 19:16');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The start cannot be in the future.');
  });
});

describe('Cancel session', () => {
  beforeEach(async () => {
    insertRunningSession(database);
    await renderApp({ database, time: parseTimeOfDay('19:30') });
    await openSessionDetail();
    await tap('Cancel session');
  });

  test('confirming frees the table and records no charge', async () => {
    await tap('Cancel it');

    expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
    expect(listControlNames(/^(Taken today|Unpaid) /)).toEqual([
      'Taken today £0.00',
      'Unpaid £0.00',
    ]);
  });

  test('declining keeps the session running', async () => {
    await tap('Keep it');

    expect(screen.getByRole('timer')).toHaveTextContent('00:30:00');
  });
});
