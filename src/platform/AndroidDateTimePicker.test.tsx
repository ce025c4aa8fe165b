import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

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
  await render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each(['date', 'time'])('mounting opens the %s dialog at the given value', async (mode) => {
  await renderPicker({ mode });

  expect(getDialogOptions()).toMatchObject({ mode, value: INITIAL_VALUE });
});

test.each([true, false])('the dialog follows uses24HourClock=%s', async (uses24HourClock) => {
  await renderPicker({ uses24HourClock });

  expect(getDialogOptions().is24Hour).toBe(uses24HourClock);
});

test('confirming the dialog passes the selected value to onConfirm', async () => {
  const { onConfirm } = await renderPicker();

  getDialogOptions().onValueChange({}, SELECTED_VALUE);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('cancelling the dialog calls onDismiss', async () => {
  const { onDismiss } = await renderPicker();

  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a dialog that fails to open calls onDismiss', async () => {
  const { onDismiss } = await renderPicker();

  getDialogOptions().onError(new Error('No activity is attached'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a render with new props does not reopen the dialog', async () => {
  const props = await renderPicker();

  await screen.rerender(
    <AndroidDateTimePicker {...props} value={SELECTED_VALUE} onConfirm={jest.fn()} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirming calls the onConfirm of the latest render', async () => {
  const props = await renderPicker();
  const latestOnConfirm = jest.fn();
  await screen.rerender(<AndroidDateTimePicker {...props} onConfirm={latestOnConfirm} />);

  getDialogOptions().onValueChange({}, SELECTED_VALUE);

  expect(latestOnConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('unmounting closes the dialog', async () => {
  await renderPicker({ mode: 'date' });

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
});

test('a dismissal reported after unmounting does not call onDismiss', async () => {
  const { onDismiss } = await renderPicker();
  await screen.unmount();

  getDialogOptions().onDismiss();

  expect(onDismiss).not.toHaveBeenCalled();
});
