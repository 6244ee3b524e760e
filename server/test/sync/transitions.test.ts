import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { notifications } from '../../src/database/schema';
import {
  APPRAISAL_STATUSES,
  USER_ROLES,
  type AppraisalStatus,
  type FullAppraisal,
  type UserRole,
} from '../../src/domain/appraisal';
import { TRANSITION_ACTIONS } from '../../src/domain/change';
import { buildChange, buildTransitionEdit, buildVisitEdit } from '../support/edits';
import { postChanges, postEdit } from '../support/push';
import { database, fixtures } from '../support/testServer';

const VISIT_STATUS_BY_ACTION = { schedule: 'planned', complete: 'done', cancel: 'cancelled' };
const ACTIONS = [...TRANSITION_ACTIONS, 'schedule', 'complete', 'cancel'] as const;
type Action = (typeof ACTIONS)[number];

/** Status, action and role; then the new stages and the notifications, as "recipient kind". */
type Transition = [AppraisalStatus, Action, UserRole, AppraisalStatus[], string[]];

const BANK = 'bank status_changed';
const SPECIALIST = 'specialist status_changed';

const ALLOWED_TRANSITIONS: Transition[] = [
  ['assigned', 'schedule', 'appraiser', ['scheduled'], [BANK]],
  // Recording a visit that is already done is two transitions.
  ['assigned', 'complete', 'appraiser', ['scheduled', 'visited'], [BANK, BANK]],
  ['scheduled', 'complete', 'appraiser', ['visited'], [BANK]],
  ['scheduled', 'cancel', 'appraiser', ['assigned'], [BANK]],
  ['visited', 'submit', 'appraiser', ['in_review'], [BANK, `other ${SPECIALIST}`, SPECIALIST]],
  ['returned', 'submit', 'appraiser', ['in_review'], [BANK, SPECIALIST]],
  ['in_review', 'approve', 'specialist', ['approved'], ['appraiser approved', BANK]],
  ['in_review', 'return', 'specialist', ['returned'], ['appraiser returned', BANK]],
];

const bank = await fixtures.createBank();
const users = {
  appraiser: await fixtures.createUser('appraiser'),
  specialist: await fixtures.createUser('specialist'),
  bank: await fixtures.createUser('bank', { bankId: bank.id }),
  'other appraiser': await fixtures.createUser('appraiser'),
  'other specialist': await fixtures.createUser('specialist'),
  'other bank': await fixtures.createUser('bank', { bankId: (await fixtures.createBank()).id }),
};

async function createAppraisalIn(status: AppraisalStatus) {
  const { id } = await fixtures.createAppraisal({ appraiser: users.appraiser, bank });
  await fixtures.advanceAppraisal(id, status, users);
  if (status === 'visited') await fixtures.completeFieldWork(users.appraiser, id);
  await database.delete(notifications).where(eq(notifications.appraisalId, id));
  return fixtures.getAppraisal(id);
}

function buildActionEdit(appraisal: FullAppraisal, action: Action) {
  if (action === 'submit' || action === 'approve' || action === 'return') {
    return buildTransitionEdit(appraisal, action);
  }
  const plannedVisit = appraisal.visits.find((visit) => visit.status === 'planned');
  return buildVisitEdit({ status: VISIT_STATUS_BY_ACTION[action] }, plannedVisit?.id);
}

/** A refusal notifies only its author, and is no news about a stage. */
async function readEffects(previous: FullAppraisal) {
  const { status, stageEvents } = await fixtures.getAppraisal(previous.id);
  const rows = await database
    .select()
    .from(notifications)
    .where(eq(notifications.appraisalId, previous.id));
  const findUserName = (id: string) => Object.entries(users).find(([, user]) => user.id === id)![0];
  return {
    status,
    newStages: stageEvents.slice(previous.stageEvents.length).map((event) => event.stage),
    notified: rows
      .filter((row) => row.kind !== 'change_rejected')
      .map((row) => `${findUserName(row.userId)} ${row.kind}`)
      .sort(),
  };
}

describe.each(APPRAISAL_STATUSES)('from %s', (status) => {
  // Cases that change no status share one appraisal, because building one takes a dozen requests.
  let sharedAppraisal: FullAppraisal | undefined;

  for (const action of ACTIONS) {
    for (const role of USER_ROLES) {
      const transition = ALLOWED_TRANSITIONS.find(
        (row) => row[0] === status && row[1] === action && row[2] === role,
      );
      const [, , , newStages = [], notified = []] = transition ?? [];

      it(`${action} by ${role} enters ${newStages.join(', ') || 'no stage'}`, async () => {
        sharedAppraisal ??= await createAppraisalIn(status);
        const appraisal = transition ? await createAppraisalIn(status) : sharedAppraisal;

        await postChanges(users[role], [
          buildChange(appraisal, buildActionEdit(appraisal, action)),
        ]);

        const expectedStatus = newStages.at(-1) ?? status;
        expect(await readEffects(appraisal)).toEqual({
          status: expectedStatus,
          newStages,
          notified,
        });
      });
    }
  }

  if (status !== 'approved') {
    it('delivery by the back office is refused', async () => {
      sharedAppraisal ??= await createAppraisalIn(status);

      await expect(fixtures.deliverAppraisal(sharedAppraisal.id)).rejects.toThrow(status);
    });
  }
});

it('delivery notifies the appraiser, the bank and the specialist who approved', async () => {
  const appraisal = await createAppraisalIn('approved');

  await fixtures.deliverAppraisal(appraisal.id);

  expect(await readEffects(appraisal)).toEqual({
    status: 'delivered',
    newStages: ['delivered'],
    notified: ['appraiser status_changed', BANK, SPECIALIST],
  });
});

describe('a decision', () => {
  it.each([
    ['9 characters between spaces', '   123456789   ', 'rejected'],
    ['10 characters', '1234567890', 'accepted'],
  ])(
    'to return is checked for length when the comment has %s',
    async (_, comment, expectedStatus) => {
      const appraisal = await createAppraisalIn('in_review');
      const edit = buildTransitionEdit(appraisal, 'return', comment);

      expect((await postEdit(users.specialist, appraisal, edit)).status).toBe(expectedStatus);
    },
  );

  it('is stale when the appraisal was returned and resubmitted since', async () => {
    const appraisal = await createAppraisalIn('in_review');
    await fixtures.applyTransition(users.specialist, appraisal.id, 'return');
    await fixtures.applyTransition(users.appraiser, appraisal.id, 'submit');

    const edit = buildTransitionEdit(appraisal, 'approve');

    expect((await postEdit(users.specialist, appraisal, edit)).code).toBe('stale_transition');
  });

  it('has one winner, and the other is told, when two specialists race', async () => {
    const appraisal = await createAppraisalIn('in_review');
    const specialists = [users.specialist, users['other specialist']];

    const results = await Promise.all(
      specialists.map((user, index) =>
        postEdit(user, appraisal, buildTransitionEdit(appraisal, index ? 'return' : 'approve')),
      ),
    );

    const loser = specialists[results.findIndex((result) => result.status === 'rejected')]!;
    const [latestNotification] = await fixtures.listNotifications(loser.id);
    expect((await readEffects(appraisal)).newStages).toHaveLength(1);
    expect(latestNotification).toMatchObject({
      appraisalId: appraisal.id,
      content: { kind: 'change_rejected', code: 'stale_transition' },
    });
  });
});
