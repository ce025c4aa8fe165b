import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/database/settings';
import { retireTable } from '../../src/database/tables';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
  parseLocalTime,
} from '../builders';
import { createTestDatabase } from '../database';
import { buildOpeningHours } from '../openingHours';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import { openScreen, pickDateTime, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

async function openReports() {
  const app = await renderApp({ database });
  await openScreen('Reports');
  return app;
}

function getRevenue() {
  return screen.getByLabelText(/^Revenue £/);
}

test('a running session alone gives the empty state', async () => {
  insertRunningSession(database, { startedAt: parseTimeOfDay('18:00') });

  await openReports();

  expect(screen.getByText('No finished sessions in this range.')).toBeOnTheScreen();
});

describe('ranges', () => {
  beforeEach(() => {
    const table = insertTable(database);
    const days = ['2027-01-09', '2027-01-03', '2027-01-02', '2026-12-11', '2026-12-10'];
    for (const day of days) {
      insertOwedSession(database, {
        table,
        minutes: 60,
        startedAt: parseLocalTime(`${day} 12:00`),
      });
    }
  });

  async function pickRange(firstDay, lastDay) {
    await tap('Custom', 'tab');
    await pickDateTime('First day', `${firstDay} 00:00`);
    await pickDateTime('Last day', `${lastDay} 00:00`);
  }

  test.each([
    ['7 days', 'Revenue £24.00, 3 – 9 Jan'],
    ['30 days', 'Revenue £48.00, 11 Dec 2026 – 9 Jan 2027'],
  ])('%s includes today', async (rangeName, expectedName) => {
    await openReports();

    await tap(rangeName, 'tab');

    expect(getRevenue()).toHaveAccessibleName(expectedName);
  });

  test.each([
    ['2027-01-02', '2027-01-03', /£24\.00/],
    ['2026-01-09', '2027-01-09', /£60\.00/],
  ])('%s to %s includes both ends', async (firstDay, lastDay, expectedRevenue) => {
    await openReports();

    await pickRange(firstDay, lastDay);

    expect(getRevenue()).toHaveAccessibleName(expectedRevenue);
  });

  test.each([
    ['2027-01-03', '2027-01-02', 'The last day must not be before the first day.'],
    ['2026-01-08', '2027-01-09', 'Choose a range of 366 days or fewer.'],
  ])('%s to %s is refused', async (firstDay, lastDay, message) => {
    await openReports();

    await pickRange(firstDay, lastDay);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('an invalid range shows the limits instead of a report', async () => {
    await openReports();

    await pickRange('2027-01-03', '2027-01-02');

    expect(screen.getByText('A report covers 1 to 366 days.')).toBeOnTheScreen();
  });

  test('Today rolls over at midnight', async () => {
    const { setTime } = await openReports();
    await tap('Today', 'tab');

    await setTime(parseLocalTime('2027-01-10 00:00'));

    expect(screen.getByText('No finished sessions in this range.')).toBeOnTheScreen();
  });
});

describe('an hour of snooker paid and half an hour of pool owed with an extra of 1.00', () => {
  beforeEach(async () => {
    insertPaidSession(database, { minutes: 60 });
    const table = insertTable(database, { name: 'Pool 1', type: 'pool', hourlyRateMinor: 800 });
    insertOwedSession(database, { table, minutes: 30, adjustmentMinor: 100 });
    await openReports();
    await tap('Today', 'tab');
  });

  test('the totals include the extra', () => {
    expect(getRevenue()).toHaveAccessibleName(/£17\.00/);
    expect(screen.getByLabelText('Paid £12.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Owed £5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions 2')).toBeOnTheScreen();
  });

  test('the minutes split 67% to 33%', () => {
    expect(screen.getByLabelText('Minutes: Snooker 67%, 60; Pool 33%, 30')).toBeOnTheScreen();
  });

  test('utilisation is 4%, 2% and 3% overall', () => {
    expect(screen.getByLabelText('Table 1 4%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pool 1 2%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overall 3%')).toBeOnTheScreen();
  });

  test('the 24-hour note links to Settings', async () => {
    expect(screen.getByText(/24 hours a day is assumed/)).toBeOnTheScreen();

    await tap('Set opening hours');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('setting opening hours removes the 24-hour note', async () => {
    await openScreen('Settings');
    await tap('Open on Saturday', 'switch');
    await openScreen('Reports');

    expect(screen.getByLabelText('Table 1 9%')).toBeOnTheScreen();
    expect(screen.queryByText(/24 hours a day is assumed/)).toBeNull();
  });
});

test('a retired table keeps its row, labelled as retired', async () => {
  const { tableId } = insertPaidSession(database, { minutes: 60 });
  retireTable(database, tableId);
  await openReports();

  await tap('Today', 'tab');

  expect(screen.getByLabelText('Table 1 (retired) 4%')).toBeOnTheScreen();
});

test('a closed day shows a dash for utilisation', async () => {
  updateSettings(database, {
    openingHours: buildOpeningHours({ 1: { open: '12:00', close: '22:00' } }),
  });
  insertPaidSession(database);
  await openReports();

  await tap('Today', 'tab');

  expect(screen.getByLabelText('Overall —')).toBeOnTheScreen();
});

describe('a chart of 7 days, 280 points wide', () => {
  const getChart = () => screen.getByRole('slider', { name: 'Daily revenue' });

  beforeEach(async () => {
    const table = insertTable(database);
    insertOwedSession(database, { table, startedAt: parseLocalTime('2027-01-03 12:00') });
    insertOwedSession(database, {
      table,
      startedAt: parseLocalTime('2027-01-06 12:00'),
      minutes: 60,
    });
    await openReports();
    await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 280, height: 164 } } });
  });

  test('the highest day is selected at first', () => {
    expect(getChart()).toHaveAccessibilityValue({ text: 'Wed 6 Jan · £12.00' });
  });

  test.each([
    ['responderGrant', 20, 'Sun 3 Jan · £9.20'],
    ['responderMove', 60, 'Mon 4 Jan · £0.00'],
    ['responderMove', 400, 'Sat 9 Jan · £0.00'],
  ])('%s at x=%i selects "%s"', async (eventName, locationX, text) => {
    await fireEvent(getChart(), eventName, { nativeEvent: { locationX } });

    expect(getChart()).toHaveAccessibilityValue({ text });
  });

  test('a screen reader steps to the next day', async () => {
    await fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getChart()).toHaveAccessibilityValue({ text: 'Thu 7 Jan · £0.00' });
  });
});
