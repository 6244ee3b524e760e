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
  type AppraisalRecord,
  type AppraisalSummary,
} from '../domain/appraisal';
import {
  MAX_FILE_BYTES,
  MAX_NOTE_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_VISIT_DURATION_MIN,
  MIN_VISIT_DURATION_MIN,
} from '../domain/limits';
import { idSchema, instantSchema, jsonValueSchema } from '../http/schemas';

const MAX_IMAGE_DIMENSION = 100_000;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const formDataSchema = z.record(z.string(), jsonValueSchema);

export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

export const locationSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  gpsAccuracyM: z.number().min(0).nullable(),
  locationCapturedAt: instantSchema,
  locationSource: z.enum(LOCATION_SOURCES),
  locationMocked: z.boolean(),
});

export const photoSchema = z
  .object({
    id: idSchema,
    category: z.enum(PHOTO_CATEGORIES),
    caption: z.string().max(MAX_SHORT_TEXT_LENGTH),
    order: z.int(),
    remoteKey: idSchema.nullable(),
    width: z.int().min(1).max(MAX_IMAGE_DIMENSION),
    height: z.int().min(1).max(MAX_IMAGE_DIMENSION),
    takenAt: instantSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    origin: z.enum(PHOTO_ORIGINS),
  })
  .meta({ id: 'Photo' });

export const documentSchema = z
  .object({
    id: idSchema,
    docType: z.enum(DOCUMENT_TYPES),
    fileName: z.string().min(1).max(MAX_SHORT_TEXT_LENGTH),
    mimeType: z.enum(DOCUMENT_MIME_TYPES),
    sizeBytes: z.int().min(1).max(MAX_FILE_BYTES),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    remoteKey: idSchema.nullable(),
    attachedAt: instantSchema,
    reviewed: z.boolean(),
    flagged: z.boolean(),
    reviewNote: noteSchema.nullable(),
    reviewedByName: z.string().nullable(),
    reviewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Document' });

export const visitSchema = z
  .object({
    id: idSchema,
    appraiserId: idSchema,
    startsAt: instantSchema,
    timeZone: z.string().max(MAX_SHORT_TEXT_LENGTH).refine(isTimeZone, 'Not an IANA time zone'),
    durationMin: z.int().min(MIN_VISIT_DURATION_MIN).max(MAX_VISIT_DURATION_MIN),
    contactNote: noteSchema,
    status: z.enum(VISIT_STATUSES),
  })
  .meta({ id: 'Visit' });

const stageEventSchema = z
  .object({
    stage: z.enum(APPRAISAL_STATUSES),
    at: instantSchema,
    byUserId: idSchema.nullable(),
    byUserName: z.string().nullable(),
    reviewRound: z.int(),
    comment: z.string().nullable(),
  })
  .meta({ id: 'StageEvent' });

export const appraisalSummarySchema = z
  .object({
    id: idSchema,
    code: z.string(),
    bankId: idSchema,
    bankName: z.string(),
    countryCode: z.string(),
    appraiserId: idSchema,
    appraiserName: z.string(),
    specialistId: idSchema.nullable(),
    propertyType: z.enum(PROPERTY_TYPES),
    address: z.string(),
    locality: z.string().nullable(),
    region: z.string().nullable(),
    clientName: z.string(),
    clientPhone: z.string().nullable(),
    clientTaxId: z.string().nullable(),
    loanNumber: z.string().nullable(),
    dueDate: z.iso.date().nullable(),
    status: z.enum(APPRAISAL_STATUSES),
    statusChangedAt: instantSchema,
    reviewRound: z.int(),
    mainPhotoId: idSchema.nullable(),
    mainPhotoRemoteKey: idSchema.nullable(),
    visitStartsAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    version: z.int(),
    revisionId: z.int(),
  })
  .meta({ id: 'AppraisalSummary' }) satisfies z.ZodType<AppraisalSummary>;

const recordShape = {
  ...appraisalSummarySchema.shape,
  stageEvents: z.array(stageEventSchema),
  concludedValue: z.string().nullable(),
  exchangeRate: z
    .object({ currencyCode: z.string(), rate: z.string(), rateDate: z.iso.date() })
    .nullable(),
};

const trackingAppraisalSchema = z
  .object({ ...recordShape, view: z.literal('tracking') })
  .meta({ id: 'TrackingAppraisal' });

export const fullAppraisalSchema = z
  .object({
    ...recordShape,
    view: z.literal('full'),
    templateId: idSchema,
    formData: formDataSchema,
    returnComment: z.string().nullable(),
    lat: locationSchema.shape.lat.nullable(),
    lng: locationSchema.shape.lng.nullable(),
    gpsAccuracyM: locationSchema.shape.gpsAccuracyM,
    locationCapturedAt: locationSchema.shape.locationCapturedAt.nullable(),
    locationSource: locationSchema.shape.locationSource.nullable(),
    locationMocked: locationSchema.shape.locationMocked.nullable(),
    photos: z.array(photoSchema),
    documents: z.array(documentSchema),
    visits: z.array(visitSchema),
    submissions: z.array(
      z.object({
        reviewRound: z.int(),
        formData: formDataSchema,
        photoIds: z.array(idSchema),
        documentIds: z.array(idSchema),
      }),
    ),
    overwrittenFields: z.array(
      z.object({
        fieldKey: z.string(),
        keptValue: jsonValueSchema,
        lostValue: jsonValueSchema,
        at: instantSchema,
        byUserName: z.string(),
      }),
    ),
  })
  .meta({ id: 'FullAppraisal' });

export const appraisalRecordSchema = z
  .discriminatedUnion('view', [fullAppraisalSchema, trackingAppraisalSchema])
  .meta({ id: 'AppraisalRecord' }) satisfies z.ZodType<AppraisalRecord>;
