import { AppState, type NativeEventSubscription } from 'react-native';
import { SECOND_MS, truncateToSecond } from '../domain/time';

export interface Ticker {
  /** Calls `listener` at each whole second. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

/** One timer for all listeners. It stops in the background and ticks at once on return. */
export function createTicker(getCurrentTime: () => number): Ticker {
  const listeners = new Set<() => void>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let appStateSubscription: NativeEventSubscription | undefined;

  function scheduleTick(): void {
    const currentTime = getCurrentTime();
    timeoutId = setTimeout(tick, truncateToSecond(currentTime) + SECOND_MS - currentTime);
  }

  function tick(): void {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  function start(): void {
    scheduleTick();
    appStateSubscription = AppState.addEventListener('change', (state) => {
      clearTimeout(timeoutId);
      if (state !== 'background') {
        tick();
      }
    });
  }

  function stop(): void {
    clearTimeout(timeoutId);
    appStateSubscription?.remove();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        start();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stop();
        }
      };
    },
  };
}
