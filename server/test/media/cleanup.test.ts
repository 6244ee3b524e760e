import { describe, expect, it } from 'vitest';

import { FILE_PART_BYTES } from '../../src/domain/limits';
import { deleteAbandonedFiles } from '../../src/media/queries';
import { buildPhotoEdit } from '../support/edits';
import { postEdit } from '../support/push';
import { createPdfOfSize } from '../support/sampleFiles';
import { database, fixtures } from '../support/testServer';
import { countFiles, createUploader } from './mediaRequests';

function runCleanupAfterDays(dayCount: number) {
  return deleteAbandonedFiles(database, new Date(Date.now() + dayCount * 24 * 60 * 60 * 1000));
}

describe('deleteAbandonedFiles', () => {
  it.each([
    ['incomplete', 6, 1, 2 * FILE_PART_BYTES],
    ['incomplete', 8, 0, 2 * FILE_PART_BYTES],
    ['without a record', 59, 1, 100],
    ['without a record', 61, 0, 100],
  ])(
    'of a file that is %s for %i days, keeps %i',
    async (_state, dayCount, expectedCount, sizeBytes) => {
      const { appraiser, appraisal } = await fixtures.createScenario();
      const { postPart } = await createUploader(appraiser, appraisal.id);
      await postPart(createPdfOfSize(sizeBytes), 0);

      await runCleanupAfterDays(dayCount);

      expect(await countFiles(appraisal.id)).toBe(expectedCount);
    },
  );

  it('keeps a file when a photo or document refers to it', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    await fixtures.addPhotos(appraiser, appraisal.id, 1);
    await fixtures.addDocument(appraiser, appraisal.id);

    await runCleanupAfterDays(1000);

    expect(await countFiles(appraisal.id)).toBe(2);
  });

  it('keeps a file when its record was rejected', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const edit = buildPhotoEdit();
    await fixtures.cancelAppraisal(appraisal.id);
    await fixtures.uploadJpeg(appraiser, appraisal.id, 'photo', edit.entityId);
    await postEdit(appraiser, appraisal, edit);

    await runCleanupAfterDays(1000);

    expect(await countFiles(appraisal.id)).toBe(1);
  });
});
