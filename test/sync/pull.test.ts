import { getUserDirectory } from '@/lib/files/localFiles';
import { fetchAppraisal, pullRecords } from '@/lib/sync/pullRecords';

import { buildFormEdit } from '../../server/test/support/edits';
import { getWorkspace, savePhoto } from '../support/fieldWork';
import { fixtures } from '../support/testBackend';
import { openAppraiserSession } from './support';

describe('when an appraisal leaves the scope', () => {
  async function cancelWithSentPhoto() {
    const context = await openAppraiserSession();
    const { session, id, syncNow } = context;
    await savePhoto(session, id);
    await syncNow();
    await fixtures.cancelAppraisal(id);
    const listFiles = () => session.services.fileStore.listFiles(getUserDirectory(session.user.id));
    return { ...context, listFiles };
  }

  it('deletes its cached files on the next sync', async () => {
    const { syncNow, listFiles } = await cancelWithSentPhoto();

    await syncNow();

    expect(await listFiles()).toEqual([]);
  });

  it('deletes its cached files when the user opens it', async () => {
    const { session, id, listFiles } = await cancelWithSentPhoto();

    await fetchAppraisal(session, id);

    expect(await listFiles()).toEqual([]);
  });

  it('keeps only the file of a queued change', async () => {
    const { session, id, syncNow, listFiles } = await cancelWithSentPhoto();
    const unsentPhotoId = await savePhoto(session, id);

    await syncNow();

    expect(await listFiles()).toEqual([expect.stringContaining(unsentPhotoId)]);
  });
});

it('reports no restore when a newer record is stored while a pull is in flight', async () => {
  const { session, id, appraiser, network, getQueue } = await openAppraiserSession();
  network.interceptor = async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.url === '/sync/records') {
      await fixtures.applyEdits(appraiser, id, [buildFormEdit({ id }, { notes: 'newer' })]);
      await fetchAppraisal(session, id);
    }
    return response;
  };

  await pullRecords(session, [id]);

  expect(await getQueue()).toEqual([]);
  expect((await getWorkspace(session, id)).appraisal.formData.notes).toBe('newer');
});
