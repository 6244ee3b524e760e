import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { fixtures } from '../support/testBackend';

it('says "No notifications" when the inbox is empty', async () => {
  await renderApp({ user: await fixtures.createUser('appraiser'), route: '/notifications' });

  expect(await screen.findByText('No notifications')).toBeOnTheScreen();
});

it('opens the target of a tapped notification and marks it as read', async () => {
  const { bankUser } = await fixtures.createScenario({ status: 'scheduled' });
  await renderApp({ user: bankUser });
  fireEvent.press(await screen.findByRole('button', { name: 'Notifications, 1 unread' }));

  fireEvent.press(await screen.findByRole('button', { name: /^Unread. Visit scheduled/ }));

  expect(await screen.findByLabelText(/^Visit scheduled, Current stage/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fixtures.listNotifications(bankUser.id)).toMatchObject([{ read: true }]),
  );
});

it('marks all as read while offline', async () => {
  const { bankUser } = await fixtures.createScenario({ status: 'visited' });
  await renderApp({ user: bankUser, route: '/notifications', isOnline: false });
  await screen.findByText('2 unread');
  await screen.findByText('Visit done');

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByLabelText('Mark as read').length).toBe(0));
});

it('loads older notifications at the end of the list', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  await fixtures.createNotifications(appraiser.id, appraisal.id, 70);
  await renderApp({ user: appraiser, route: '/notifications' });
  const getList = () => screen.UNSAFE_getByProps({ testID: 'inbox' });
  await waitFor(() => expect(getList().props.data).toHaveLength(50));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(70));
});

it('says that the target is gone when the appraisal was cancelled', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  await fixtures.cancelAppraisal(appraisal.id);
  await renderApp({ user: appraiser, route: '/notifications' });

  fireEvent.press(await screen.findByText('Appraisal cancelled'));

  expect(await screen.findByText('This appraisal is no longer available.')).toBeOnTheScreen();
});

it('shows a banner and syncs when a push message arrives', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { phone } = await renderApp({ user: appraiser, isSynced: false });
  await waitFor(() => expect(phone.network.requests).toContain('GET /notifications'));
  await screen.findByLabelText(/synced/i);
  await fixtures.createNotifications(appraiser.id, appraisal.id, 1);

  phone.emitPushMessage({ title: 'News', body: 'Open Lindero', appraisalId: null });

  expect(await screen.findByText('Open Lindero')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});
