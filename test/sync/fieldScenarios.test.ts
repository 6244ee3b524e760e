import { readSummary } from '@/lib/database/appraisals';
import { countQueue, listQueue } from '@/lib/database/queue';
import { findLocalFile } from '@/lib/files/localFiles';
import { reapplyChanges, resetFailedChanges } from '@/lib/sync/queueActions';
import { saveEdits } from '@/lib/sync/saveEdits';

import { buildLocationEdit } from '../../server/test/support/edits';
import { respondWith } from '../support/fakes/network';
import { getWorkspace, saveFormValues, savePhoto, saveTransition } from '../support/fieldWork';
import { fixtures, openTestSession } from '../support/testBackend';
import { countRequests, dropResponses, openAppraiserSession } from './support';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

describe('when one of six photos fails before a submit', () => {
  async function submitWithFailedPhoto() {
    const context = await openAppraiserSession();
    const { session, id, network, syncNow } = context;
    await fixtures.completeFieldWork(context.appraiser, id, 0);
    await syncNow();
    const photoIds = [];
    for (let index = 0; index < 6; index++) photoIds.push(await savePhoto(session, id));
    await saveFormValues(session, id, { notes: 'after the photos' });
    await saveTransition(session, id, 'submit');
    const failedPhotoId = photoIds[2];
    network.interceptor = (request, forwardRequest) =>
      request.url === '/media' && request.data.get('entityId') === failedPhotoId
        ? respondWith(request, 400, { code: 'part_hash_mismatch', message: '', details: {} })
        : forwardRequest();
    await syncNow();
    network.interceptor = null;
    return { ...context, failedPhotoId };
  }

  it('holds only that photo and the submit', async () => {
    const { getQueue, getServerRecord, failedPhotoId } = await submitWithFailedPhoto();

    expect(await getServerRecord()).toMatchObject({
      status: 'visited',
      formData: { notes: 'after the photos' },
    });
    expect(await getQueue()).toMatchObject([
      { state: 'failed', change: { entityId: failedPhotoId } },
      { state: 'pending', change: { entity: 'statusTransition' } },
    ]);
  });

  it('reaches in_review with six photos after Retry', async () => {
    const { session, syncNow, getQueue, getServerRecord } = await submitWithFailedPhoto();

    await resetFailedChanges(session, [(await getQueue())[0]!.change.id]);
    await syncNow();

    const { status, photos } = await getServerRecord();
    expect([status, photos.length]).toEqual(['in_review', 6]);
  });
});

it('counts and sends a photo that is the only pending change', async () => {
  const { session, id, syncNow, getServerRecord } = await openAppraiserSession();
  await savePhoto(session, id);
  expect((await countQueue(session.database)).pending).toBe(1);

  await syncNow();

  expect((await getServerRecord()).photos).toHaveLength(1);
});

it.each(['/media', '/sync'])('stores a photo once when the response of %s is lost', async (url) => {
  const { session, id, network, syncNow, getQueue, getServerRecord } = await openAppraiserSession();
  const photoId = await savePhoto(session, id);
  network.interceptor = dropResponses(url);
  await syncNow();
  network.interceptor = null;

  await syncNow();

  expect((await getServerRecord()).photos).toMatchObject([{ id: photoId }]);
  expect(await getQueue()).toEqual([]);
});

it('runs one follow-up cycle when four triggers fire during an upload', async () => {
  const { session, id, network, clock, syncNow } = await openAppraiserSession();
  session.syncEngine.start();
  await syncNow();
  await savePhoto(session, id);
  network.requests.length = 0;
  network.interceptor = (request, forwardRequest) => {
    if (request.url === '/media') {
      clock.advance(5 * 60_000);
      network.emitEvent(true);
      void session.syncEngine.requestSync('ordinary');
      void syncNow();
    }
    return forwardRequest();
  };

  await syncNow();

  // A cycle reads the manifest at its start, and once more if it pushed.
  expect(countRequests(network, 'GET /sync/manifest')).toBe(3);
  expect(countRequests(network, 'POST /media')).toBe(1);
});

it('keeps the order of 150 changes and a submit across batches of 50', async () => {
  const { session, id, appraiser, network, syncNow, getServerRecord } =
    await openAppraiserSession();
  await fixtures.completeFieldWork(appraiser, id);
  await syncNow();
  for (let index = 1; index <= 150; index++) {
    await saveEdits(session, id, [buildLocationEdit({ id }, { gpsAccuracyM: index })]);
  }
  await saveTransition(session, id, 'submit');

  await syncNow();

  expect(countRequests(network, 'POST /sync')).toBe(4);
  expect(await getServerRecord()).toMatchObject({ status: 'in_review', gpsAccuracyM: 150 });
});

