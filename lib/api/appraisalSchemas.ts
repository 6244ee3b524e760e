import { z } from 'zod';

import {
  APPRAISAL_STATUSES,
  DOCUMENT_MIME_TYPES,
  DOCUMENT_TYPES,
  LOCATION_SOURCES,
  PHOTO_CATEGORIES,
  PHOTO_ORIGINS,
  PROPERTY_TYPES,
  VISIT_STATUSES,
  type JsonValue,
} from '@domain/appraisal';

import type { ApiSchemas } from './types';

const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();
// Responses come from JSON.parse, so any present value is a JSON value.
const jsonValueSchema = z.custom<JsonValue>((value) => value !== undefined);
const formDataSchema = z.record(z.string(), jsonValueSchema);

export const appraisalSummarySchema = z.object({
  id: z.string(),
  code: z.string(),
  bankId: z.string(),
  bankName: z.string(),
  countryCode: z.string(),
  appraiserId: z.string(),
  appraiserName: z.string(),
  specialistId: optionalText,
  propertyType: z.enum(PROPERTY_TYPES),
  address: z.string(),
  locality: optionalText,
  region: optionalText,
  clientName: z.string(),
  clientPhone: optionalText,
  clientTaxId: optionalText,
  loanNumber: optionalText,
  dueDate: optionalText,
  status: z.enum(APPRAISAL_STATUSES),
  statusChangedAt: z.string(),
  reviewRound: z.number(),
  mainPhotoId: optionalText,
  mainPhotoRemoteKey: optionalText,
  visitStartsAt: optionalText,
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
  revisionId: z.number(),
}) satisfies z.ZodType<ApiSchemas['AppraisalSummary']>;

const stageEventSchema = z.object({
  stage: z.enum(APPRAISAL_STATUSES),
  at: z.string(),
  byUserId: optionalText,
  byUserName: optionalText,
  reviewRound: z.number(),
  comment: optionalText,
});

const photoSchema = z.object({
  id: z.string(),
  category: z.enum(PHOTO_CATEGORIES),
  caption: z.string(),
  order: z.number(),
  remoteKey: optionalText,
  width: z.number(),
  height: z.number(),
  takenAt: z.string(),
  lat: optionalNumber,
  lng: optionalNumber,
  origin: z.enum(PHOTO_ORIGINS),
});

const documentSchema = z.object({
  id: z.string(),
  docType: z.enum(DOCUMENT_TYPES),
  fileName: z.string(),
  mimeType: z.enum(DOCUMENT_MIME_TYPES),
  sizeBytes: z.number(),
  sha256: z.string(),
  remoteKey: optionalText,
  attachedAt: z.string(),
  reviewed: z.boolean(),
  flagged: z.boolean(),
  reviewNote: optionalText,
  reviewedByName: optionalText,
  reviewedAt: optionalText,
});

export const visitSchema = z.object({
  id: z.string(),
  appraiserId: z.string(),
  startsAt: z.string(),
  timeZone: z.string(),
  durationMin: z.number(),
  contactNote: z.string(),
  status: z.enum(VISIT_STATUSES),
});

const recordSchema = appraisalSummarySchema.extend({
  stageEvents: z.array(stageEventSchema),
  concludedValue: optionalText,
  exchangeRate: z
    .object({ currencyCode: z.string(), rate: z.string(), rateDate: z.string() })
    .nullable(),
});

export const fullAppraisalSchema = recordSchema.extend({
  view: z.literal('full'),
  templateId: z.string(),
  formData: formDataSchema,
  returnComment: optionalText,
  lat: optionalNumber,
  lng: optionalNumber,
  gpsAccuracyM: optionalNumber,
  locationCapturedAt: optionalText,
  locationSource: z.enum(LOCATION_SOURCES).nullable(),
  locationMocked: z.boolean().nullable(),
  photos: z.array(photoSchema),
  documents: z.array(documentSchema),
  visits: z.array(visitSchema),
  submissions: z.array(
    z.object({
      reviewRound: z.number(),
      formData: formDataSchema,
      photoIds: z.array(z.string()),
      documentIds: z.array(z.string()),
    }),
  ),
  overwrittenFields: z.array(
    z.object({
      fieldKey: z.string(),
      keptValue: jsonValueSchema,
      lostValue: jsonValueSchema,
      at: z.string(),
      byUserName: z.string(),
    }),
  ),
});

export const appraisalRecordSchema = z.discriminatedUnion('view', [
  fullAppraisalSchema,
  recordSchema.extend({ view: z.literal('tracking') }),
]) satisfies z.ZodType<ApiSchemas['AppraisalRecord']>;
