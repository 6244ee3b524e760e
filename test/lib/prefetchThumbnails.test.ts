import { getMediaFile } from '@/lib/files/download';
import { prefetchThumbnails } from '@/lib/list/prefetchThumbnails';

import { fixtures, openTestSession } from '../support/testBackend';

it("makes an open appraisal's thumbnail available offline", async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const { mainPhotoId, mainPhotoRemoteKey } = await fixtures.addPhotos(appraiser, appraisal.id, 1);
  const { session, phone } = await openTestSession(appraiser);

  await prefetchThumbnails(session);
  phone.network.isOnline = false;

  const reference = {
    appraisalId: appraisal.id,
    entityId: mainPhotoId,
    remoteKey: mainPhotoRemoteKey,
  };
  const relativePath = await getMediaFile(session, reference, 'thumbnail');
  expect(await phone.services.fileStore.getSizeBytes(relativePath)).toBeGreaterThan(0);
});
