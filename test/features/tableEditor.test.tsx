import { fireEvent, screen } from '@testing-library/react-native';
import { insertTable } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { fillField, getCard, getControl, getField, listControlNames, tap } from '../userActions';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

describe('a new table beside "Table 3", pool at 8.50', () => {
  beforeEach(async () => {
    insertTable(database, { name: 'Table 3', type: 'pool', hourlyRateMinor: 850 });
    await renderApp({ database });
    await tap('Add table');
  });

  test("the form starts from the previous table's type and rate", () => {
    expect(getControl('Pool', 'radio')).toBeChecked();
    expect(getField('Hourly rate')).toHaveDisplayValue('8.50');
  });

  test('the name is stored without surplus spaces', async () => {
    await fillField('Name', ' Table  1 ');
    await tap('Save');

    expect(listControlNames(/Free$/)).toEqual([
      'Table 3, Pool, £8.50/h, Free',
      'Table 1, Pool, £8.50/h, Free',
    ]);
  });

  test('Save and add another offers the next name', async () => {
    await fillField('Name', 'Table 9');
    await tap('Save and add another');

    expect(getField('Name')).toHaveDisplayValue('Table 10');
  });

  test('Close after Save and add another keeps the saved table and asks nothing', async () => {
    await fillField('Name', 'Table 4');
    await tap('Save and add another');

    await tap('Close');

    expect(getCard('Table 4')).toBeOnTheScreen();
  });

  test.each([
    ['Name', '  ', 'Enter a name.'],
    ['Name', 'a'.repeat(31), 'Use 30 characters or fewer.'],
    ['Name', 'table 3', 'Another table is already called Table 3.'],
    ['Hourly rate', '', /^Enter an amount/],
    ['Hourly rate', '1,200', /without a separator, like 1200/],
    ['Hourly rate', '10000', /9,999\.99.*Settings/],
  ])('%s "%s" is refused with a message', async (label, text, message) => {
    await fillField('Name', 'Table 4');
    await fillField(label, text);
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('Stay here in the discard question keeps the input', async () => {
    await fillField('Name', 'Table 4');

    await tap('Close');
    await tap('Stay here');

    expect(getField('Name')).toHaveDisplayValue('Table 4');
  });

  test('Discard leaves without saving', async () => {
    await fillField('Name', 'Table 4');

    await tap('Close');
    await tap('Discard');

    expect(listControlNames(/Free$/)).toEqual(['Table 3, Pool, £8.50/h, Free']);
  });
});

describe('a long press on a card', () => {
  beforeEach(async () => {
    insertTable(database);
    insertTable(database, { name: 'Table 2' });
    await renderApp({ database });
    await fireEvent(getCard('Table 1'), 'longPress');
    await advanceTimers(0);
  });

  test('opens an editor that changes name, type and rate', async () => {
    await fillField('Name', 'Window');
    await tap('Pool', 'radio');
    await fillField('Hourly rate', '7,5');
    await tap('Save');

    expect(getCard('Window')).toHaveAccessibleName('Window, Pool, £7.50/h, Free');
  });

  test('opens an editor that retires the table', async () => {
    await tap('Retire table');

    expect(listControlNames(/Free$/)).toEqual(['Table 2, Snooker, £12.00/h, Free']);
  });
});

describe('Edit tables', () => {
  async function openEditTables() {
    await renderApp({ database });
    await tap('Edit tables');
  }

  test.each(['Move Table 2 up', 'Move Table 1 down'])(
    '%s reorders the cards',
    async (buttonName) => {
      insertTable(database);
      insertTable(database, { name: 'Table 2' });
      await openEditTables();

      await tap(buttonName);
      await tap('Back');

      expect(listControlNames(/Free$/)).toEqual([
        'Table 2, Snooker, £12.00/h, Free',
        'Table 1, Snooker, £12.00/h, Free',
      ]);
    },
  );

  test('Restore brings back the card of a retired table', async () => {
    insertTable(database, { retired: true });
    await openEditTables();

    await tap('Restore');
    await tap('Back');

    expect(getCard('Table 1')).toHaveAccessibleName(/Free$/);
  });

  describe('with a retired table whose name is taken', () => {
    beforeEach(async () => {
      insertTable(database, { retired: true, hourlyRateMinor: 900 });
      insertTable(database);
      await openEditTables();
      await tap('Restore');
    });

    test('Restore asks for a new name', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        'Another table is already called Table 1. Choose a new name.',
      );
    });

    test('a new name restores the table', async () => {
      await fillField('Name', 'Corner');
      await tap('Save and restore');

      expect(getCard('Corner')).toHaveAccessibleName('Corner, Snooker, £9.00/h, Free');
    });
  });
});
