import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

async function openCompletedAppraisal(photoCount: number, isOnline = true) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  await fixtures.completeFieldWork(appraiser, appraisal.id, photoCount);
  const app = await renderApp({ user: appraiser, route: `/appraisals/${appraisal.id}`, isOnline });
  fireEvent.press(await screen.findByRole('button', { name: 'Submit' }));
  return { ...app, appraisal };
}

it('acceptance check 6: Submit is blocked with five photos and a complete form', async () => {
  await openCompletedAppraisal(5);

  expect(await screen.findByText(/at least 6 photos required/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit for review' })).toBeNull();
});

it('sends an offline submit when the connection returns', async () => {
  const { appraisal, setOnline } = await openCompletedAppraisal(6, false);
  fireEvent.press(await screen.findByRole('button', { name: 'Submit for review' }));
  await screen.findByText('Waiting to send');

  setOnline(true);

  expect(await screen.findByText('Read-only while it is in review.')).toBeOnTheScreen();
  expect((await fixtures.getAppraisal(appraisal.id)).status).toBe('in_review');
});

it('unlocks editing when an unsent submit is withdrawn', async () => {
  await openCompletedAppraisal(6, false);
  fireEvent.press(await screen.findByRole('button', { name: 'Submit for review' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});
