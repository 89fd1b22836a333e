import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { setAppStatus } from '../../dev/standIns/phoneState';
import { parseLocalDateTime } from '../../src/core/dates';

/** Renders the whole app on the phone of a context from createWorkflowContext. */
export async function renderApp({ device }) {
  const result = await render(<App device={device} />);
  await screen.findAllByText(/./);
  return result;
}

/** A string matches the start of the accessible name, after any icon glyph. The last match is the topmost. */
export async function tap(name, role = 'button') {
  const pattern =
    typeof name === 'string'
      ? new RegExp(`^[\\ue000-\\uf8ff ]*${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
      : name;
  const controls = await screen.findAllByRole(role, { name: pattern });
  await fireEvent.press(controls[controls.length - 1]);
  // Lets the promise chain of a form or command settle.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

export function openTab(name) {
  return tap(name, 'tab');
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label, { exact: true });
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

/** Taps a date or time field and answers the system picker with a LocalDateTime. */
export function pickDateTime({ phone }, label, dateTime) {
  phone.pickedDate = parseLocalDateTime(dateTime);
  return tap(label);
}

export function simulateBackgroundPeriod({ phone }, durationMs) {
  return act(async () => {
    setAppStatus(phone, 'background');
    await new Promise((resolve) => setImmediate(resolve));
    phone.now = new Date(phone.now.getTime() + durationMs);
    phone.monotonicMs += durationMs;
    setAppStatus(phone, 'active');
  });
}
