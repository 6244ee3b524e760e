import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { closeUserSession } from '@/lib/session/userSession';

import { saveFormValues } from '../support/fieldWork';
import { renderApp } from '../support/renderApp';
import { fixtures, openTestSession } from '../support/testBackend';

/** Leaves one form edit unsent on a phone whose app is closed. */
async function createPhoneWithPendingEdit(status: 'visited' | 'returned' = 'visited') {
  const scenario = await fixtures.createScenario({ status });
  const { session, phone } = await openTestSession(scenario.appraiser);
  await saveFormValues(session, scenario.appraisal.id, { notes: 'Roof needs repair' });
  await closeUserSession(session);
  return { ...scenario, phone };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('acceptance check 7: offline form edits and two photos sync when connectivity returns', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario({ status: 'visited' });
  const { setOnline } = await renderApp({
    user: appraiser,
    isOnline: false,
    route: `/appraisals/${appraisal.id}`,
  });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Corner lot');
  fireEvent.press(screen.getByRole('tab', { name: 'Photos' }));
  await pressButton('Take photo: Facade');
  await screen.findByText('1 of 6 photos');
  await pressButton('Take photo: Facade');
  await waitFor(() => expect(screen.getAllByLabelText(/Facade, photo .*Pending/)).toHaveLength(2));

  setOnline(true);

  await waitFor(() => expect(screen.getAllByLabelText(/Facade, photo .*Synced/)).toHaveLength(2));
  expect(await fixtures.getAppraisal(appraisal.id)).toMatchObject({
    formData: { notes: 'Corner lot' },
    photos: [{}, {}],
  });
  act(() => router.push('/sync-status'));
  await screen.findByText('Nothing to send');
  expect(screen.getByLabelText('Pending: 0')).toBeOnTheScreen();
});

it('acceptance check 12: Sign out warns about pending changes before it proceeds', async () => {
  const { phone } = await createPhoneWithPendingEdit();
  await renderApp({ phone, isOnline: false, route: '/profile' });

  await pressButton('Sign out');

  expect(await screen.findByText('You have 1 unsent change')).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('leads to Sign in when the session is revoked', async () => {
  const { phone, appraiser } = await createPhoneWithPendingEdit();
  await fixtures.revokeTokens(appraiser.id);

  await renderApp({ phone });

  expect(await screen.findByDisplayValue(appraiser.email)).toBeOnTheScreen();
});

describe('Sync status with an edit that met a lock', () => {
  async function openRejectedEdit() {
    const scenario = await createPhoneWithPendingEdit('returned');
    await fixtures.applyTransition(scenario.appraiser, scenario.appraisal.id, 'submit');
    await renderApp({ phone: scenario.phone, route: '/sync-status' });
    await screen.findByText('The appraisal was already submitted and cannot be edited.');
    return scenario;
  }

  it('shows what was typed', async () => {
    await openRejectedEdit();

    expect(screen.getByText('Notes: Roof needs repair')).toBeOnTheScreen();
  });

  it('reapplies it once the appraisal is returned', async () => {
    const { specialist, appraisal } = await openRejectedEdit();
    await fixtures.applyTransition(specialist, appraisal.id, 'return');
    await pressButton('Sync now');

    await pressButton('Reapply');

    await screen.findByText('Nothing to send');
    expect((await fixtures.getAppraisal(appraisal.id)).formData.notes).toBe('Roof needs repair');
  });

  it('discards it only after a confirmation', async () => {
    await openRejectedEdit();
    await pressButton('Discard');
    await screen.findByText('Discard this change?');

    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  });
});
