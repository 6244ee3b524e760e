import { readSummary } from '@/lib/database/appraisals';
import { getUserDirectory } from '@/lib/files/localFiles';
import { getErrorCode } from '@/lib/sync/errorCode';
import { discardChanges, withdrawTransition } from '@/lib/sync/queueActions';

import {
  getWorkspace,
  saveFormValues,
  savePhoto,
  savePhotoDeletion,
  saveTransition,
} from '../support/fieldWork';
import { fixtures } from '../support/testBackend';
import { dropResponses, openAppraiserSession } from './support';

describe('autosave', () => {
  it('coalesces edits that were never sent', async () => {
    const { session, id, getQueue } = await openAppraiserSession();

    await saveFormValues(session, id, { notes: 'C' });
    await saveFormValues(session, id, { notes: 'Casa', ownerName: 'Marta' });

    expect(await getQueue()).toMatchObject([
      {
        change: {
          payload: { fields: { notes: { value: 'Casa' }, ownerName: { value: 'Marta' } } },
        },
      },
    ]);
  });

  it('keeps an edit apart from one whose response was lost', async () => {
    const { session, id, network, syncNow, getServerRecord } = await openAppraiserSession();
    await saveFormValues(session, id, { notes: 'first' });
    network.interceptor = dropResponses('/sync');
    await syncNow();
    network.interceptor = null;

    await saveFormValues(session, id, { notes: 'second' });
    await syncNow();

    expect((await getServerRecord()).formData.notes).toBe('second');
  });

  it('stays applied over a record that a pull brings', async () => {
    const { session, id, appraiser, network, syncNow } = await openAppraiserSession();
    await saveFormValues(session, id, { notes: 'mine' });
    await fixtures.addPhotos(appraiser, id, 1);
    network.interceptor = dropResponses('/sync');

    await syncNow();

    expect((await getWorkspace(session, id)).appraisal).toMatchObject({
      formData: { notes: 'mine' },
      photos: [{}],
    });
  });

  it.each([
    ['a NUL', 'a\0b', 'ab'],
    ['an unpaired surrogate', 'a\ud83db', 'a\ufffdb'],
    ['emoji and quotes', `🏠 '"\\%`, `🏠 '"\\%`],
  ])('syncs text with %s', async (_name, notes, expected) => {
    const { session, id, syncNow, getServerRecord } = await openAppraiserSession();

    await saveFormValues(session, id, { notes });
    await syncNow();

    expect((await getServerRecord()).formData.notes).toBe(expected);
  });

  it('reports a full disk and leaves the queue as it was', async () => {
    const { session, id, phone, getQueue } = await openAppraiserSession();
    await saveFormValues(session, id, { notes: 'kept' });
    const queue = await getQueue();
    phone.sqliteConnections.forEach((connection) => connection.pragma('max_page_count = 1'));

    const errorCode = await saveFormValues(session, id, { notes: 'x'.repeat(45_000) }).catch(
      getErrorCode,
    );

    expect(errorCode).toBe('storage_full');
    expect(await getQueue()).toEqual(queue);
  });

  it('marks the list row as having unsent changes', async () => {
    const { session, id } = await openAppraiserSession();

    await saveFormValues(session, id, { notes: 'x' });

    expect(await readSummary(session.database, id)).toMatchObject({ hasUnsentChanges: true });
  });
});

describe('deleting a photo', () => {
  it('cancels its queued change and deletes its file when it was never sent', async () => {
    const { session, id, getQueue } = await openAppraiserSession();

    await savePhotoDeletion(session, id, await savePhoto(session, id));

    expect(await getQueue()).toEqual([]);
    expect(await session.services.fileStore.listFiles(getUserDirectory(session.user.id))).toEqual(
      [],
    );
  });

  it('reaches the server when the response to its creation was lost', async () => {
    const { session, id, network, syncNow, getServerRecord } = await openAppraiserSession();
    const photoId = await savePhoto(session, id);
    network.interceptor = dropResponses('/sync');
    await syncNow();
    network.interceptor = null;

    await savePhotoDeletion(session, id, photoId);
    await syncNow();

    expect((await getServerRecord()).photos).toEqual([]);
  });
});

it('removes the photo from the appraisal when its change is discarded', async () => {
  const { session, id, getQueue } = await openAppraiserSession();
  await savePhoto(session, id);

  await discardChanges(
    session,
    (await getQueue()).map(({ change }) => change.id),
  );

  expect((await getWorkspace(session, id)).appraisal.photos).toEqual([]);
});

describe('a queued submit', () => {
  async function queueSubmit() {
    const context = await openAppraiserSession();
    await fixtures.completeFieldWork(context.appraiser, context.id);
    await context.syncNow();
    await saveTransition(context.session, context.id, 'submit');
    return context;
  }

  it('locks editing', async () => {
    const { session, id } = await queueSubmit();

    await expect(saveFormValues(session, id, { notes: 'x' })).rejects.toMatchObject({
      code: 'appraisal_locked',
    });
  });

  it('cannot be withdrawn once a request has carried it', async () => {
    const { session, network, syncNow, getQueue } = await queueSubmit();
    network.interceptor = dropResponses('/sync');
    await syncNow();

    expect(await withdrawTransition(session, (await getQueue())[0]!.change.id)).toBe(false);
  });

  it('unlocks editing when the server rejects it', async () => {
    const { session, id, appraiser, syncNow, getServerRecord } = await queueSubmit();
    const entityId = (await getServerRecord()).photos[0]!.id;
    await fixtures.applyEdits(appraiser, id, [
      { entity: 'photo', op: 'delete', entityId, payload: null },
    ]);

    await syncNow();

    expect(await getWorkspace(session, id)).toMatchObject({
      isEditable: true,
      queuedChanges: [{ state: 'rejected', lastError: 'requirements_unmet' }],
    });
  });
});
