import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { App } from '../src/app/App';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/tapGuard';
import { SECOND_MS } from '../src/domain/time';
import { generateTestId, START_TIME } from './builders';
import { createTestDatabase } from './database';

const BRITISH_FORMATS = { decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };

/** A test confirms a value by firing "confirm" on this element; see pickDateTime. */
function DateTimePicker({ title, onConfirm, onDismiss }) {
  return (
    <Pressable
      testID="date-time-picker"
      aria-label={title}
      onConfirm={onConfirm}
      onPress={onDismiss}
    />
  );
}

/** Runs the app's timers and animations. The billing clock does not move. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Taps, then waits as long as a person does between two separate taps. */
export async function tapElement(element) {
  await fireEvent.press(element);
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
}

/**
 * Renders the whole app on a real SQLite database. The billing clock stands at `time` until the
 * test moves it.
 */
export async function renderApp({
  database = createTestDatabase(),
  time = START_TIME,
  ...overrides
} = {}) {
  let currentTime = time;
  const dependencies = {
    openDatabase: () => database,
    getCurrentTime: () => currentTime,
    generateId: generateTestId,
    getLocaleFormats: () => BRITISH_FORMATS,
    DateTimePicker,
    ...overrides,
  };
  await render(<App dependencies={dependencies} />);
  await advanceTimers(0);

  /** Sets the billing clock and lets one tick pass. */
  async function setTime(nextTime) {
    currentTime = nextTime;
    await advanceTimers(SECOND_MS);
  }

  return {
    database,
    setTime,
    advanceTime: (durationMs) => setTime(currentTime + durationMs),
    closeApp: screen.unmount,
  };
}
