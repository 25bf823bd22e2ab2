import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function press(name, role = 'button') {
  const control = await waitFor(() =>
    screen.getByRole(role, { name, disabled: false }),
  );
  fireEvent.press(control);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
