import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { advanceTimers } from '../renderApp';

/** Replaces emitter.addEventListener. The returned array holds the current listeners, oldest first. */
function captureListeners(emitter) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

/** Call before renderApp. Returns the function that reports a new state, such as 'background'. */
export function installAppState() {
  const listeners = captureListeners(AppState);
  return (state) => act(() => [...listeners].forEach((listener) => listener(state)));
}

export function getModals() {
  return screen.container.queryAll((element) => element.type === 'Modal');
}

/**
 * Call before renderApp. Returns the function that presses Android's back button, which goes to the
 * topmost modal window or else to the newest listener. It resolves to false if the app would exit.
 */
export function installBackButton() {
  const listeners = captureListeners(BackHandler);
  return async () => {
    const modal = getModals().at(-1);
    let isHandled = true;
    await act(() => {
      if (modal) {
        modal.props.onRequestClose();
      } else {
        isHandled = [...listeners].reverse().some((listener) => listener());
      }
    });
    await advanceTimers(500);
    return isHandled;
  };
}

/** Call before renderApp. */
export function setWindow({ width = 390, height = 844, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Jest has no layout engine, so this reports one size to every view that measures itself. */
export async function fireLayout({ width, height }) {
  const views = screen.container.queryAll(
    (element) => element.type === 'View' && element.props.onLayout,
  );
  await act(() =>
    views.forEach((view) =>
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height } } }),
    ),
  );
  await advanceTimers(0);
}

/** Taps at a window position, then waits as long as a finger takes within a double tap. */
export async function tapQuickly(element, { pageX, pageY } = { pageX: 200, pageY: 400 }) {
  await fireEvent.press(element, { nativeEvent: { pageX, pageY, timestamp: Date.now() } });
  await advanceTimers(150);
}
