import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures, openTestSession } from '../support/testBackend';

const NEW_PASSWORD = 'another long phrase';

async function submitPasswords(values: { current?: string; confirmation?: string }) {
  const user = await fixtures.createUser('specialist');
  await renderApp({ user, route: '/change-password' });
  const { current = user.password, confirmation = NEW_PASSWORD } = values;
  fireEvent.changeText(await screen.findByLabelText('Current password'), current);
  fireEvent.changeText(screen.getByLabelText('New password'), NEW_PASSWORD);
  fireEvent.changeText(screen.getByLabelText('Repeat the new password'), confirmation);
  fireEvent.press(screen.getByRole('button', { name: 'Save password' }));
  return user;
}

it('keeps the chosen language after a restart', async () => {
  const user = await fixtures.createUser('appraiser');
  const { phone, closeApp } = await renderApp({ user, route: '/profile' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Português' }));
  await screen.findByText('Preferências');
  await closeApp();

  await renderApp({ phone, route: '/notifications' });

  expect(await screen.findByText('Nenhuma notificação')).toBeOnTheScreen();
});

it('changes the password', async () => {
  const { email, id } = await submitPasswords({});

  await screen.findByText('Password changed');

  expect((await openTestSession({ email, password: NEW_PASSWORD })).session.user.id).toBe(id);
});

it('shows the error and keeps the typed text when the current password is wrong', async () => {
  await submitPasswords({ current: 'not the password' });

  expect(await screen.findByText(/current password is (not |in)correct/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

it('refuses the change when the confirmation differs', async () => {
  await submitPasswords({ confirmation: 'something else' });

  expect(await screen.findByText('The passwords don’t match.')).toBeOnTheScreen();
});
