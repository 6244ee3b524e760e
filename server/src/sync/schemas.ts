import { z } from 'zod';

import {
  appraisalRecordSchema,
  appraisalSummarySchema,
  documentSchema,
  fullAppraisalSchema,
  locationSchema,
  noteSchema,
  photoSchema,
  visitSchema,
} from '../appraisals/schemas';
import { APPRAISAL_STATUSES, DOCUMENT_REVIEW_STATUSES } from '../domain/appraisal';
import {
  BLOCK_CODES,
  REJECTION_CODES,
  TRANSITION_ACTIONS,
  type Change,
  type ChangeResult,
} from '../domain/change';
import {
  MAX_BATCH_CHANGE_COUNT,
  MAX_BATCH_RECORD_COUNT,
  MAX_FORM_VALUE_LENGTH,
  MAX_PHOTO_COUNT,
} from '../domain/limits';
import { idSchema, instantSchema, jsonValueSchema } from '../http/schemas';

const clientIdSchema = z.string().min(1).max(64);
const countSchema = z.int32().min(0);

const fieldEditSchema = z.object({
  value: jsonValueSchema.refine(
    (value) => JSON.stringify(value ?? null).length <= MAX_FORM_VALUE_LENGTH,
    `The value is longer than ${MAX_FORM_VALUE_LENGTH} characters as JSON`,
  ),
  editedAt: instantSchema,
});

const envelopeShape = {
  id: clientIdSchema,
  appraisalId: idSchema,
  entityId: idSchema,
  baseVersion: countSchema,
  editedAt: instantSchema,
};

function defineUpsert<Entity extends string, Payload extends z.ZodType>(
  entity: Entity,
  payload: Payload,
) {
  return z.object({
    ...envelopeShape,
    entity: z.literal(entity),
    op: z.literal('upsert'),
    payload,
  });
}

function defineDeletion<Entity extends string>(entity: Entity) {
  const shape = { entity: z.literal(entity), op: z.literal('delete'), payload: z.null() };
  return z.object({ ...envelopeShape, ...shape });
}

// Payloads are strict: a field that the role does not own, such as `reviewed`, rejects the change.
const changeSchema = z
  .union([
    defineUpsert('form', z.strictObject({ fields: z.record(z.string(), fieldEditSchema) })),
    defineUpsert('location', locationSchema.strict()),
    defineUpsert('photo', photoSchema.omit({ id: true, order: true, remoteKey: true }).strict()),
    defineDeletion('photo'),
    defineUpsert(
      'photoDetails',
      photoSchema.pick({ caption: true, category: true }).partial().strict(),
    ),
    defineUpsert(
      'photoOrder',
      z.strictObject({
        category: photoSchema.shape.category,
        photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT),
      }),
    ),
    defineUpsert('mainPhoto', z.strictObject({})),
    defineUpsert(
      'document',
      documentSchema
        .pick({ docType: true, fileName: true, mimeType: true, sizeBytes: true, sha256: true })
        .strict(),
    ),
    defineDeletion('document'),
    defineUpsert(
      'documentDetails',
      documentSchema.pick({ fileName: true, docType: true }).partial().strict(),
    ),
    defineUpsert(
      'documentReview',
      z.strictObject({
        reviewStatus: z.enum(DOCUMENT_REVIEW_STATUSES),
        reviewNote: noteSchema.nullable(),
        reviewRound: countSchema,
      }),
    ),
    defineUpsert('visit', visitSchema.omit({ id: true, appraiserId: true }).strict()),
    defineUpsert(
      'statusTransition',
      z.strictObject({
        action: z.enum(TRANSITION_ACTIONS),
        expectedStatus: z.enum(APPRAISAL_STATUSES),
        reviewRound: countSchema,
        comment: noteSchema.nullable(),
      }),
    ),
  ])
  .meta({ id: 'PendingChange' }) satisfies z.ZodType<Change>;

const invalidChangeSchema = z
  .object({ id: clientIdSchema, appraisalId: z.string().optional() })
  .meta({ description: 'Any other item with an id is rejected alone, with code invalid_change.' });

export const pushRequestSchema = z.object({
  deviceId: clientIdSchema,
  // The length is checked first, so that an oversized batch is refused before its items are parsed.
  changes: z.preprocess(
    (items) => (Array.isArray(items) ? items.slice(0, MAX_BATCH_CHANGE_COUNT + 1) : items),
    z.array(z.union([changeSchema, invalidChangeSchema])).max(MAX_BATCH_CHANGE_COUNT),
  ),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

const changeResultSchema = z.union([
  z.object({ id: z.string(), status: z.enum(['accepted', 'conflict']) }),
  z.object({ id: z.string(), status: z.literal('rejected'), code: z.enum(REJECTION_CODES) }),
  z.object({ id: z.string(), status: z.literal('blocked'), code: z.enum(BLOCK_CODES) }),
]) satisfies z.ZodType<ChangeResult>;

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema), appraisals: z.array(fullAppraisalSchema) })
  .meta({ id: 'PushResponse' });

export type PushResponse = z.infer<typeof pushResponseSchema>;

const monthSchema = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/);

export const monthParamsSchema = z.object({ month: monthSchema });

export const manifestSchema = z
  .object({
    serverTime: instantSchema,
    months: z.array(z.object({ month: monthSchema, digest: z.string() })),
  })
  .meta({ id: 'Manifest' });

export const monthRevisionsSchema = z
  .object({ revisions: z.array(z.object({ id: idSchema, revisionId: z.int() })) })
  .meta({ id: 'MonthRevisions' });

const idListSchema = z.array(idSchema).max(MAX_BATCH_RECORD_COUNT);

export const recordsRequestSchema = z.object({
  ids: idListSchema,
  wholeIds: idListSchema.meta({ description: 'Those of ids to send whole even when delivered.' }),
});

export const recordsResponseSchema = z
  .object({ records: z.array(appraisalRecordSchema), summaries: z.array(appraisalSummarySchema) })
  .meta({ id: 'PulledRecords' });

export type RecordsResponse = z.infer<typeof recordsResponseSchema>;
