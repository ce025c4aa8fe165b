import { screen } from '@testing-library/react-native';
import { getSession } from '../../src/database/sessionRows';
import { MINUTE_MS } from '../../src/domain/time';
import { insertOwedSession, insertPaidSession } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import { fillField, getControl, getDetailRow, openScreen, pickDateTime, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

async function openOwedSession(overrides = {}) {
  const session = insertOwedSession(database, overrides);
  await renderApp({ database });
  await openScreen('Unpaid');
  await tap(/^Table 1,/);
  return session;
}

async function editOwedSession(overrides = {}) {
  const session = await openOwedSession(overrides);
  await tap('Edit');
  return session;
}

test('a row in Unpaid opens the times of its session', async () => {
  await openOwedSession();

  expect(getDetailRow('Started')).toHaveTextContent('Started17:00');
  expect(getDetailRow('Ended')).toHaveTextContent('Ended17:46');
});

test('Delete removes the session after confirmation', async () => {
  await openOwedSession();

  await tap('Delete');
  expect(screen.getByText('Delete this session?')).toBeOnTheScreen();
  await tap('Delete');

  expect(screen.getByText('Nothing owed.')).toBeOnTheScreen();
});

test('declining Delete keeps the session', async () => {
  await openOwedSession();

  await tap('Delete');
  await tap('Keep it');

  expect(getControl('Settle £9.20')).toBeOnTheScreen();
});

test('changing one time drops the seconds of both', async () => {
  await editOwedSession({
    startedAt: parseTimeOfDay('16:42:10'),
    endedAt: parseTimeOfDay('17:42:50'),
  });

  await pickDateTime('Start time', '2027-01-09 15:42');
  await tap('Save');

  expect(screen.getByText('120 min × £12.00/h')).toBeOnTheScreen();
});

test('changing only frames and note keeps the seconds and the charge', async () => {
  const { id } = await editOwedSession({ endedAt: parseTimeOfDay('17:45:10') });

  await fillField('Frames', '4');
  await fillField('Note', 'League');
  await tap('Save');

  expect(getSession(database, id)).toMatchObject({
    frames: 4,
    note: 'League',
    endedAt: parseTimeOfDay('17:45:10'),
    chargeMinor: 920,
  });
});

test("an edit reuses the session's rounding", async () => {
  await editOwedSession({ roundingMinutes: 15 });

  await pickDateTime('End time', '2027-01-09 17:16');
  await tap('Save');

  expect(getControl('Settle £6.00')).toBeOnTheScreen();
});

test('exactly 24 hours is accepted', async () => {
  await editOwedSession();

  await pickDateTime('Start date', '2027-01-08 00:00');
  await pickDateTime('End time', '2027-01-09 17:00');
  await tap('Save');

  expect(getControl('Settle £288.00')).toBeOnTheScreen();
});

test.each([
  ['End time', '2027-01-09 17:00', 'The end must be after the start.'],
  ['End time', '2027-01-09 19:01', 'The end cannot be in the future.'],
  ['Start date', '2027-01-08 00:00', 'A session cannot be longer than 24 hours.'],
])('%s %s is refused', async (title, localTime, message) => {
  await editOwedSession();

  await pickDateTime(title, localTime);
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('1000 frames are refused', async () => {
  await editOwedSession();

  await fillField('Frames', '1000');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 999.');
});

test('Close asks before it drops a changed time', async () => {
  await editOwedSession();

  await pickDateTime('End time', '2027-01-09 18:00');
  await tap('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the form previews the new charge beside the old one', async () => {
  await editOwedSession();

  await pickDateTime('End time', '2027-01-09 18:00');

  expect(getDetailRow('New charge').parent).toHaveTextContent(
    'New charge60 min × £12.00/h · was £9.20£12.00',
  );
});

describe('a paid session of 9.20', () => {
  beforeEach(async () => {
    insertPaidSession(database, { paidAt: parseTimeOfDay('18:30') });
    await renderApp({ database });
    await tap(/^Taken today/);
    await tap(/^Table 1,/);
    await tap('Edit');
  });

  test.each([
    ['2027-01-09 18:00', 'Collect £2.80 more'],
    ['2027-01-09 17:30', 'Give back £3.20'],
  ])('an end of %s previews "%s"', async (localTime, expectedText) => {
    await pickDateTime('End time', localTime);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an edit keeps the status and the paid time', async () => {
    await pickDateTime('End time', '2027-01-09 17:30');
    await tap('Save');
    await tap('Back');

    expect(getControl('Table 1, Paid 18:30 · 30 min, £6.00')).toBeOnTheScreen();
  });
});

describe('17:00 to 18:15 with a pause of 15 minutes and a discount of 5.00', () => {
  beforeEach(async () => {
    await editOwedSession({ minutes: 75, pausedMs: 15 * MINUTE_MS, adjustmentMinor: -500 });
  });

  test('a changed end keeps the pause and the discount', async () => {
    await pickDateTime('End time', '2027-01-09 18:45');
    await tap('Save');

    expect(getControl('Settle £13.00')).toBeOnTheScreen();
  });

  test('an end that makes the discount exceed the charge is refused', async () => {
    await pickDateTime('End time', '2027-01-09 17:30');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The discount is more than the charge.');
  });

  test('the discount can become an extra', async () => {
    await tap('Extra', 'radio');
    await fillField('Amount', '3');
    await tap('Save');

    expect(getControl('Settle £15.00')).toBeOnTheScreen();
  });

  test.each([
    ['75', 'The pause leaves no played time.'],
    ['1.5', 'Enter whole minutes.'],
  ])('%s paused minutes are refused', async (text, message) => {
    await fillField('Paused minutes', text);
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});
