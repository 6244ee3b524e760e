import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with that accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
