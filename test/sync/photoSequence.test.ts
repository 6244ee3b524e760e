import { resetFailedChanges } from '@/lib/sync/queueActions';
import { saveEdits } from '@/lib/sync/saveEdits';

import { createNetworkError, respondWith } from '../support/fakes/network';
import { getWorkspace, savePhoto, savePhotoDeletion, saveTransition } from '../support/fieldWork';
import { fixtures } from '../support/testBackend';
import { openAppraiserSession } from './support';

async function openSessionWithPhotos(photoCount: number) {
  const context = await openAppraiserSession();
  await fixtures.completeFieldWork(context.appraiser, context.id, 0);
  await context.syncNow();
  const photoIds: string[] = [];
  while (photoIds.length < photoCount) photoIds.push(await savePhoto(context.session, context.id));
  return { ...context, photoIds };
}

it('keeps the photo order when the first upload succeeds only after its backoff', async () => {
  const { session, network, syncNow, advanceTime, photoIds, getServerRecord } =
    await openSessionWithPhotos(3);
  network.interceptor = (request, forwardRequest) =>
    request.url === '/media' ? Promise.reject(createNetworkError(request)) : forwardRequest();
  await syncNow();
  network.interceptor = null;

  await session.syncEngine.requestSync('background');
  await advanceTime(30_000);

  expect((await getServerRecord()).photos.map((photo) => photo.id)).toEqual(photoIds);
});

it('submits with the same main photo when its upload fails and is retried', async () => {
  const { session, id, network, syncNow, photoIds, getQueue, getServerRecord } =
    await openSessionWithPhotos(6);
  await saveTransition(session, id, 'submit');
  network.interceptor = (request, forwardRequest) =>
    request.url === '/media' && request.data.get('entityId') === photoIds[0]
      ? respondWith(request, 422, { code: 'part_hash_mismatch', message: '', details: {} })
      : forwardRequest();
  await syncNow();
  network.interceptor = null;

  await resetFailedChanges(session, [(await getQueue())[0]!.change.id]);
  await syncNow();

  expect(await getServerRecord()).toMatchObject({ status: 'in_review', mainPhotoId: photoIds[0] });
});

it('promotes the next photo when the main one was chosen and deleted without a sync between', async () => {
  const { session, id, syncNow, photoIds, getServerRecord } = await openSessionWithPhotos(3);
  await syncNow();
  await saveEdits(session, id, [
    { entity: 'mainPhoto', op: 'upsert', entityId: photoIds[1]!, payload: {} },
  ]);

  await savePhotoDeletion(session, id, photoIds[1]!);

  expect((await getWorkspace(session, id)).appraisal.mainPhotoId).toBe(photoIds[2]);
  await syncNow();
  expect((await getServerRecord()).mainPhotoId).toBe(photoIds[2]);
});
