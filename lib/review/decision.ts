import type { FullAppraisal } from '@domain/appraisal';
import type { Edit } from '@domain/change';

import { readServerRecord } from '../database/appraisals';
import type { Reader } from '../database/localDatabase';
import { listAppraisalQueue, listChangesById } from '../database/queue';
import type { UserContext } from '../session/userContext';
import { saveEdits } from '../sync/saveEdits';

export type Decision = { action: 'approve'; comment: null } | { action: 'return'; comment: string };

type DecisionOutcome =
  { status: 'accepted' | 'unsent' | 'withdrawn' } | { status: 'refused'; errorCode: string };

/** Queues the decision for the round that the specialist is looking at. Returns the change's id. */
export async function saveDecision(
  context: UserContext,
  { id, status, reviewRound }: FullAppraisal,
  decision: Decision,
): Promise<string> {
  const payload = { ...decision, expectedStatus: status, reviewRound };
  const edit: Edit = { entity: 'statusTransition', op: 'upsert', entityId: id, payload };
  let changeId = '';
  await saveEdits(context, id, [edit], {
    async writeAlso(transaction) {
      changeId = (await listAppraisalQueue(transaction, id)).at(-1)?.change.id ?? '';
    },
  });
  return changeId;
}

export async function readDecisionOutcome(
  reader: Reader,
  appraisalId: string,
  changeId: string,
): Promise<DecisionOutcome> {
  const [item] = await listChangesById(reader, [changeId]);
  if (item?.state === 'pending') return { status: 'unsent' };
  if (item) return { status: 'refused', errorCode: item.lastError ?? '' };
  const record = await readServerRecord(reader, appraisalId);
  return { status: record && record.status !== 'in_review' ? 'accepted' : 'withdrawn' };
}
