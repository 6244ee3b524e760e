import { notificationPageSchema, type NotificationPage } from '../api/notificationSchemas';
import { findLanguage, LANGUAGE_SETTING_KEY } from '../i18n/language';
import type { UserContext } from '../session/userContext';
import { readInboxState, storeNewestPage, storeOlderPage } from './inboxStore';
import { sendReadMarks } from './readMarks';

export const NOTIFICATION_PAGE_SIZE = 50;

/** Sends the read marks first, so that the page and its unread count reflect them. */
async function fetchPage(
  context: UserContext,
  params: { language: string | null; cursor?: string },
): Promise<NotificationPage> {
  await sendReadMarks(context);
  return context.api.get('/notifications', notificationPageSchema, {
    params: { ...params, limit: NOTIFICATION_PAGE_SIZE },
  });
}

/** The sync cycle's step. Without a language chosen on this phone, the server uses the account's. */
export async function syncNotifications(context: UserContext): Promise<void> {
  const language = findLanguage(await context.services.settingsStore.getItem(LANGUAGE_SETTING_KEY));
  const page = await fetchPage(context, { language });
  await context.database.transaction((transaction) => storeNewestPage(transaction, page, language));
}

export async function fetchOlderNotifications(context: UserContext): Promise<void> {
  const state = await readInboxState(context.database);
  if (!state?.nextCursor) return;
  const page = await fetchPage(context, { language: state.language, cursor: state.nextCursor });
  await context.database.transaction((transaction) => storeOlderPage(transaction, page, state));
}
