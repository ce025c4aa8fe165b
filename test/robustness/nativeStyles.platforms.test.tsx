import { fireEvent, screen } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import {
  insertOwedSession,
  insertPaidSession,
  insertRunningSession,
  insertTable,
} from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { fillField, getControl, getField, openScreen, tap } from '../userActions';
import { fireLayout, setWindow } from './device';
import { buildCss, COMPILER_OPTIONS } from './nativeCss';
import { CARD, createTapSequence } from './writeControls/steps';

let css;
let consoleSpies;

beforeAll(async () => {
  css = await buildCss();
  // NativeWind registers ImageBackground, which React Native warns is deprecated.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  setupAllComponents();
  warnSpy.mockRestore();
});

beforeEach(async () => {
  // NativeWind reports a remount with console.log.
  consoleSpies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method).mockClear());
  registerCSS(css, COMPILER_OPTIONS);
  setWindow({ width: 390 });
  const database = createTestDatabase();
  insertRunningSession(database);
  const table = insertTable(database, { name: 'Table 2' });
  insertOwedSession(database, { table, playerName: 'Sam' });
  insertPaidSession(database, { table });
  await renderApp({ database });
});

test.each([
  ['a started table', createTapSequence(/^Table 2,/)],
  ['Edit tables', createTapSequence('Edit tables', 'Move Table 1 down')],
  ['New table with an error', createTapSequence('Add table', 'Save')],
  ['Edit table', createTapSequence(CARD, 'Edit table', 'Retire table')],
  ['a paused session', createTapSequence(CARD, 'Pause')],
  ['the charge sheet', createTapSequence('Stop Table 1', /^Time /, 'Discount or extra', 'Split')],
  ['the start sheet', createTapSequence(CARD, /^Started/, '5 min earlier', 'Close')],
  ['the player sheet', createTapSequence(CARD, /^Player/)],
  ['the move sheet', createTapSequence(CARD, 'Move table')],
  ['Edit session', createTapSequence(/^Unpaid £/, /^Sam, Table 2/, 'Edit')],
  ['Settled', createTapSequence(/^Taken today/, 'Mark unpaid')],
  ['Reports', () => openScreen('Reports')],
  [
    'Settings',
    async () => {
      await openScreen('Settings');
      await tap('Same every day');
      await tap('Delete all data');
      await fillField('Type DELETE to confirm', 'DELETE');
    },
  ],
])('%s renders without a warning or an unconverted class', async (_, open) => {
  await open();
  await fireLayout({ width: 173, height: 164 });

  // Lucide gives each SVG a class name of its own.
  const unconvertedClasses = screen.container
    .queryAll(({ type }) => !type.startsWith('RNSVG'))
    .flatMap(({ props }) => props.className ?? props.contentContainerClassName ?? []);
  expect(unconvertedClasses).toEqual([]);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('the classes of a button become its style, at 16 points per rem', () => {
  expect(getControl('Add table')).toHaveStyle({
    width: 44,
    height: 44,
    backgroundColor: '#14573a',
  });
});

test('text combines its classes with its style prop', () => {
  expect(screen.getByText('£0.20')).toHaveStyle({
    fontFamily: 'Inter-SemiBold',
    fontSize: 13,
    lineHeight: 18,
    color: '#101512',
    fontVariant: ['tabular-nums'],
  });
});

test('a pressed control is dimmed', async () => {
  await fireEvent(getControl('Add table'), 'pressIn');

  expect(getControl('Add table')).toHaveStyle({ opacity: Math.fround(0.7) });
});

test('a text input is not remounted when it gets an error', async () => {
  await tap('Add table');
  const input = getField('Name');

  await tap('Save');

  expect(input).toBeOnTheScreen();
  expect(input.parent).toHaveStyle({ borderColor: '#9b2c2c', borderWidth: 2 });
});
