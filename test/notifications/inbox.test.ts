import { countQueue } from '@/lib/database/queue';
import { LANGUAGE_SETTING_KEY } from '@/lib/i18n/language';
import { countUnreadNotifications, listNotifications } from '@/lib/notifications/inboxStore';
import { markAllNotificationsRead, markNotificationRead } from '@/lib/notifications/readMarks';
import { fetchOlderNotifications } from '@/lib/notifications/syncNotifications';
import { signOut } from '@/lib/session/storedLogin';

import { fixtures, openTestSession } from '../support/testBackend';

async function openInbox(notificationCount: number) {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const addNotifications = (count: number) =>
    fixtures.createNotifications(appraiser.id, appraisal.id, count);
  await addNotifications(notificationCount);
  const testSession = await openTestSession(appraiser);
  const { database } = testSession.session;
  return {
    ...testSession,
    appraiser,
    addNotifications,
    listStored: () => listNotifications(database, 1000),
    countUnread: () => countUnreadNotifications(database),
    countUnreadOnServer: async () =>
      (await fixtures.listNotifications(appraiser.id)).filter((item) => !item.read).length,
  };
}

it('stores one page and counts every unread notification', async () => {
  const { listStored, countUnread } = await openInbox(120);

  expect([(await listStored()).length, await countUnread()]).toEqual([50, 120]);
});

it('pages to the end without changing the unread count', async () => {
  const { session, listStored, countUnread } = await openInbox(120);

  for (let pageIndex = 0; pageIndex < 3; pageIndex++) await fetchOlderNotifications(session);

  expect([(await listStored()).length, await countUnread()]).toEqual([120, 120]);
});

it('keeps the older pages when a few notifications arrive', async () => {
  const { session, syncNow, addNotifications, listStored, countUnread } = await openInbox(120);
  await fetchOlderNotifications(session);

  await addNotifications(3);
  await syncNow();

  expect([(await listStored()).length, await countUnread()]).toEqual([103, 123]);
});

it('leaves no gap when more than a page arrives between two syncs', async () => {
  const { session, syncNow, addNotifications, listStored } = await openInbox(10);

  await addNotifications(70);
  await syncNow();
  await fetchOlderNotifications(session);

  expect(await listStored()).toHaveLength(80);
});

it('sends an offline read mark later, and never counts it as a pending change', async () => {
  const { session, phone, syncNow, listStored, countUnread, countUnreadOnServer } =
    await openInbox(2);
  phone.network.isOnline = false;

  await markNotificationRead(session, (await listStored())[0]!.id);
  await syncNow();
  expect([await countUnread(), await countUnreadOnServer()]).toEqual([1, 2]);
  expect((await countQueue(session.database)).pending).toBe(0);

  phone.network.isOnline = true;
  await syncNow();
  expect([await countUnread(), await countUnreadOnServer()]).toEqual([1, 1]);
});

it('leaves a later notification unread when all are marked offline', async () => {
  const { session, syncNow, addNotifications, countUnread, countUnreadOnServer } =
    await openInbox(120);
  await addNotifications(1);

  await markAllNotificationsRead(session);
  expect(await countUnread()).toBe(0);

  await syncNow();
  expect([await countUnread(), await countUnreadOnServer()]).toEqual([1, 1]);
});

it('sends more read marks than one request can carry', async () => {
  const { session, syncNow, countUnreadOnServer } = await openInbox(250);
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) await fetchOlderNotifications(session);

  await markAllNotificationsRead(session);
  await syncNow();

  expect(await countUnreadOnServer()).toBe(0);
});

it('follows the read marks of another phone beyond the first page', async () => {
  const { session, syncNow, appraiser, countUnread } = await openInbox(120);
  await fetchOlderNotifications(session);
  const otherPhone = await openTestSession(appraiser);

  await markAllNotificationsRead(otherPhone.session);
  await otherPhone.syncNow();
  await syncNow();

  expect(await countUnread()).toBe(0);
});

it('keeps an unsent read mark for the next sign-in', async () => {
  const { session, phone, appraiser, countUnreadOnServer } = await openInbox(1);
  await markAllNotificationsRead(session);
  await signOut(session);

  await openTestSession(appraiser, phone);

  expect(await countUnreadOnServer()).toBe(0);
});

it('holds no text in the previous language after the language changes', async () => {
  const { session, phone, syncNow, listStored } = await openInbox(60);
  await fetchOlderNotifications(session);

  await phone.services.settingsStore.setItem(LANGUAGE_SETTING_KEY, 'pt');
  await syncNow();

  const titles = new Set((await listStored()).map((item) => item.title));
  expect([...titles]).toEqual(['Nova avaliação atribuída']);
});
