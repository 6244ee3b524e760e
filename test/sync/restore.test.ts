import { listQueue } from '@/lib/database/queue';
import { reapplyChanges } from '@/lib/sync/queueActions';

import { createBackend } from '../support/backend';
import { buildPhotoBytes, getWorkspace, saveFormValues, savePhoto } from '../support/fieldWork';
import { fixtures, registerCleanUp } from '../support/testBackend';
import { openAppraiserSession } from './support';

/** The phone syncs before and after a backup, edits once more, and then meets the restored server. */
async function syncWithRestoredServer() {
  const { session, phone, id, syncNow } = await openAppraiserSession();
  await saveFormValues(session, id, { ownerName: 'before the backup' });
  const earlierPhotoId = await savePhoto(session, id);
  await syncNow();
  const restored = createBackend({ backup: await fixtures.createBackup() });
  await saveFormValues(session, id, { landArea: '250' });
  const laterPhotoId = await savePhoto(session, id);
  await syncNow();
  await saveFormValues(session, id, { notes: 'still queued' });

  await restored.start();
  registerCleanUp(restored.stop);
  phone.services.http.baseUrl = restored.baseUrl;
  await syncNow();
  return {
    session,
    id,
    syncNow,
    earlierPhotoId,
    laterPhotoId,
    getServerRecord: () => restored.fixtures.getAppraisal(id),
  };
}

describe('after the server is restored from an older backup', () => {
  it('serves the backed-up files intact', async () => {
    const { session, earlierPhotoId, getServerRecord } = await syncWithRestoredServer();
    const { remoteKey } = (await getServerRecord()).photos[0]!;

    const { data } = await session.api.send({
      url: `/media/${remoteKey}`,
      responseType: 'arraybuffer',
    });

    expect(buildPhotoBytes(earlierPhotoId).equals(data as Buffer)).toBe(true);
  });

  it('sends the queue and converges', async () => {
    const { session, id, getServerRecord } = await syncWithRestoredServer();

    const serverRecord = await getServerRecord();

    expect(serverRecord.formData.notes).toBe('still queued');
    expect((await getWorkspace(session, id)).appraisal).toEqual(serverRecord);
  });

  it('keeps the values and photos that the server lost, for the user to reapply', async () => {
    const { session, syncNow, earlierPhotoId, laterPhotoId, getServerRecord } =
      await syncWithRestoredServer();

    await reapplyChanges(
      session,
      (await listQueue(session.database)).map(({ change }) => change.id),
    );
    await syncNow();

    expect(await getServerRecord()).toMatchObject({
      formData: { ownerName: 'before the backup', landArea: '250', notes: 'still queued' },
      photos: [{ id: earlierPhotoId }, { id: laterPhotoId }],
    });
  });
});
