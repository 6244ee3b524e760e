import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildChange,
  buildFormEdit,
  buildPhotoEdit,
  buildTransitionEdit,
  buildVisitEdit,
} from '../support/edits';
import { postChanges, postEdit } from '../support/push';
import { fixtures } from '../support/testServer';

describe('POST /sync', () => {
  it('returns the record exactly as it is stored after the changes', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const edits = [buildFormEdit(appraisal, { notes: 'Esquinero' }), buildVisitEdit()];

    const response = await postChanges(
      appraiser,
      edits.map((edit) => buildChange(appraisal, edit)),
    );

    expect(response.body.appraisals).toEqual([await fixtures.getAppraisal(appraisal.id)]);
  });

  it('applies changes in the order of the batch', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const edits = ['first', 'second'].map((notes) => buildFormEdit(appraisal, { notes }));

    await postChanges(
      appraiser,
      edits.map((edit) => buildChange(appraisal, edit)),
    );

    expect((await fixtures.getAppraisal(appraisal.id)).formData).toEqual({ notes: 'second' });
  });

  it('stores an invalid draft value, false and 0', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const values = { landArea: '-5', notes: false, ownerName: 0 };

    await postEdit(appraiser, appraisal, buildFormEdit(appraisal, values));

    expect((await fixtures.getAppraisal(appraisal.id)).formData).toEqual(values);
  });

  it('applies a change once when it is sent several times at once', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const change = buildChange(appraisal, buildVisitEdit());

    const responses = await Promise.all([1, 2, 3, 4].map(() => postChanges(appraiser, [change])));

    expect(responses.map((response) => response.body.results[0].status)).toEqual(
      Array(4).fill('accepted'),
    );
    expect((await fixtures.getAppraisal(appraisal.id)).version).toBe(appraisal.version + 1);
  });

  it('writes one StageEvent and one notification when a submit is resent', async () => {
    const { appraiser, specialist, appraisal } = await fixtures.createScenario();
    const completed = await fixtures.completeFieldWork(appraiser, appraisal.id);
    const change = buildChange(completed, buildTransitionEdit(completed, 'submit'));
    await postChanges(appraiser, [change]);

    const response = await postChanges(appraiser, [change]);

    expect(response.body.results[0].status).toBe('accepted');
    expect(response.body.appraisals[0].stageEvents).toHaveLength(completed.stageEvents.length + 1);
    expect(await fixtures.listNotifications(specialist.id)).toHaveLength(1);
  });

  it('rejects a malformed item alone', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const change = buildChange(appraisal, buildFormEdit(appraisal, { notes: 'kept' }));

    const response = await postChanges(appraiser, [{ id: 'broken', entity: 'status' }, change]);

    expect(response.body.results).toEqual([
      { id: 'broken', status: 'rejected', code: 'invalid_change' },
      { id: change.id, status: 'accepted' },
    ]);
  });

  it('blocks a photo whose file is missing, and the submit behind it, but not a form edit', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario({ status: 'visited' });
    const edits = [
      buildPhotoEdit(),
      buildFormEdit(appraisal, { notes: 'sent' }),
      buildTransitionEdit(appraisal, 'submit'),
    ];

    const response = await postChanges(
      appraiser,
      edits.map((edit) => buildChange(appraisal, edit)),
    );

    expect(response.body.results).toMatchObject([
      { status: 'blocked', code: 'file_not_uploaded' },
      { status: 'accepted' },
      { status: 'blocked', code: 'earlier_change_failed' },
    ]);
  });

  it('rejects a submit when only five photos exist', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    const completed = await fixtures.completeFieldWork(appraiser, appraisal.id, 5);

    const result = await postEdit(appraiser, completed, buildTransitionEdit(completed, 'submit'));

    expect(result.code).toBe('requirements_unmet');
  });

  it('rejects an approval of an earlier review round as stale', async () => {
    const { appraiser, specialist, appraisal } = await fixtures.createScenario({
      status: 'in_review',
    });
    await fixtures.applyTransition(specialist, appraisal.id, 'return');
    await fixtures.applyTransition(appraiser, appraisal.id, 'submit');

    const result = await postEdit(specialist, appraisal, buildTransitionEdit(appraisal, 'approve'));

    expect(result.code).toBe('stale_transition');
  });

  it('rejects a form edit by a specialist', async () => {
    const { specialist, appraisal } = await fixtures.createScenario();

    const result = await postEdit(specialist, appraisal, buildFormEdit(appraisal, { notes: 'x' }));

    expect(result.code).toBe('forbidden_change');
  });

  it('rejects a field that the template lacks', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();

    const result = await postEdit(
      appraiser,
      appraisal,
      buildFormEdit(appraisal, { constructor: 'x' }),
    );

    expect(result.code).toBe('unknown_field');
  });

  it("answers for another appraiser's appraisal as for a missing one", async () => {
    const { appraisal } = await fixtures.createScenario();
    const otherAppraiser = await fixtures.createUser('appraiser');
    const changes = [appraisal, { id: randomUUID(), version: 1 }].map((target) =>
      buildChange(target, buildFormEdit(target, { notes: 'x' })),
    );

    const { body } = await postChanges(otherAppraiser, changes);

    expect(body).toEqual({
      results: changes.map(({ id }) => ({ id, status: 'rejected', code: 'appraisal_not_found' })),
      appraisals: [],
    });
  });
});

describe('late work', () => {
  it('keeps an edit that arrives after the lock for the back office', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario({ status: 'in_review' });

    await postEdit(appraiser, appraisal, buildFormEdit(appraisal, { notes: 'late' }));

    expect(await fixtures.listRejectedChanges(appraisal.id)).toMatchObject([
      { code: 'appraisal_locked', payload: { fields: { notes: { value: 'late' } } } },
    ]);
  });

  it("keeps a former assignee's photo with its file", async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    await fixtures.reassignAppraisal(appraisal.id, (await fixtures.createUser('appraiser')).id);
    const edit = buildPhotoEdit();
    await fixtures.uploadJpeg(appraiser, appraisal.id, 'photo', edit.entityId);

    await postEdit(appraiser, appraisal, edit);

    expect(await fixtures.listRejectedChanges(appraisal.id)).toMatchObject([
      { code: 'appraisal_reassigned', remoteKey: expect.any(String) },
    ]);
  });

  it('returns no record to a former assignee', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    await fixtures.reassignAppraisal(appraisal.id, (await fixtures.createUser('appraiser')).id);

    const response = await postChanges(appraiser, [buildChange(appraisal, buildVisitEdit())]);

    expect(response.body.appraisals).toEqual([]);
  });

  it('notifies the author once about several edits that meet one cancellation', async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();
    await fixtures.cancelAppraisal(appraisal.id);

    await postChanges(
      appraiser,
      [1, 2, 3].map(() => buildChange(appraisal, buildVisitEdit())),
    );

    const notifications = await fixtures.listNotifications(appraiser.id);
    expect(notifications.filter((item) => item.kind === 'change_rejected')).toMatchObject([
      { content: { code: 'appraisal_cancelled' } },
    ]);
  });
});
