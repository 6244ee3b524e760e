import type { UserProfile } from '@domain/user';

import { createApiClient } from '../api/apiClient';
import { openLocalDatabase, type LocalDatabase } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';
import { cleanUpFiles } from '../files/cleanUp';
import type { CoreServices, Tokens } from '../services';
import { openServerClock, SYSTEM_CLOCK, type Clock } from '../sync/clock';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import type { UserContext } from './userContext';

export interface UserSession extends UserContext {
  syncEngine: SyncEngine;
}

export interface Login {
  user: UserProfile;
  tokens: Tokens;
}

async function getDeviceId(database: LocalDatabase, services: CoreServices): Promise<string> {
  const storedId = await readSetting(database, 'deviceId');
  if (storedId) return storedId;
  const deviceId = services.crypto.createUuid();
  await database.transaction((transaction) => writeSetting(transaction, 'deviceId', deviceId));
  return deviceId;
}

/** Opens the user's own database. It makes no request; the caller starts the sync engine. */
export async function openUserSession(
  services: CoreServices,
  { user, tokens }: Login,
  { onSessionExpired, clock = SYSTEM_CLOCK }: { onSessionExpired: () => void; clock?: Clock },
): Promise<UserSession> {
  const { http, tokenStore, sqlite } = services;
  const database = await openLocalDatabase(sqlite, `lindero-${user.id}.db`);
  const context: UserContext = {
    user,
    services,
    database,
    api: createApiClient({ http, tokens, tokenStore, onSessionExpired }),
    serverClock: await openServerClock(database, clock),
    deviceId: await getDeviceId(database, services),
    onChangesQueued: () => syncEngine.scheduleEditSync(),
  };
  const syncEngine = createSyncEngine(context, clock, await readSetting(database, 'lastSyncedAt'));
  // A full disk must not prevent the launch; the next one tries again.
  await cleanUpFiles(context).catch((error: unknown) =>
    console.warn('File clean-up failed', error),
  );
  return { ...context, syncEngine };
}

/** Ends all network activity. The database stays open. */
export async function disconnectSession({ api, syncEngine }: UserSession): Promise<void> {
  const stopping = syncEngine.stop();
  api.close();
  await stopping;
}

export async function closeUserSession(session: UserSession): Promise<void> {
  await disconnectSession(session);
  await session.database.close();
}
