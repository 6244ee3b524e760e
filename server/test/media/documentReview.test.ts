import { describe, expect, it } from 'vitest';

import type { Edit } from '../../src/domain/change';
import { buildChange } from '../support/edits';
import { postChanges, postEdit } from '../support/push';
import { fixtures } from '../support/testServer';

async function createReviewScenario(status: 'in_review' | 'returned' = 'in_review') {
  const scenario = await fixtures.createScenario({
    status,
    template: { requiredDocumentTypes: ['deed'] },
  });
  const { id, documents, reviewRound } = scenario.appraisal;
  const buildReview = (overrides = {}): Edit => ({
    entity: 'documentReview',
    op: 'upsert',
    entityId: documents[0]!.id,
    payload: { reviewStatus: 'reviewed', reviewNote: null, reviewRound, ...overrides },
  });
  const getDocument = async () => (await fixtures.getAppraisal(id)).documents[0]!;
  return { ...scenario, buildReview, getDocument };
}

describe('document review', () => {
  it('records the note, the reviewer and the time when a specialist flags a document', async () => {
    const { specialist, appraisal, buildReview, getDocument } = await createReviewScenario();
    const change = buildChange(
      appraisal,
      buildReview({ reviewStatus: 'flagged', reviewNote: 'Falta la hoja 3' }),
    );

    await postChanges(specialist, [change]);

    expect(await getDocument()).toMatchObject({
      reviewed: false,
      flagged: true,
      reviewNote: 'Falta la hoja 3',
      reviewedByName: specialist.name,
      reviewedAt: change.editedAt,
    });
  });

  it('rejects a flag when its note is blank', async () => {
    const { specialist, appraisal, buildReview } = await createReviewScenario();

    const result = await postEdit(
      specialist,
      appraisal,
      buildReview({ reviewStatus: 'flagged', reviewNote: ' ' }),
    );

    expect(result.code).toBe('review_note_required');
  });

  it('rejects a review when the appraisal is no longer in review', async () => {
    const { specialist, appraisal, buildReview } = await createReviewScenario('returned');

    expect((await postEdit(specialist, appraisal, buildReview())).code).toBe('stale_transition');
  });

  it('rejects a review when an appraiser sends it', async () => {
    const { appraiser, appraisal, buildReview } = await createReviewScenario();

    expect((await postEdit(appraiser, appraisal, buildReview())).code).toBe('forbidden_change');
  });

  it('leaves reviewed false when an appraiser adds it to a rename', async () => {
    const { appraiser, appraisal, buildReview, getDocument } =
      await createReviewScenario('returned');
    const payload = { fileName: 'Escritura.jpg', reviewed: true };

    await postChanges(appraiser, [
      { ...buildChange(appraisal, buildReview()), entity: 'documentDetails', payload },
    ]);

    expect((await getDocument()).reviewed).toBe(false);
  });
});
