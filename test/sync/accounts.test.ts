import { readSummary } from '@/lib/database/appraisals';
import { listQueue } from '@/lib/database/queue';
import { getUserDirectory } from '@/lib/files/localFiles';
import { readStoredLogin, signOut } from '@/lib/session/storedLogin';
import { closeUserSession } from '@/lib/session/userSession';
import { fetchAppraisal } from '@/lib/sync/pullRecords';

import { saveFormValues, savePhoto } from '../support/fieldWork';
import { fixtures, openTestSession } from '../support/testBackend';
import { countRequests, dropResponses, openAppraiserSession } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('token refresh', () => {
  it('runs once for several requests that meet an expired token', async () => {
    const { session, id, network } = await openAppraiserSession();
    await fixtures.setClockOffset(DAY_MS);

    await Promise.all([1, 2, 3].map(() => fetchAppraisal(session, id)));

    expect(countRequests(network, 'POST /auth/refresh')).toBe(1);
  });

  it('keeps the user signed in when its response is lost and the retry comes three days later', async () => {
    const { session, network, syncNow, onSessionExpired } = await openAppraiserSession();
    await fixtures.setClockOffset(DAY_MS);
    network.interceptor = dropResponses('/auth/refresh');
    await syncNow();
    network.interceptor = null;
    await fixtures.setClockOffset(4 * DAY_MS);

    await syncNow();

    expect(session.syncEngine.getState().errorCode).toBeNull();
    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

describe('when both tokens have expired', () => {
  async function editAfterExpiry() {
    const context = await openAppraiserSession();
    await fixtures.setClockOffset(61 * DAY_MS);
    await saveFormValues(context.session, context.id, { notes: 'kept' });
    await context.syncNow();
    return context;
  }

  it('ends the session with the queue untouched', async () => {
    const { getQueue, onSessionExpired } = await editAfterExpiry();

    expect(onSessionExpired).toHaveBeenCalled();
    expect(await getQueue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  it('drains the queue after the same user signs in', async () => {
    const { session, appraiser, phone, getServerRecord } = await editAfterExpiry();
    await closeUserSession(session);

    await openTestSession(appraiser, phone);

    expect((await getServerRecord()).formData.notes).toBe('kept');
  });
});

describe('signing out offline with pending work', () => {
  async function signOutWithPendingPhoto() {
    const context = await openAppraiserSession();
    const { session, id, network } = context;
    await savePhoto(session, id);
    await context.syncNow();
    const pendingPhotoId = await savePhoto(session, id);
    network.isOnline = false;
    await signOut(session);
    network.isOnline = true;
    return { ...context, pendingPhotoId };
  }

  it('forgets the login', async () => {
    const { phone } = await signOutWithPendingPhoto();

    expect(await readStoredLogin(phone.services)).toBeNull();
  });

  it('keeps only the unsent file', async () => {
    const { phone, appraiser, pendingPhotoId } = await signOutWithPendingPhoto();

    const paths = await phone.services.fileStore.listFiles(getUserDirectory(appraiser.id));

    expect(paths).toEqual([expect.stringContaining(pendingPhotoId)]);
  });

  it('shows and sends none of it for the next user', async () => {
    const { phone, id, getServerRecord } = await signOutWithPendingPhoto();

    const { session } = await openTestSession(await fixtures.createUser('appraiser'), phone);

    expect([await listQueue(session.database), await readSummary(session.database, id)]).toEqual([
      [],
      null,
    ]);
    expect((await getServerRecord()).photos).toHaveLength(1);
  });

  it('sends it when its author returns', async () => {
    const { phone, appraiser, getServerRecord } = await signOutWithPendingPhoto();

    await openTestSession(appraiser, phone);

    expect((await getServerRecord()).photos).toHaveLength(2);
  });
});
