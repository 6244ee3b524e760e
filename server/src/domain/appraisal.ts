export const USER_ROLES = ['appraiser', 'specialist', 'bank'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const PROPERTY_TYPES = ['house', 'apartment', 'land', 'commercial', 'warehouse'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const APPRAISAL_STATUSES = [
  'assigned',
  'scheduled',
  'visited',
  'in_review',
  'returned',
  'approved',
  'delivered',
] as const;
export type AppraisalStatus = (typeof APPRAISAL_STATUSES)[number];

export const PHOTO_CATEGORIES = [
  'facade',
  'interior',
  'kitchen',
  'bathrooms',
  'surroundings',
  'other',
] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const PHOTO_ORIGINS = ['camera', 'gallery'] as const;
export type PhotoOrigin = (typeof PHOTO_ORIGINS)[number];

export const DOCUMENT_TYPES = ['deed', 'tax_record', 'plan', 'id', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export const DOCUMENT_REVIEW_STATUSES = ['unreviewed', 'reviewed', 'flagged'] as const;
export type DocumentReviewStatus = (typeof DOCUMENT_REVIEW_STATUSES)[number];

export const VISIT_STATUSES = ['planned', 'done', 'cancelled'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const LOCATION_SOURCES = ['gps', 'adjusted', 'manual'] as const;
export type LocationSource = (typeof LOCATION_SOURCES)[number];

export type JsonValue =
  string | number | boolean | null | JsonValue[] | { [key: string]: JsonValue };
export type FormValues = Record<string, JsonValue>;

// In every type below, an instant is an ISO 8601 UTC string and a date is YYYY-MM-DD.

export interface Photo {
  id: string;
  category: PhotoCategory;
  caption: string;
  /** Zero-based index among the photos of the same category. */
  order: number;
  /** Null on the phone until the server has accepted the record. */
  remoteKey: string | null;
  width: number;
  height: number;
  takenAt: string;
  lat: number | null;
  lng: number | null;
  origin: PhotoOrigin;
}

export interface AppraisalDocument {
  id: string;
  docType: DocumentType;
  fileName: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  /** Lower-case hex digest of the whole file. */
  sha256: string;
  /** Null on the phone until the server has accepted the record. */
  remoteKey: string | null;
  attachedAt: string;
  reviewed: boolean;
  flagged: boolean;
  reviewNote: string | null;
  reviewedByName: string | null;
  reviewedAt: string | null;
}

export interface Visit {
  id: string;
  appraiserId: string;
  startsAt: string;
  /** IANA zone in which the visit was arranged. */
  timeZone: string;
  durationMin: number;
  contactNote: string;
  status: VisitStatus;
}

export interface StageEvent {
  stage: AppraisalStatus;
  at: string;
  /** Null when the back office made the transition. */
  byUserId: string | null;
  byUserName: string | null;
  /** Number of submissions up to and including this event. */
  reviewRound: number;
  /** Always null for bank staff. */
  comment: string | null;
}

export interface CapturedLocation {
  lat: number;
  lng: number;
  gpsAccuracyM: number | null;
  locationCapturedAt: string;
  locationSource: LocationSource;
  locationMocked: boolean;
}

export type AppraisalLocation = { [Key in keyof CapturedLocation]: CapturedLocation[Key] | null };

/** What the appraiser submitted in one review round. */
export interface Submission {
  reviewRound: number;
  formData: FormValues;
  photoIds: string[];
  documentIds: string[];
}

/** A value that lost to a newer edit from another device. */
export interface OverwrittenField {
  /** A template field key, or LOCATION_FIELD_KEY. */
  fieldKey: string;
  keptValue: JsonValue;
  lostValue: JsonValue;
  at: string;
  byUserName: string;
}

export interface ExchangeRate {
  /** The second unit: CLF or USD. */
  currencyCode: string;
  /** Decimal string: units of the country's currency per unit of currencyCode. */
  rate: string;
  rateDate: string;
}

export interface AppraisalSummary {
  id: string;
  code: string;
  bankId: string;
  bankName: string;
  countryCode: string;
  appraiserId: string;
  appraiserName: string;
  specialistId: string | null;
  propertyType: PropertyType;
  address: string;
  locality: string | null;
  region: string | null;
  clientName: string;
  clientPhone: string | null;
  clientTaxId: string | null;
  loanNumber: string | null;
  dueDate: string | null;
  status: AppraisalStatus;
  statusChangedAt: string;
  /** Number of submissions so far. */
  reviewRound: number;
  mainPhotoId: string | null;
  mainPhotoRemoteKey: string | null;
  /** Start of the earliest planned visit, or else of the latest done one. */
  visitStartsAt: string | null;
  createdAt: string;
  updatedAt: string;
  version: number;
  /** Random integer, replaced on every change to the appraisal or its children. */
  revisionId: number;
}

/** The record that bank staff receive. */
export interface TrackingAppraisal extends AppraisalSummary {
  view: 'tracking';
  stageEvents: StageEvent[];
  /** Decimal string in the country's currency; null until delivered. */
  concludedValue: string | null;
  /** Null until delivered. */
  exchangeRate: ExchangeRate | null;
}

/** The record that appraisers and specialists receive. */
export interface FullAppraisal extends AppraisalSummary, AppraisalLocation {
  view: 'full';
  templateId: string;
  formData: FormValues;
  returnComment: string | null;
  /** Decimal string in the country's currency; null until approved. */
  concludedValue: string | null;
  /** The back office's latest rate until approval, then the frozen rate. */
  exchangeRate: ExchangeRate | null;
  /** Sorted by category, then by order. */
  photos: Photo[];
  documents: AppraisalDocument[];
  visits: Visit[];
  stageEvents: StageEvent[];
  submissions: Submission[];
  overwrittenFields: OverwrittenField[];
}

export type AppraisalRecord = TrackingAppraisal | FullAppraisal;
