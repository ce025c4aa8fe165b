import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time';
import {
  insertOwedSession,
  insertPaidSession,
  insertTable,
  parseLocalTime,
  START_TIME,
} from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { getControl, listControlNames, openScreen, pickDateTime, tap } from '../userActions';

let database;
let table;

beforeEach(() => {
  database = createTestDatabase();
  table = insertTable(database);
});

/** The row names, with plain spaces in place of no-break ones. */
function listRows() {
  return listControlNames(/^Table 1,/).map((name) => name.replaceAll('\u00a0', ' '));
}

async function openSettled() {
  await renderApp({ database });
  await openScreen('Unpaid');
  await tap('Settled', 'tab');
}

test('with nothing owed the total stays visible as 0.00', async () => {
  await renderApp({ database });

  await openScreen('Unpaid');

  expect(screen.getByLabelText(/^Total owed/)).toHaveTextContent('Total owed£0.00');
  expect(screen.getByText('Nothing owed.')).toBeOnTheScreen();
});

test('owed sessions are listed newest first, with their discounts applied', async () => {
  insertOwedSession(database, { table, startedAt: parseLocalTime('2027-01-05 20:00') });
  insertOwedSession(database, { table, adjustmentMinor: -120 });
  insertOwedSession(database, { table, startedAt: parseLocalTime('2027-01-08 20:00') });
  await renderApp({ database });

  await openScreen('Unpaid');

  expect(listRows()).toEqual([
    'Table 1, Today 17:00 · 46 min, £8.00',
    'Table 1, Yesterday 20:00 · 46 min, £9.20',
    'Table 1, Tue 5 Jan 20:00 · 46 min, £9.20',
  ]);
});

describe('with 60 owed sessions', () => {
  beforeEach(async () => {
    for (let number = 1; number <= 60; number += 1) {
      const startedAt = START_TIME - number * HOUR_MS;
      insertOwedSession(database, { table, startedAt });
    }
    await renderApp({ database });
    await openScreen('Unpaid');
  });

  test('the total covers the rows beyond the first page', () => {
    expect(screen.getByLabelText('Total owed £552.00, 60 sessions')).toBeOnTheScreen();
  });
});

test.each([
  ['All', 'Nothing settled yet.'],
  ['Today', 'Nothing settled in this period.'],
])('an empty Settled list for %s says "%s"', async (filterName, expectedText) => {
  await openSettled();

  await tap(filterName, 'radio');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with payments today, yesterday and on 5 January', () => {
  beforeEach(async () => {
    const payments = [
      { started: '2027-01-02 12:00', paid: '2027-01-09 00:00', minutes: 10 },
      { started: '2027-01-08 12:00', paid: '2027-01-08 23:59', minutes: 20 },
      { started: '2027-01-05 12:00', paid: '2027-01-05 13:00', minutes: 40 },
    ];
    for (const { started, paid, minutes } of payments) {
      insertPaidSession(database, {
        table,
        minutes,
        startedAt: parseLocalTime(started),
        paidAt: parseLocalTime(paid),
      });
    }
    await openSettled();
  });

  test('All lists the newest payment first', async () => {
    await tap('All', 'radio');

    expect(listRows()).toEqual([
      'Table 1, Paid 00:00 · 10 min on Sat 2 Jan, £2.00',
      'Table 1, Paid yesterday 23:59 · 20 min, £4.00',
      'Table 1, Paid Tue 5 Jan 13:00 · 40 min, £8.00',
    ]);
  });

  test.each([
    ['All', '£14.00, 3 sessions'],
    ['Today', '£2.00, 1 session'],
    ['Yesterday', '£4.00, 1 session'],
  ])('%s totals %s by paid time', async (filterName, expectedTotal) => {
    await tap(filterName, 'radio');

    expect(screen.getByLabelText(/^Settled .*£/).props['aria-label']).toContain(expectedTotal);
  });

  test('picked dates include both ends', async () => {
    await tap('Pick dates', 'radio');
    await pickDateTime('First day', '2027-01-05 00:00');
    await pickDateTime('Last day', '2027-01-08 00:00');

    expect(screen.getByLabelText('Settled on these days £12.00, 2 sessions')).toBeOnTheScreen();
  });

  test('reversed dates get a message', async () => {
    await tap('Pick dates', 'radio');
    await pickDateTime('Last day', '2027-01-01 00:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The last day must not be before the first day.',
    );
  });

  test('Mark unpaid moves a session back to owed', async () => {
    await tap('Mark unpaid');
    await tap('Owed', 'tab');

    expect(listRows()).toEqual(['Table 1, Sat 2 Jan 12:00 · 10 min, £2.00']);
  });

  test('the drawer entry Unpaid opens on the owed sessions', async () => {
    await openScreen('Tables');
    await openScreen('Unpaid');

    expect(getControl('Owed', 'tab')).toBeSelected();
  });

  test('the takings on Tables open their own payments, whatever filter was last used', async () => {
    await tap('Yesterday', 'radio');
    await openScreen('Tables');

    await tap('Taken today £2.00');

    expect(screen.getByLabelText(/^Settled .*£/)).toHaveTextContent(/£2\.00/);
  });
});
