import { readDecisionOutcome, saveDecision } from '@/lib/review/decision';
import { readReviewOverview } from '@/lib/review/reviewQueue';
import { withdrawTransition } from '@/lib/sync/queueActions';

import { fixtures, openTestSession } from '../support/testBackend';

/** Queues an approval of one of three appraisals, all reserved for one specialist. */
async function queueApproval() {
  const specialist = await fixtures.createUser('specialist');
  const inReview = { status: 'in_review', specialistId: specialist.id } as const;
  const { appraiser, bank, appraisal } = await fixtures.createScenario(inReview);
  await fixtures.createAppraisals({ appraiser, bank, ...inReview }, [
    { code: 'newer', statusChangedAt: '2020-01-02T00:00:00.000Z' },
    { code: 'older', statusChangedAt: '2020-01-01T00:00:00.000Z' },
  ]);
  const { session, syncNow } = await openTestSession(specialist);
  const changeId = await saveDecision(session, appraisal, { action: 'approve', comment: null });
  return {
    appraiser,
    specialist,
    appraisal,
    session,
    syncNow,
    changeId,
    readOverview: () => readReviewOverview(session.database, specialist.id, 10),
    readOutcome: () => readDecisionOutcome(session.database, appraisal.id, changeId),
  };
}

it('orders the queue by submission, oldest first', async () => {
  const { readOverview } = await queueApproval();

  expect((await readOverview()).queue.map((item) => item.code)).toEqual(['older', 'newer']);
});

it('moves an appraisal from the queue to the decisions before the decision is sent', async () => {
  const { appraisal, readOverview } = await queueApproval();

  expect(await readOverview()).toMatchObject({
    queueCount: 2,
    decisions: [{ id: appraisal.id, pendingAction: 'approve' }],
  });
});

it('refuses an unsent approval when the appraisal was returned and resubmitted since', async () => {
  const { appraiser, specialist, appraisal, syncNow, readOutcome, readOverview } =
    await queueApproval();
  await fixtures.applyTransition(specialist, appraisal.id, 'return');
  await fixtures.applyTransition(appraiser, appraisal.id, 'submit');

  await syncNow();

  expect(await readOutcome()).toEqual({ status: 'refused', errorCode: 'stale_transition' });
  expect((await readOverview()).queueCount).toBe(3);
});

it('does not report a withdrawn decision as accepted', async () => {
  const { session, changeId, readOutcome } = await queueApproval();

  await withdrawTransition(session, changeId);

  expect(await readOutcome()).toEqual({ status: 'withdrawn' });
});
