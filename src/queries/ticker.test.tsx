import { installAppState } from '../../test/robustness/device';
import { createTicker } from './ticker';

let ticker;
let listener;
let setAppState;

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(1_800_000_000_300);
  setAppState = installAppState();
  ticker = createTicker(Date.now);
  listener = jest.fn(() => Date.now());
});

test('ticks fall on whole seconds', () => {
  ticker.subscribe(listener);

  jest.advanceTimersByTime(2000);

  expect(listener.mock.results.map(({ value }) => value)).toEqual([
    1_800_000_001_000, 1_800_000_002_000,
  ]);
});

test('two listeners share one timer', () => {
  ticker.subscribe(listener);
  ticker.subscribe(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

test('the timer stops when the last listener unsubscribes', () => {
  const unsubscribe = ticker.subscribe(listener);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('a listener that unsubscribes during a tick leaves no timer', () => {
  const unsubscribe = ticker.subscribe(() => unsubscribe());

  jest.advanceTimersByTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});

test('nothing ticks in the background', async () => {
  ticker.subscribe(listener);

  await setAppState('background');
  jest.advanceTimersByTime(5000);

  expect(listener).not.toHaveBeenCalled();
});

test('a return to the foreground ticks at once', async () => {
  ticker.subscribe(listener);
  await setAppState('background');

  await setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('repeated state changes leave one tick per second', async () => {
  ticker.subscribe(listener);
  await setAppState('inactive');
  await setAppState('active');
  listener.mockClear();

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});
