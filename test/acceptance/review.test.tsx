import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

const COMMENT = 'The area does not match the deed.';

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function openReview(isOnline = true) {
  const scenario = await fixtures.createScenario({ status: 'in_review' });
  const route = `/appraisals/${scenario.appraisal.id}`;
  const app = await renderApp({ user: scenario.specialist, route, isOnline });
  const getStatus = async () => (await fixtures.getAppraisal(scenario.appraisal.id)).status;
  return { ...scenario, ...app, route, getStatus };
}

async function typeComment(comment: string) {
  await pressButton('Return');
  fireEvent.changeText(await screen.findByLabelText(/should correct/), comment);
}

async function confirmApproval() {
  await pressButton('Approve');
  await pressButton('Confirm approval');
}

it('acceptance check 8: Return refuses a 5-character comment', async () => {
  const { getStatus } = await openReview();
  await typeComment('  Wrong      ');
  await screen.findByText('5 of at least 10 characters');

  await pressButton('Return with comment');

  expect(await screen.findByText('Write at least 10 characters. You have 5.')).toBeOnTheScreen();
  expect(await getStatus()).toBe('in_review');
});

it('acceptance check 8: a valid comment returns the appraisal and notifies the appraiser', async () => {
  const { appraisal, appraiser, getStatus, closeApp } = await openReview();
  await typeComment(COMMENT);
  await screen.findByText(`${COMMENT.length} characters`);

  await pressButton('Return with comment');

  await screen.findByText(`You returned ${appraisal.code}`);
  expect(await getStatus()).toBe('returned');
  await closeApp();
  await renderApp({ user: appraiser, route: '/notifications' });
  expect(await screen.findByText('Appraisal returned')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(COMMENT))).toBeOnTheScreen();
});

it('sends an offline approval when the connection returns', async () => {
  const { getStatus, setOnline } = await openReview(false);
  await confirmApproval();
  await screen.findByText(/Decision saved/);

  setOnline(true);

  await screen.findByText('Read-only: it has been approved.');
  expect(await getStatus()).toBe('approved');
});

it('explains on Home that an offline approval lost to another specialist', async () => {
  const { appraisal, phone, closeApp, getStatus } = await openReview(false);
  await confirmApproval();
  await screen.findByText(/Decision saved/);
  await closeApp();
  await fixtures.applyTransition(await fixtures.createUser('specialist'), appraisal.id, 'return');

  await renderApp({ phone });

  expect(
    await screen.findByText(`Your decision on ${appraisal.code} was not applied`),
  ).toBeOnTheScreen();
  expect(await getStatus()).toBe('returned');
});

it('keeps an unfinished comment when the app restarts', async () => {
  const { phone, route, closeApp } = await openReview();
  await typeComment(COMMENT);
  await screen.findByText(`${COMMENT.length} characters`);
  await closeApp();

  await renderApp({ phone, route });
  await pressButton('Return');

  await waitFor(() => expect(screen.getByLabelText(/should correct/)).toHaveDisplayValue(COMMENT));
});

it('shows the warnings and the changes of a resubmission in the summary', async () => {
  const { appraisal, appraiser, specialist } = await fixtures.createScenario({
    status: 'returned',
  });
  const fields = { notes: { value: 'Measured again', editedAt: new Date().toISOString() } };
  await fixtures.applyEdits(appraiser, appraisal.id, [
    { entity: 'form', op: 'upsert', entityId: appraisal.id, payload: { fields } },
  ]);
  await fixtures.addPhotos(appraiser, appraisal.id, 2, { origin: 'gallery' });
  await fixtures.applyTransition(appraiser, appraisal.id, 'submit');
  await renderApp({ user: specialist, route: `/appraisals/${appraisal.id}` });

  await pressButton(/See summary and changes/);

  expect(await screen.findByText('2 photos from the gallery')).toBeOnTheScreen();
  expect(screen.getByText('Now: Measured again')).toBeOnTheScreen();
  expect(screen.getByText('Added: 2')).toBeOnTheScreen();
});
