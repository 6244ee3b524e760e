import { readSetting, writeSetting } from '@/lib/database/settings';
import { getUserDirectory } from '@/lib/files/localFiles';
import { signOut } from '@/lib/session/storedLogin';

import { fixtures, openTestSession } from '../support/testBackend';
import { openAppraiserSession } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;

it('keeps an unconfirmed pin for the next sign-in', async () => {
  const { session, id, appraiser, phone } = await openAppraiserSession();
  const key = `pinDraft:${id}` as const;
  await session.database.transaction((transaction) => writeSetting(transaction, key, 'draft'));
  await signOut(session);

  const { session: nextSession } = await openTestSession(appraiser, phone);

  expect(await readSetting(nextSession.database, key)).toBe('draft');
});

it('deletes a cached file that has no row', async () => {
  const { session, appraiser, phone } = await openAppraiserSession();
  const { fileStore } = phone.services;
  const userDirectory = getUserDirectory(appraiser.id);
  await fileStore.writeBytes(`${userDirectory}/cache/deed-original`, new Uint8Array(1));

  await signOut(session);

  expect(await fileStore.listFiles(userDirectory)).toEqual([]);
});

it('aborts a token refresh in flight, which would delay deleting the login', async () => {
  const { session, network, syncNow } = await openAppraiserSession();
  await fixtures.setClockOffset(DAY_MS);
  let signingOut: Promise<void> | undefined;
  let isRefreshAborted: boolean | undefined;
  network.interceptor = (request, forwardRequest) => {
    if (request.url === '/auth/refresh') {
      signingOut = signOut(session);
      isRefreshAborted = request.signal?.aborted;
    }
    return forwardRequest();
  };

  await syncNow();
  await signingOut;

  expect(isRefreshAborted).toBe(true);
});
