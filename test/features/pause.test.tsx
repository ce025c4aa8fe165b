import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { insertRunningSession } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getCard,
  getChargeSheet,
  getControl,
  getDetailRow,
  getField,
  openSessionDetail,
  pickDateTime,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('paused at 19:30, now 19:45', () => {
  let app;

  beforeEach(async () => {
    insertRunningSession(database);
    app = await renderApp({ database, time: parseTimeOfDay('19:30') });
    await openSessionDetail();
    await tap('Pause');
    await app.setTime(parseTimeOfDay('19:45'));
  });

  test('30 minutes, a pause of 15 and 30 more cost 12.00', async () => {
    await tap('Resume');
    await app.advanceTime(30 * MINUTE_MS);
    await tap('Stop');
    await tap('Paid now');

    expect(getControl('Taken today £12.00')).toBeOnTheScreen();
  });

  test('Session Detail says when the pause began', () => {
    expect(getDetailRow('Paused since')).toHaveTextContent('Paused since19:30');
  });

  test('a second pause lists the first as earlier', async () => {
    await tap('Resume');
    await tap('Pause');

    expect(getDetailRow('Paused earlier')).toHaveTextContent('Paused earlier15 min');
  });

  test('a clock between the start and the pause gets a warning about the pause', async () => {
    await app.setTime(parseTimeOfDay('19:15'));

    expect(screen.getByText(/earlier than the last pause/)).toBeOnTheScreen();
  });

  test('the pause survives a restart', async () => {
    await app.closeApp();
    await renderApp({ database, time: parseTimeOfDay('21:00') });

    expect(getCard('Table 1')).toHaveAccessibleName(/Paused/);
    expect(getCard('Table 1')).toHaveTextContent(/00:30:00/);
  });

  test('Stop ends the session where the pause began', async () => {
    await tap('Stop');

    expect(getControl('Time 19:00 – 19:30')).toBeOnTheScreen();
    expect(getChargeSheet()).toHaveTextContent(/Charge£6\.00/);
  });

  test('undoing a stop keeps the pause', async () => {
    await tap('Stop');
    await tap('Paid now');

    await tap('Undo');

    expect(getCard('Table 1')).toHaveAccessibleName(/Paused, 30 minutes/);
  });

  test('an earlier start adds to the stopped clock', async () => {
    await tap('Started 19:00');
    await tap('15 min earlier');
    await tap('Save');

    expect(screen.getByRole('timer')).toHaveTextContent('00:45:00');
  });

  test('a start after the pause began is refused', async () => {
    await tap('Started 19:00');
    await pickDateTime('Start time', '2027-01-09 19:40');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The start must be before the pause began.',
    );
  });
});

describe('with an earlier pause of 15 minutes, now 20:15', () => {
  beforeEach(async () => {
    insertRunningSession(database, { pausedMs: 15 * MINUTE_MS });
    await renderApp({ database, time: parseTimeOfDay('20:15') });
    await openSessionDetail();
  });

  test('the start form shows the paused minutes', async () => {
    await tap('Started 19:00');

    expect(getField('Paused minutes')).toHaveDisplayValue('15');
  });

  test('a changed start still subtracts the pause', async () => {
    await tap('Started 19:00');
    await pickDateTime('Start time', '2027-01-09 18:30');
    await tap('Save');

    expect(screen.getByRole('timer')).toHaveTextContent('01:30:00');
  });

  test('a start that leaves no played time is refused', async () => {
    await tap('Started 19:00');
    await pickDateTime('Start time', '2027-01-09 20:00');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The pause leaves no played time.');
  });

  test('the charge sheet bills edited paused minutes', async () => {
    await tap('Stop');
    await tap(/^Time /);
    await fillField('Paused minutes', '45');
    await tap('Paid now');

    expect(getControl('Taken today £6.00')).toBeOnTheScreen();
  });
});
