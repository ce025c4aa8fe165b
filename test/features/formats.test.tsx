import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/database/settings';
import { insertOwedSession, insertRunningSession, insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { buildDailyOpeningHours } from '../openingHours';
import { renderApp } from '../renderApp';
import { parseTimeOfDay } from '../sessionValues';
import {
  fillField,
  getCard,
  getControl,
  getField,
  listControlNames,
  openScreen,
  tap,
} from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('changing to whole-number amounts', () => {
  async function chooseWholeNumbers() {
    await renderApp({ database });
    await openScreen('Settings');
    await tap('£12', 'radio');
  }

  test('table rates keep their face value', async () => {
    insertTable(database);

    await chooseWholeNumbers();
    await openScreen('Tables');

    expect(getCard('Table 1')).toHaveTextContent(/£12\/h/);
  });

  test('a rate with decimals is refused, naming its table', async () => {
    insertTable(database, { name: 'Corner', hourlyRateMinor: 750 });

    await chooseWholeNumbers();

    expect(screen.getByRole('alert')).toHaveTextContent(/Corner is not a whole number/);
  });

  test('it is not offered while a session exists', async () => {
    insertOwedSession(database);
    await renderApp({ database });

    await openScreen('Settings');

    expect(listControlNames(/£/, 'radio')).toEqual([]);
    expect(screen.getByText('Decimals are fixed once you have sessions.')).toBeOnTheScreen();
  });

  test('the current format is shown while a session exists', async () => {
    insertOwedSession(database);
    await renderApp({ database });

    await openScreen('Settings');

    expect(screen.getByText('£12.00')).toBeOnTheScreen();
  });
});

describe('in rupiah', () => {
  beforeEach(() => {
    updateSettings(database, { currencySymbol: 'Rp', currencyDecimalPlaces: 0 });
  });

  async function addTable(hourlyRate) {
    await renderApp({ database });
    await tap('Add table');
    await fillField('Name', 'Table 1');
    await fillField('Hourly rate', hourlyRate);
    await tap('Save');
  }

  test.each(['50.000', '50,000', '50000'])('a rate typed as %s is Rp 50,000', async (text) => {
    await addTable(text);

    expect(getCard('Table 1')).toHaveTextContent(/Rp 50,000\/h/);
  });

  test.each(['12.50', '12.00'])('a rate typed as %s is refused', async (text) => {
    await addTable(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use a whole number/);
  });

  test('46 minutes at Rp 50,000 cost Rp 38,333', async () => {
    insertRunningSession(database, { rateMinor: 50_000 });
    await renderApp({ database, time: parseTimeOfDay('19:46') });

    await tap('Stop Table 1');
    await tap('Paid now');

    expect(getControl('Taken today Rp 38,333')).toBeOnTheScreen();
  });
});

describe('on a device with a 12-hour clock and a decimal comma', () => {
  beforeEach(async () => {
    insertRunningSession(database, { table: insertTable(database, { hourlyRateMinor: 120_050 }) });
    updateSettings(database, { openingHours: buildDailyOpeningHours('11:00', '02:00') });
    await renderApp({
      database,
      time: parseTimeOfDay('19:46'),
      getLocaleFormats: () => ({
        decimalSeparator: ',',
        groupingSeparator: '.',
        uses24HourClock: false,
      }),
    });
  });

  test("amounts use the device's separators", () => {
    expect(getCard('Table 1')).toHaveTextContent(/£1\.200,50\/h/);
  });

  test('a rate field starts with a decimal comma', async () => {
    await tap('Add table');

    expect(getField('Hourly rate')).toHaveDisplayValue('1200,50');
  });

  test('the charge sheet shows 12-hour times', async () => {
    await tap('Stop Table 1');

    expect(getControl('Time 7:00 pm – 7:46 pm')).toBeOnTheScreen();
  });

  test('opening hours show 12-hour times', async () => {
    await openScreen('Settings');

    expect(listControlNames(/^Monday/)).toEqual(['Monday opens 11:00 am', 'Monday closes 2:00 am']);
  });
});
