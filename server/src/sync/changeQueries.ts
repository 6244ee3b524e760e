import { and, asc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { buildScopeCondition, buildWorkSubmissionCondition } from '../appraisals/scope';
import { definePreparedQuery, type Database } from '../database/connection';
import {
  appraisals,
  banks,
  changeResults,
  mediaFiles,
  rejectedChanges,
  users,
} from '../database/schema';
import type { UserRole } from '../domain/appraisal';
import type { Change, ChangeResult, RejectionCode } from '../domain/change';
import type { StoredFile } from '../domain/edits/editResult';
import type { FieldStamps } from '../domain/formMerge';
import type { Actor } from '../domain/user';

export interface LockedAppraisal {
  version: number;
  deleted: boolean;
  fieldStamps: FieldStamps;
  isInScope: boolean;
  isOrWasAssignee: boolean;
}

function defineLockQuery(role: UserRole) {
  const userId = sql.placeholder('userId');
  const scopeCondition = buildScopeCondition({ role, id: userId, bankId: null });
  return definePreparedQuery((database) =>
    database
      .select({
        version: appraisals.version,
        deleted: appraisals.deleted,
        fieldStamps: appraisals.fieldStamps,
        isInScope: sql<boolean>`coalesce(${scopeCondition}, false)`,
        isOrWasAssignee: sql<boolean>`${buildWorkSubmissionCondition(userId)}`,
      })
      .from(appraisals)
      .where(eq(appraisals.id, sql.placeholder('appraisalId')))
      .for('no key update')
      .prepare(`lock_appraisal_for_${role}`),
  );
}

const LOCK_QUERIES = {
  appraiser: defineLockQuery('appraiser'),
  specialist: defineLockQuery('specialist'),
};

export async function lockAppraisal(
  transaction: Database,
  user: Actor,
  appraisalId: string,
): Promise<LockedAppraisal | undefined> {
  if (user.role === 'bank') return undefined;
  const [row] = await LOCK_QUERIES[user.role](transaction).execute({
    userId: user.id,
    appraisalId,
  });
  return row;
}

const getFindResultQuery = definePreparedQuery((database) =>
  database
    .select({ result: changeResults.result })
    .from(changeResults)
    .where(
      and(
        eq(changeResults.userId, sql.placeholder('userId')),
        eq(changeResults.changeId, sql.placeholder('changeId')),
      ),
    )
    .prepare('find_change_result'),
);

export async function findChangeResult(
  transaction: Database,
  userId: string,
  changeId: string,
): Promise<ChangeResult | undefined> {
  const [row] = await getFindResultQuery(transaction).execute({ userId, changeId });
  return row?.result;
}

const getInsertResultQuery = definePreparedQuery((database) =>
  database
    .insert(changeResults)
    .values({
      userId: sql.placeholder('userId'),
      changeId: sql.placeholder('changeId'),
      result: sql.placeholder('result'),
    })
    .prepare('insert_change_result'),
);

export async function insertChangeResult(
  transaction: Database,
  userId: string,
  result: ChangeResult,
): Promise<void> {
  await getInsertResultQuery(transaction).execute({ userId, changeId: result.id, result });
}

function buildFileCondition(change: Change): SQL | undefined {
  return and(
    eq(mediaFiles.appraisalId, change.appraisalId),
    eq(mediaFiles.entityId, change.entityId),
    eq(mediaFiles.entity, change.entity === 'photo' ? 'photo' : 'document'),
  );
}

export async function findStoredFile(
  transaction: Database,
  change: Change,
): Promise<StoredFile | null> {
  const [file] = await transaction
    .select({
      remoteKey: mediaFiles.remoteKey,
      mimeType: mediaFiles.mimeType,
      sizeBytes: mediaFiles.totalBytes,
    })
    .from(mediaFiles)
    .where(and(buildFileCondition(change), isNotNull(mediaFiles.completedAt)))
    .for('key share');
  return file ?? null;
}

/** Runs even when the record never arrived, so that a delayed request cannot create it later. */
export async function deleteStoredFile(transaction: Database, change: Change): Promise<void> {
  await transaction.delete(mediaFiles).where(buildFileCondition(change));
}

export async function insertRejectedChange(
  transaction: Database,
  rejection: { userId: string; change: Change; code: RejectionCode; now: Date },
): Promise<void> {
  const { userId, change, code, now } = rejection;
  const { appraisalId, entity, entityId, op, payload } = change;
  await transaction.insert(rejectedChanges).values({
    userId,
    changeId: change.id,
    appraisalId,
    entity,
    entityId,
    op,
    payload,
    code,
    rejectedAt: now.toISOString(),
  });
}

export type RejectedChangeRow = typeof rejectedChanges.$inferSelect & {
  appraisalCode: string;
  bankCode: string;
  userEmail: string;
  /** The uploaded file of a rejected photo or document. */
  remoteKey: string | null;
};

/** Oldest first; all of them, or those of one appraisal. */
export async function listRejectedChanges(
  database: Database,
  appraisalId?: string,
): Promise<RejectedChangeRow[]> {
  const rows = await database
    .select({
      change: rejectedChanges,
      appraisalCode: appraisals.code,
      bankCode: banks.code,
      userEmail: users.email,
      remoteKey: mediaFiles.remoteKey,
    })
    .from(rejectedChanges)
    .innerJoin(appraisals, eq(appraisals.id, rejectedChanges.appraisalId))
    .innerJoin(banks, eq(banks.id, appraisals.bankId))
    .innerJoin(users, eq(users.id, rejectedChanges.userId))
    .leftJoin(
      mediaFiles,
      and(
        eq(mediaFiles.appraisalId, rejectedChanges.appraisalId),
        eq(mediaFiles.entityId, rejectedChanges.entityId),
      ),
    )
    .where(appraisalId ? eq(rejectedChanges.appraisalId, appraisalId) : undefined)
    .orderBy(asc(rejectedChanges.rejectedAt));
  return rows.map(({ change, ...details }) => ({ ...change, ...details }));
}
