import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, set } from 'date-fns';

import { buildVisitEdit } from '../../server/test/support/edits';
import { pressControl } from '../support/press';
import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

// Two days ahead, so that no result depends on the hour at which the test runs.
const VISIT_START = set(addDays(new Date(), 2), {
  hours: 10,
  minutes: 0,
  seconds: 0,
  milliseconds: 0,
});

async function createPlannedVisit(columns = {}) {
  const scenario = await fixtures.createScenario(columns);
  const edit = buildVisitEdit({ startsAt: VISIT_START.toISOString() });
  await fixtures.applyEdits(scenario.appraiser, scenario.appraisal.id, [edit]);
  return scenario;
}

async function openVisitList(user) {
  const app = await renderApp({ user, route: '/schedule' });
  await pressControl('List', 'radio');
  return app;
}

async function chooseStart(start: Date) {
  await pressControl(/^Date:/);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', start);
}

function waitForServerAppraisal(appraisalId: string, expectedFields: object) {
  return waitFor(async () =>
    expect(await fixtures.getAppraisal(appraisalId)).toMatchObject(expectedFields),
  );
}

it('acceptance check 11: a saved visit makes the appraisal scheduled and appears on the Schedule', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  await openVisitList(appraiser);
  await screen.findByText('No visits scheduled');

  await pressControl('Schedule visit');
  await pressControl('Appraisal: Choose');
  fireEvent.press(await screen.findByText(appraisal.address));
  await chooseStart(VISIT_START);
  await pressControl('Save visit');

  expect(await screen.findByLabelText('Visit options')).toBeOnTheScreen();
  expect(screen.getByText(appraisal.address)).toBeOnTheScreen();
  await waitForServerAppraisal(appraisal.id, {
    status: 'scheduled',
    visitStartsAt: VISIT_START.toISOString(),
  });
});

it('warns when a new visit overlaps another', async () => {
  const { appraiser } = await createPlannedVisit();
  await renderApp({ user: appraiser, route: '/visits/edit', isOnline: false });

  await chooseStart(set(VISIT_START, { minutes: 30 }));

  expect(await screen.findByText('Overlaps another visit')).toBeOnTheScreen();
});

it('asks before leaving the editor when a note is unsaved', async () => {
  await openVisitList((await fixtures.createScenario()).appraiser);
  await pressControl('Schedule visit');
  fireEvent.changeText(await screen.findByLabelText('Contact note'), 'Ring twice');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns the appraisal to assigned when its only visit is cancelled', async () => {
  const { appraiser, appraisal } = await createPlannedVisit();
  await openVisitList(appraiser);

  await pressControl('Visit options');
  await pressControl('Cancel visit');
  await screen.findByText('Cancel this visit?');
  await pressControl('Cancel visit');

  await waitForServerAppraisal(appraisal.id, { status: 'assigned' });
});

it('dials only the first number when the phone field holds an extension', async () => {
  const { appraiser } = await createPlannedVisit({ clientPhone: '+57 (605) 385-1234 ext. 12' });
  const { services } = await renderApp({ user: appraiser });

  await pressControl('Call');

  expect(services.linking.openUrl).toHaveBeenCalledWith('tel:+576053851234');
});

it('shares a confirmation that names the address', async () => {
  const { appraiser, appraisal } = await createPlannedVisit();
  const { services } = await openVisitList(appraiser);

  await pressControl('Send confirmation');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(appraisal.address),
  );
});

it('shows a specialist the visit without the controls that edit it', async () => {
  const { specialist, appraisal } = await createPlannedVisit();

  await openVisitList(specialist);

  expect(await screen.findByText(appraisal.address)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Visit options')).toBeNull();
});
