import { screen, within } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { insertRunningSession, insertTable, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp, tapElement } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getCard,
  getChargeSheet,
  getControl,
  getDetailRow,
  getField,
  openScreen,
  openSessionDetail,
  pickDateTime,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

async function openChargeSheet(time = parseTimeOfDay('19:45:10')) {
  const app = await renderApp({ database, time });
  await tap('Stop Table 1');
  return app;
}

test('a whole game takes 3 taps', async () => {
  insertTable(database);
  const { advanceTime } = await renderApp({ database });

  await tapElement(getCard('Table 1'));
  await advanceTime(60 * MINUTE_MS);
  await tap('Stop Table 1');
  await tap('Paid now');

  expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
  expect(getControl('Taken today £12.00')).toBeOnTheScreen();
});

describe('with a session started at 19:00', () => {
  beforeEach(() => {
    insertRunningSession(database);
  });

  test('the sheet shows duration, rate and charge', async () => {
    await openChargeSheet();

    expect(getDetailRow('Duration')).toHaveTextContent('Duration45 min 10 s');
    expect(getDetailRow('Billed')).toHaveTextContent('Billed46 min × £12.00/h');
    expect(getChargeSheet()).toHaveTextContent(/Charge£9\.20/);
  });

  test.each(['Paid now', 'Pay later'])(
    '%s from Session Detail returns to a Free card',
    async (choice) => {
      await renderApp({ database, time: parseTimeOfDay('20:00') });
      await openSessionDetail();

      await tap('Stop');
      await tap(choice);

      expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
    },
  );

  test('Stop freezes the end time at the tap', async () => {
    const { advanceTime } = await openChargeSheet();

    await advanceTime(10 * MINUTE_MS);
    await tap('Pay later');

    expect(getControl('Unpaid £9.20')).toBeOnTheScreen();
  });

  test('dismissing the sheet leaves the session running with no time lost', async () => {
    const { advanceTime } = await openChargeSheet();

    await advanceTime(10 * MINUTE_MS);
    await tap('Close');

    expect(screen.queryByText('Paid now')).toBeNull();
    expect(getCard('Table 1')).toHaveTextContent(/00:55:10/);
  });

  test('closing the app on the sheet leaves the session running', async () => {
    const { closeApp } = await openChargeSheet();

    await closeApp();
    await renderApp({ database, time: parseTimeOfDay('20:00') });

    expect(getCard('Table 1')).toHaveTextContent(/01:00:00/);
  });

  test('dismissing the sheet asks before it drops a typed note', async () => {
    await openChargeSheet();
    await fillField('Note (optional)', 'Two teas');

    await tap('Close');
    await tap('Stay here');

    expect(getField('Note (optional)')).toHaveDisplayValue('Two teas');
  });

  test('the player and note are listed in Unpaid', async () => {
    await openChargeSheet();

    await fillField('Player (optional)', 'Sam');
    await fillField('Note (optional)', 'Two teas');
    await tap('Pay later');
    await openScreen('Unpaid');

    expect(getControl('Sam, Table 1, Today 19:00 · 46 min, £9.20, Two teas')).toBeOnTheScreen();
  });

  test.each([
    ['Note (optional)', 201, 'Use 200 characters or fewer.'],
    ['Player (optional)', 31, 'Use 30 characters or fewer.'],
  ])('%s refuses %i characters', async (label, length, message) => {
    await openChargeSheet();

    await fillField(label, 'a'.repeat(length));
    await tap('Paid now');

    expect(within(getChargeSheet()).getByRole('alert')).toHaveTextContent(message);
  });

  test('changing both times bills the whole minutes shown', async () => {
    await openChargeSheet(parseTimeOfDay('20:45:10'));

    await tap(/^Time /);
    await pickDateTime('Start time', '2027-01-09 19:42');
    await pickDateTime('End time', '2027-01-09 20:42');
    await tap('Paid now');

    expect(getControl('Taken today £12.00')).toBeOnTheScreen();
  });

  test('a session past 24 hours can be stopped', async () => {
    await openChargeSheet(START_TIME + 26 * HOUR_MS);

    await tap('Pay later');

    expect(getControl('Unpaid £312.00')).toBeOnTheScreen();
  });

  test('the sheet points out a session past 24 hours', async () => {
    await openChargeSheet(START_TIME + 26 * HOUR_MS);

    expect(screen.getByRole('alert')).toHaveTextContent('This session ran for more than 24 hours.');
  });

  test('the sheet corrects the end of a session past 24 hours', async () => {
    await openChargeSheet(START_TIME + 26 * HOUR_MS);

    await tap('Correct the end time');
    await pickDateTime('End date', '2027-01-09 00:00');
    await tap('Pay later');

    expect(getControl('Unpaid £24.00')).toBeOnTheScreen();
  });

  test('an extra of 3.00 on 9.20 makes 12.20', async () => {
    await openChargeSheet();

    await tap('Discount or extra');
    await tap('Extra', 'radio');
    await fillField('Amount', '3.00');
    await tap('Pay later');

    expect(getControl('Unpaid £12.20')).toBeOnTheScreen();
  });

  test('an adjusted bill also shows the table charge', async () => {
    await openChargeSheet();

    await tap('Discount or extra');
    await fillField('Amount', '2');

    expect(getDetailRow('Table charge')).toHaveTextContent('Table charge£9.20');
  });

  test('a discount equal to the charge makes 0.00', async () => {
    await openChargeSheet();

    await tap('Discount or extra');
    await fillField('Amount', '9.20');
    await tap('Paid now');

    expect(screen.getByText('Table 1: £0.00 paid')).toBeOnTheScreen();
  });

  test.each([
    ['Discount', '10.00', 'The discount is more than the charge.'],
    ['Extra', '10000', /9,999\.99/],
  ])('%s %s on 9.20 is refused', async (kind, amount, message) => {
    await openChargeSheet();

    await tap('Discount or extra');
    await tap(kind, 'radio');
    await fillField('Amount', amount);
    await tap('Paid now');

    expect(within(getChargeSheet()).getByRole('alert')).toHaveTextContent(message);
  });
});

describe('split of 9.58', () => {
  async function openSplit() {
    insertRunningSession(database, { rateMinor: 1250 });
    await openChargeSheet();
    await tap('Split');
  }

  test('4 people get shares that add up exactly', async () => {
    await openSplit();

    await tap('More people');
    await tap('More people');

    expect(screen.getByLabelText('Shares')).toHaveTextContent('£2.40£2.40£2.39£2.39');
  });

  test.each([
    ['Fewer people', '2 people'],
    ['More people', '8 people'],
  ])('%s stops at %s', async (buttonName, expectedText) => {
    await openSplit();

    for (let tapCount = 0; tapCount < 7; tapCount += 1) {
      await tap(buttonName);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the session is recorded whole', async () => {
    await openSplit();

    await tap('Pay later');

    expect(getControl('Unpaid £9.58')).toBeOnTheScreen();
  });
});
