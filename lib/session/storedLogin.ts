import {
  requestLogin,
  requestLogout,
  userProfileSchema,
  type Credentials,
} from '../api/authRequests';
import { deleteAllUnreferencedFiles } from '../files/cleanUp';
import { deleteFiles, deleteSentFileRows } from '../files/localFiles';
import type { CoreServices } from '../services';
import { disconnectSession, type Login, type UserSession } from './userSession';

type LoginServices = Pick<CoreServices, 'http' | 'settingsStore' | 'tokenStore'>;

const PROFILE_KEY = 'userProfile';

/** Tables that hold only what the server also has. */
const CACHE_TABLES = ['appraisal_summaries', 'appraisal_records', 'visits', 'notifications'];

/** Needs the profile too, because iOS keeps tokens in the keychain across a reinstall. */
export async function readStoredLogin({
  settingsStore,
  tokenStore,
}: LoginServices): Promise<Login | null> {
  const profileJson = await settingsStore.getItem(PROFILE_KEY);
  const tokens = profileJson === null ? null : await tokenStore.read();
  if (profileJson === null || tokens === null) return null;
  return { user: userProfileSchema.parse(JSON.parse(profileJson)), tokens };
}

export async function clearStoredLogin({
  settingsStore,
  tokenStore,
}: LoginServices): Promise<void> {
  await settingsStore.removeItem(PROFILE_KEY);
  await tokenStore.clear();
}

export async function signIn(services: LoginServices, credentials: Credentials): Promise<Login> {
  const { user, ...tokens } = await requestLogin(services.http, credentials);
  // In this order, a crash cannot leave one user's profile beside another's tokens.
  await clearStoredLogin(services);
  await services.tokenStore.write(tokens);
  await services.settingsStore.setItem(PROFILE_KEY, JSON.stringify(user));
  return { user, tokens };
}

async function purgeSyncedData({ database, services }: UserSession): Promise<void> {
  const obsoletePaths = await database.transaction(async (transaction) => {
    for (const table of CACHE_TABLES) await transaction.run(`delete from ${table}`);
    await transaction.run(
      `delete from settings where key not in ('deviceId', 'serverClock') and key not glob 'pinDraft:*'`,
    );
    return deleteSentFileRows(transaction);
  });
  await deleteFiles(services.fileStore, obsoletePaths);
  await database.vacuum();
}

/** Works offline. Queued changes and their files stay for this user's next sign-in. */
export async function signOut(session: UserSession): Promise<void> {
  const { services } = session;
  await disconnectSession(session);
  const tokens = await services.tokenStore.read();
  await clearStoredLogin(services);
  // Not awaited: when the server is unreachable, the deleted token is left to expire.
  if (tokens) requestLogout(services.http, tokens).catch(() => undefined);
  try {
    await purgeSyncedData(session);
    await deleteAllUnreferencedFiles(session);
  } finally {
    await session.database.close();
  }
}
