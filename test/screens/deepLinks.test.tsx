import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

const HOME_TEXTS = { bank: 'In progress by stage', specialist: 'Next to review' };

it.each([
  ['bank', '/appraisals/:id?tab=form', 'Form'],
  ['bank', '/schedule', 'Schedule'],
  ['bank', '/appraisals?status=all', 'Appraisals'],
  ['bank', '/visits/edit?appraisalId=:id', 'Save visit'],
  ['specialist', '/tracking/:id', 'Progress'],
  ['specialist', '/overview', 'In progress by stage'],
] as const)('sends the %s role Home from %s', async (role, route, foreignText) => {
  const { bankUser, specialist, appraisal } = await fixtures.createScenario({
    status: 'in_review',
  });
  const user = role === 'bank' ? bankUser : specialist;

  await renderApp({ user, route: route.replace(':id', appraisal.id) });

  expect(await screen.findByText(HOME_TEXTS[role])).toBeOnTheScreen();
  expect(screen.queryByText(foreignText, { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['appraiser', '/appraisals'],
  ['bank', '/tracking'],
] as const)("shows another %s nothing of someone else's appraisal", async (role, path) => {
  const { appraisal } = await fixtures.createScenario();
  const bankId = role === 'bank' ? (await fixtures.createBank()).id : null;

  await renderApp({
    user: await fixtures.createUser(role, { bankId }),
    route: `${path}/${appraisal.id}`,
  });

  expect(await screen.findByText(/no longer available/i)).toBeOnTheScreen();
  expect(screen.queryByText(appraisal.address, { includeHiddenElements: true })).toBeNull();
});

it('sends a signed-out visitor to Sign in', async () => {
  await renderApp({ route: '/notifications' });

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
