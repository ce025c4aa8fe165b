import { Skia } from '@shopify/react-native-skia';
import { Image, Text } from 'react-native';
import { SECOND_MS } from '../../src/domain/time';
import { insertRunningSession, insertTable, START_TIME } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { openScreen } from '../userActions';
import { watchStatements } from '../watchStatements';
import { fireLayout } from './device';

let app;

beforeEach(async () => {
  const database = createTestDatabase();
  for (let tableNumber = 1; tableNumber <= 40; tableNumber += 1) {
    insertRunningSession(database, {
      table: insertTable(database, { name: `Table ${tableNumber}` }),
    });
  }
  app = await renderApp({ database, time: START_TIME + 5 * SECOND_MS });
  await fireLayout({ width: 173, height: 164 });
  await advanceTimers(2000);
});

/** Starts recording. The returned function lists the props of each render of `component` since. */
function watchRenders(component) {
  const renderSpy = jest.spyOn(component.prototype, 'render');
  renderSpy.mockClear();
  return () => renderSpy.mock.contexts.map(({ props }) => props);
}

describe('one tick with 40 running tables', () => {
  test('executes no SQL', async () => {
    const getStatements = watchStatements(app.database);

    await app.advanceTime(SECOND_MS);

    expect(getStatements()).toEqual([]);
  });

  test('leaves one timer', async () => {
    await app.advanceTime(SECOND_MS);

    expect(jest.getTimerCount()).toBe(1);
  });

  test('draws no felt and renders no image', async () => {
    const makeSurfaceSpy = jest.spyOn(Skia.Surface, 'Make');
    const getImageRenders = watchRenders(Image);

    await app.advanceTime(SECOND_MS);

    expect(makeSurfaceSpy).not.toHaveBeenCalled();
    expect(getImageRenders()).toHaveLength(0);
  });

  test('renders only the digit that changes on each card', async () => {
    const getTextRenders = watchRenders(Text);

    await app.advanceTime(SECOND_MS);

    expect(getTextRenders().map(({ children }) => children)).toEqual(Array(40).fill('6'));
  });
});

test('Tables does not tick behind another screen', async () => {
  await openScreen('Settings');
  const getTextRenders = watchRenders(Text);

  await app.advanceTime(SECOND_MS);

  expect(getTextRenders()).toHaveLength(0);
});