describe('when the appraisal is reassigned during offline edits', () => {
  async function editWhileReassigned() {
    const context = await openAppraiserSession();
    const { session, id } = context;
    await saveFormValues(session, id, { notes: 'kept' });
    const photoId = await savePhoto(session, id);
    await fixtures.reassignAppraisal(id, (await fixtures.createUser('appraiser')).id);
    await context.syncNow();
    return { ...context, photoId };
  }

  it('removes it from the list and keeps the work on the phone', async () => {
    const { session, id, photoId, getQueue } = await editWhileReassigned();

    expect(await readSummary(session.database, id)).toBeNull();
    expect(await getQueue()).toMatchObject(
      Array(2).fill({ state: 'rejected', lastError: 'appraisal_reassigned' }),
    );
    expect(await findLocalFile(session.database, photoId, 'original')).toBeDefined();
  });

  it('keeps the work and its file for the back office', async () => {
    const { id } = await editWhileReassigned();

    expect(await fixtures.listRejectedChanges(id)).toMatchObject([
      { entity: 'form' },
      { entity: 'photo', remoteKey: expect.any(String) },
    ]);
  });

  it('reapplies the work when the appraisal comes back', async () => {
    const { session, id, appraiser, photoId, syncNow, getQueue, getServerRecord } =
      await editWhileReassigned();
    await fixtures.reassignAppraisal(id, appraiser.id);
    await syncNow();

    await reapplyChanges(
      session,
      (await getQueue()).map(({ change }) => change.id),
    );
    await syncNow();

    expect(await getServerRecord()).toMatchObject({
      formData: { notes: 'kept' },
      photos: [{ id: photoId }],
    });
  });
});

it.each([-Date.now(), YEAR_MS])(
  'lets the later of two edits win when its device clock is off by %d ms',
  async (offsetMs) => {
    const { session, id, appraiser, clock, syncNow, getServerRecord } =
      await openAppraiserSession();
    const tablet = await openTestSession(appraiser);
    clock.wallOffsetMs = offsetMs;
    await syncNow();
    await saveFormValues(tablet.session, id, { notes: 'earlier' });
    await tablet.syncNow();
    clock.wallOffsetMs += 60_000;

    await saveFormValues(session, id, { notes: 'later' });
    await syncNow();

    expect((await getServerRecord()).formData.notes).toBe('later');
  },
);

it.each([200, 401])(
  'changes nothing when a captive portal answers %d with HTML',
  async (status) => {
    const { session, id, network, syncNow, getQueue, onSessionExpired } =
      await openAppraiserSession();
    await saveFormValues(session, id, { notes: 'x' });
    network.interceptor = (request) =>
      respondWith(request, status, '<html>Sign in to Wi-Fi</html>');

    await syncNow();

    expect(await getQueue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
    expect(onSessionExpired).not.toHaveBeenCalled();
  },
);

it('syncs on the 5-minute timer when the OS wrongly reports offline', async () => {
  const { session, id, appraiser, network, syncNow, advanceTime } = await openAppraiserSession();
  session.syncEngine.start();
  await syncNow();
  network.emitEvent(false);
  await fixtures.addPhotos(appraiser, id, 1);

  await advanceTime(5 * 60_000);

  expect((await getWorkspace(session, id)).appraisal.photos).toHaveLength(1);
  expect(session.syncEngine.getState().isOnline).toBe(true);
});

it('rejects an offline approval that arrives after a return and a resubmit', async () => {
  const { appraiser, specialist, appraisal } = await fixtures.createScenario({
    status: 'in_review',
  });
  const { session, syncNow } = await openTestSession(specialist);
  await saveTransition(session, appraisal.id, 'approve');
  await fixtures.applyTransition(specialist, appraisal.id, 'return');
  await fixtures.applyTransition(appraiser, appraisal.id, 'submit');

  await syncNow();

  expect(await listQueue(session.database)).toMatchObject([
    { state: 'rejected', lastError: 'stale_transition' },
  ]);
});

it('downloads a month-old appraisal whole when it is reassigned to this user', async () => {
  const { session, appraiser, syncNow } = await openAppraiserSession();
  const createdAt = new Date(Date.now() - 40 * 24 * 60 * 60 * 1000).toISOString();
  const { appraisal } = await fixtures.createScenario({ status: 'returned', createdAt });
  await fixtures.reassignAppraisal(appraisal.id, appraiser.id);

  await syncNow();

  expect(await getWorkspace(session, appraisal.id)).toMatchObject({
    appraisal: await fixtures.getAppraisal(appraisal.id),
    template: { id: appraisal.templateId },
  });
});
