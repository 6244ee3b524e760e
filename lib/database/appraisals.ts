import type { AppraisalRecord, AppraisalSummary, FullAppraisal } from '@domain/appraisal';
import type { ChangeOf, TransitionAction } from '@domain/change';
import { applyChange } from '@domain/edits/applyChange';
import type { FormTemplate } from '@domain/forms/template';
import { isLockedForAppraiser } from '@domain/status';
import type { Actor } from '@domain/user';

import type { Reader } from './localDatabase';
import { listAppraisalQueue, type QueuedChange } from './queue';
import { readTemplate } from './templates';

/** The content of appraisal_summaries.summary_json. */
export interface LocalSummary extends AppraisalSummary {
  hasUnsentChanges: boolean;
  /** A submit, approval or return that is waiting to be sent. */
  pendingAction: TransitionAction | null;
}

export type QueuedTransition = QueuedChange & { change: ChangeOf<'statusTransition'> };

/** An appraisal as its user sees it: the server's copy with the queued changes applied. */
export interface AppraisalWorkspace {
  appraisal: FullAppraisal;
  template: FormTemplate;
  /** In queue order; includes failed and rejected changes. */
  queuedChanges: QueuedChange[];
  /** The status changes only when the server accepts this. */
  pendingTransition: QueuedTransition | null;
  /** True for the appraiser while the appraisal is unlocked and no submit is waiting. */
  isEditable: boolean;
  /** True for a specialist while the appraisal is in review and no decision is waiting. */
  isReviewable: boolean;
}

export async function readServerRecord(
  reader: Reader,
  id: string,
): Promise<AppraisalRecord | null> {
  const row = await reader.getFirst<{ record_json: string }>(
    'select record_json from appraisal_records where id = ?',
    [id],
  );
  return row ? JSON.parse(row.record_json) : null;
}

export async function readSummary(reader: Reader, id: string): Promise<LocalSummary | null> {
  const row = await reader.getFirst<{ summary_json: string }>(
    'select summary_json from appraisal_summaries where id = ?',
    [id],
  );
  return row ? JSON.parse(row.summary_json) : null;
}

function isPendingTransition(item: QueuedChange): item is QueuedTransition {
  return item.change.entity === 'statusTransition' && item.state !== 'rejected';
}

export async function buildWorkspace(
  reader: Reader,
  user: Actor,
  serverRecord: FullAppraisal,
): Promise<AppraisalWorkspace> {
  const template = await readTemplate(reader, serverRecord.templateId);
  const queuedChanges = await listAppraisalQueue(reader, serverRecord.id);
  let appraisal = serverRecord;
  for (const { change, state } of queuedChanges) {
    if (state === 'rejected' || change.entity === 'statusTransition') continue;
    const context = { actor: user, template, now: change.editedAt, storedFile: null };
    const result = applyChange(appraisal, change, context);
    // A change that the rules refuse now stays queued; the server's rejection then reports it.
    if (!('rejectionCode' in result)) appraisal = result;
  }
  const pendingTransition = queuedChanges.find(isPendingTransition) ?? null;
  return {
    appraisal,
    template,
    queuedChanges,
    pendingTransition,
    isEditable:
      user.role === 'appraiser' && !isLockedForAppraiser(appraisal.status) && !pendingTransition,
    isReviewable:
      user.role === 'specialist' && appraisal.status === 'in_review' && !pendingTransition,
  };
}

/** Returns null when the phone does not hold the appraisal whole. */
export async function readWorkspace(
  reader: Reader,
  user: Actor,
  id: string,
): Promise<AppraisalWorkspace | null> {
  const record = await readServerRecord(reader, id);
  return record?.view === 'full' ? buildWorkspace(reader, user, record) : null;
}
