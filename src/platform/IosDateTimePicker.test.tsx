import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createTapGuard, TapGuardContext } from '../components/tapGuard';
import { IosDateTimePicker } from './IosDateTimePicker';

const INITIAL_VALUE = new Date(2026, 9, 24, 19, 42);
const SELECTED_VALUE = new Date(2026, 9, 24, 20, 15);

async function renderPicker(overrides = {}) {
  const props = {
    mode: 'time',
    title: 'Start time',
    value: INITIAL_VALUE,
    uses24HourClock: true,
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  const tapGuard = createTapGuard();
  await render(<IosDateTimePicker {...props} />, {
    wrapper: ({ children }) => <TapGuardContext value={tapGuard}>{children}</TapGuardContext>,
  });
  return props;
}

function getNativePicker() {
  return screen.getByTestId('native-date-time-picker');
}

async function selectValue(value) {
  await fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: value.getTime() } });
}

test('the dialog shows its title', async () => {
  await renderPicker({ title: 'End date' });

  expect(screen.getByText('End date')).toBeOnTheScreen();
});

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('mode %s uses the %s style', async (mode, displayIOS) => {
  await renderPicker({ mode });

  expect(getNativePicker().props).toMatchObject({ mode, displayIOS });
});

test('Done without a selection confirms the initial value', async () => {
  const { onConfirm } = await renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[INITIAL_VALUE]]);
});

test('Done confirms the selected value, once', async () => {
  const { onConfirm } = await renderPicker();
  await selectValue(SELECTED_VALUE);

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('Cancel dismisses without confirming the selection', async () => {
  const { onConfirm, onDismiss } = await renderPicker();
  await selectValue(SELECTED_VALUE);

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a render with a new value keeps the selection', async () => {
  const props = await renderPicker();
  await selectValue(SELECTED_VALUE);

  await screen.rerender(<IosDateTimePicker {...props} value={new Date(2026, 9, 24, 19, 43)} />);

  expect(getNativePicker()).toHaveProp('date', SELECTED_VALUE.getTime());
});
