import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { definePreparedQuery, type Database } from '../database/connection';
import {
  appraisals,
  documents,
  overwrittenFields,
  photos,
  stageEvents,
  submissions,
  visits,
} from '../database/schema';
import type { FullAppraisal } from '../domain/appraisal';
import type { FieldStamps } from '../domain/formMerge';
import { isApproved } from '../domain/status';
import { notifyStageEvent } from '../notifications/stageNotifications';
import { NEXT_REVISION } from './revision';

const MUTABLE_COLUMNS = [
  'appraiserId',
  'specialistId',
  'status',
  'statusChangedAt',
  'reviewRound',
  'returnComment',
  'formData',
  'mainPhotoId',
  'mainPhotoRemoteKey',
  'visitStartsAt',
  'lat',
  'lng',
  'gpsAccuracyM',
  'locationCapturedAt',
  'locationSource',
  'locationMocked',
  'concludedValue',
  'frozenExchangeRate',
  'updatedAt',
] as const;

const bindValue = (name: string): SQL => sql`${sql.placeholder(name)}`;

const getUpdateQuery = definePreparedQuery((database) =>
  database
    .update(appraisals)
    .set({
      ...NEXT_REVISION,
      ...Object.fromEntries(MUTABLE_COLUMNS.map((name) => [name, bindValue(name)])),
      fieldStamps: sql`coalesce(${bindValue('fieldStamps')}, ${appraisals.fieldStamps})`,
    })
    .where(eq(appraisals.id, sql.placeholder('id')))
    .returning({ version: appraisals.version, revisionId: appraisals.revisionId })
    .prepare('update_appraisal'),
);

/** The domain functions copy only what they change, so identity tells which rows to write. */
function listChangedItems<Item>(previousItems: Item[], nextItems: Item[]): Item[] {
  return nextItems.filter((item) => !previousItems.includes(item));
}

async function saveEditableChildren(
  transaction: Database,
  previous: FullAppraisal,
  next: FullAppraisal,
): Promise<void> {
  const appraisalId = next.id;
  for (const photo of listChangedItems(previous.photos, next.photos)) {
    await transaction
      .insert(photos)
      .values({ ...photo, appraisalId })
      .onConflictDoUpdate({ target: [photos.appraisalId, photos.id], set: photo });
  }
  for (const document of listChangedItems(previous.documents, next.documents)) {
    await transaction
      .insert(documents)
      .values({ ...document, appraisalId })
      .onConflictDoUpdate({ target: [documents.appraisalId, documents.id], set: document });
  }
  for (const visit of listChangedItems(previous.visits, next.visits)) {
    await transaction
      .insert(visits)
      .values({ ...visit, appraisalId })
      .onConflictDoUpdate({ target: [visits.appraisalId, visits.id], set: visit });
  }
}

async function deleteRemovedChildren(
  transaction: Database,
  previous: FullAppraisal,
  next: FullAppraisal,
): Promise<void> {
  const keptIds = new Set([...next.photos, ...next.documents].map((item) => item.id));
  const removedIds = [...previous.photos, ...previous.documents]
    .map((item) => item.id)
    .filter((id) => !keptIds.has(id));
  if (removedIds.length === 0) return;
  for (const table of [photos, documents]) {
    await transaction
      .delete(table)
      .where(and(eq(table.appraisalId, next.id), inArray(table.id, removedIds)));
  }
}

async function appendHistory(
  transaction: Database,
  previous: FullAppraisal,
  next: FullAppraisal,
  now: Date,
): Promise<void> {
  const appraisalId = next.id;
  for (const submission of listChangedItems(previous.submissions, next.submissions)) {
    await transaction.insert(submissions).values({ ...submission, appraisalId });
  }
  for (const details of listChangedItems(previous.overwrittenFields, next.overwrittenFields)) {
    await transaction.insert(overwrittenFields).values({ details, appraisalId });
  }
  for (const event of listChangedItems(previous.stageEvents, next.stageEvents)) {
    await transaction.insert(stageEvents).values({ ...event, appraisalId });
    await notifyStageEvent(transaction, next, event, now);
  }
}

/**
 * Writes the difference between `previous` and `next` as one new revision, and notifies about each
 * new StageEvent. The caller holds the appraisal's row lock.
 */
export async function saveAppraisal(
  transaction: Database,
  update: { previous: FullAppraisal; next: FullAppraisal; fieldStamps?: FieldStamps },
  now: Date,
): Promise<FullAppraisal> {
  const { previous, next, fieldStamps = null } = update;
  const updatedAt = now.toISOString();
  const frozenExchangeRate = isApproved(next.status) ? next.exchangeRate : null;
  const [revision] = await getUpdateQuery(transaction).execute({
    ...next,
    updatedAt,
    frozenExchangeRate,
    fieldStamps,
  });
  await saveEditableChildren(transaction, previous, next);
  await deleteRemovedChildren(transaction, previous, next);
  await appendHistory(transaction, previous, next, now);
  return { ...next, ...revision, updatedAt };
}
