import { fireEvent, screen } from '@testing-library/react-native';

import { respondWith } from '../support/fakes/network';
import { pressControl } from '../support/press';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

async function submitCredentials({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

it('opens Home when the email has capitals and a trailing space', async () => {
  const { email, password } = await fixtures.createUser('appraiser');
  await renderApp();

  await submitCredentials({ email: `${email.toUpperCase()} `, password });

  expect(await screen.findByText('No appraisals assigned')).toBeOnTheScreen();
});

it('shows an error beside the email when it is incomplete', async () => {
  await renderApp();

  await submitCredentials({ email: 'camila', password: 'any password' });

  expect(await screen.findByText(/^Enter a full email/)).toBeOnTheScreen();
});

it('says so when the password is wrong', async () => {
  const { email } = await fixtures.createUser('appraiser');
  await renderApp();

  await submitCredentials({ email, password: 'not the password' });

  expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
});

it('explains that signing in needs a connection when offline', async () => {
  await renderApp({ isOnline: false });

  await submitCredentials({ email: 'ana@lindero.test', password: 'any password' });

  expect(await screen.findByText(/You need internet to sign in/)).toBeOnTheScreen();
});

it('shows the wait when attempts are rate limited', async () => {
  const { phone } = await renderApp();
  const error = { code: 'rate_limited', message: '', details: { retryAfterSeconds: 601 } };
  phone.network.interceptor = (request) => respondWith(request, 429, error);

  await submitCredentials({ email: 'ana@lindero.test', password: 'any password' });

  expect(await screen.findByText(/Try again in 11 minutes/)).toBeOnTheScreen();
});

it('opens Home with the offline banner when launched offline with a cached login', async () => {
  const { appraiser } = await fixtures.createScenario();

  await renderApp({ user: appraiser, isOnline: false });

  expect(await screen.findByLabelText('To schedule: 1')).toBeOnTheScreen();
  expect((await screen.findAllByText('Working offline')).length).toBeGreaterThan(0);
});

it("sends bank staff to their own tabs when they open an appraiser's route", async () => {
  const { bankUser } = await fixtures.createScenario();

  await renderApp({ user: bankUser, route: '/schedule' });

  expect(await screen.findByRole('tab', { name: 'Tracking' })).toBeOnTheScreen();
});
