import { fireEvent, screen } from '@testing-library/react-native';
import { parseLocalTime } from './builders';
import { advanceTimers, tapElement } from './renderApp';

/** The last match, which is the one in the topmost dialog, sheet or screen. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export function tap(name, role = 'button') {
  return tapElement(getControl(name, role));
}

export function getCard(tableName) {
  return screen.getByRole('button', { name: new RegExp(`^${tableName},`) });
}

export function getField(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export async function fillField(label, text) {
  await fireEvent.changeText(getField(label), text);
  await advanceTimers(0);
}

/** Opens the picker of the button whose name starts with `title`. localTime is 'yyyy-MM-dd HH:mm'. */
export async function pickDateTime(title, localTime) {
  await tap(new RegExp(`^${title}`));
  await fireEvent(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date(parseLocalTime(localTime)),
  );
  await advanceTimers(0);
}

export async function openScreen(name) {
  await tap('Open menu');
  // Under Jest the drawer's native animation never reveals its content.
  await tapElement(screen.getByRole('button', { name, includeHiddenElements: true }));
}

export function openSessionDetail(tableName = 'Table 1') {
  return tapElement(getCard(tableName));
}

/** The label and value of a read-only row on the charge sheet or Session Detail. */
export function getDetailRow(label) {
  return screen.getByText(label).parent;
}

export function getChargeSheet() {
  return screen.getByLabelText(/ · Charge$/);
}

/** The accessible names of the matching controls, in screen order. */
export function listControlNames(name, role = 'button') {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
