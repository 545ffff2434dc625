/** Finds and operates controls by role and accessible name, as a screen reader does. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp.jsx';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

export function getAlert(name) {
  return screen.getByRole('alert', { name });
}

export function queryAlert(name) {
  return screen.queryByRole('alert', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** The labels of the controls with `role` that match `pattern`, in screen order. */
export function getLabels(role, pattern) {
  return screen
    .queryAllByRole(role)
    .map(getLabel)
    .filter((label) => pattern.test(label));
}

export async function tapElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

/** Taps the buttons called `names`, one after another. */
export async function tap(...names) {
  for (const name of names) {
    await tapElement(getButton(name));
  }
}

export async function tapCheckboxes(...names) {
  for (const name of names) {
    await tapElement(getCheckbox(name));
  }
}

export function tapRadio(name) {
  return tapElement(getRadio(name));
}

export function tapTab(name) {
  return tapElement(screen.getByRole('tab', { name }));
}

export function tapSwitch(name) {
  return tapElement(screen.getByRole('switch', { name }));
}

/** The text input called `label`. A search button or a sheet can carry the same label. */
export function getInput(label) {
  const inputs = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
  expect(inputs).toHaveLength(1);
  return inputs[0];
}

export async function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
  await flushUpdates();
}

/** Runs the accessibility action that `element` lists under `actionLabel`. */
export async function runAccessibilityAction(element, actionLabel) {
  const { accessibilityActions } = element.props;
  expect(accessibilityActions.map(({ label }) => label)).toContain(actionLabel);
  const { name } = accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}

/** Both taps arrive before the screen has rendered the result of the first. */
export async function doubleTap(element) {
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await flushUpdates();
}
