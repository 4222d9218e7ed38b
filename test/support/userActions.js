import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses the control with `role` and `name`, and lets the work that it starts finish. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setSwitch(name, value) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => {
    fireEvent(control, 'valueChange', value);
  });
}

/** Opens the date or time field `label` and chooses `value`. */
export async function pickDateOrTime(label, value) {
  await pressButton(label);
  await enterText('Picker value', value);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
