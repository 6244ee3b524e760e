import { screen, within } from '@testing-library/react-native';

import {
  createAssignments,
  scrollToEnd,
  typeSearch,
  waitForLoadedIds,
} from '../support/listScreen';
import { renderApp } from '../support/renderApp';

it('acceptance check 1: 45 assignments load as 20, 40 and 45 with no duplicate', async () => {
  const { appraiser, ids } = await createAssignments(Array.from({ length: 45 }, () => ({})));
  await renderApp({ user: appraiser, isSynced: false, route: '/appraisals' });
  await waitForLoadedIds(ids.slice(0, 20));

  scrollToEnd();
  await waitForLoadedIds(ids.slice(0, 40));
  scrollToEnd();
  await waitForLoadedIds(ids);

  expect(await screen.findByText('45 appraisals')).toBeOnTheScreen();
});

it('acceptance check 2: offline, part of an address finds cached results labelled "local"', async () => {
  const { appraiser, ids } = await createAssignments([
    { address: 'KR 35 B 84 215' },
    ...Array.from({ length: 30 }, () => ({ address: 'Calle 70 # 27-36' })),
  ]);
  await renderApp({ user: appraiser, isOnline: false, route: '/appraisals' });

  await typeSearch('carrera 35');

  await waitForLoadedIds(ids.slice(-1));
  const card = await screen.findByRole('button', { name: /KR 35 B 84 215/ });
  expect(within(card).getByText('local')).toBeOnTheScreen();
});
