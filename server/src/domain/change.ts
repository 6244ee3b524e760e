import type {
  AppraisalDocument,
  AppraisalStatus,
  CapturedLocation,
  DocumentReviewStatus,
  JsonValue,
  Photo,
  PhotoCategory,
  Visit,
} from './appraisal';

export const TRANSITION_ACTIONS = ['submit', 'approve', 'return'] as const;
export type TransitionAction = (typeof TRANSITION_ACTIONS)[number];

export interface FieldEdit {
  /** Null clears the field. */
  value: JsonValue;
  editedAt: string;
}

export interface TransitionRequest {
  action: TransitionAction;
  expectedStatus: AppraisalStatus;
  reviewRound: number;
  comment: string | null;
}

export interface DocumentReview {
  reviewStatus: DocumentReviewStatus;
  reviewNote: string | null;
  reviewRound: number;
}

export type NewPhoto = Omit<Photo, 'id' | 'order' | 'remoteKey'>;
export type NewDocument = Pick<
  AppraisalDocument,
  'docType' | 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'
>;
export type VisitDetails = Omit<Visit, 'id' | 'appraiserId'>;

interface Upsert<Entity extends string, Payload> {
  entity: Entity;
  op: 'upsert';
  /** The photo, document or visit id; the appraisal id for an edit of the appraisal itself. */
  entityId: string;
  payload: Payload;
}

interface Deletion<Entity extends string> {
  entity: Entity;
  op: 'delete';
  entityId: string;
  payload: null;
}

/** What a user did. */
export type Edit =
  | Upsert<'form', { fields: Record<string, FieldEdit> }>
  | Upsert<'location', CapturedLocation>
  | Upsert<'photo', NewPhoto>
  | Deletion<'photo'>
  | Upsert<'photoDetails', Partial<Pick<Photo, 'caption' | 'category'>>>
  | Upsert<'photoOrder', { category: PhotoCategory; photoIds: string[] }>
  | Upsert<'mainPhoto', Record<string, never>>
  | Upsert<'document', NewDocument>
  | Deletion<'document'>
  | Upsert<'documentDetails', Partial<Pick<AppraisalDocument, 'fileName' | 'docType'>>>
  | Upsert<'documentReview', DocumentReview>
  | Upsert<'visit', VisitDetails>
  | Upsert<'statusTransition', TransitionRequest>;

export type ChangeEntity = Edit['entity'];

interface ChangeEnvelope {
  /** Idempotency key, generated on the phone. */
  id: string;
  appraisalId: string;
  /** Version of the server record that the user saw when editing. */
  baseVersion: number;
  /** Device time corrected by the measured server clock offset. */
  editedAt: string;
}

export type Change = Edit & ChangeEnvelope;
export type ChangeOf<Entity extends ChangeEntity> = Extract<Change, { entity: Entity }>;

export const REJECTION_CODES = [
  'invalid_change',
  'forbidden_change',
  'appraisal_not_found',
  'appraisal_locked',
  'appraisal_reassigned',
  'appraisal_cancelled',
  'stale_transition',
  'requirements_unmet',
  'comment_too_short',
  'review_note_required',
  'unknown_field',
  'too_many_photos',
  'too_many_documents',
  'too_many_visits',
  'visit_closed',
  'earlier_change_rejected',
  'server_restored',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const BLOCK_CODES = ['file_not_uploaded', 'earlier_change_failed'] as const;

/** `conflict` means that the change is settled and a value lost to another device's edit. */
export type ChangeResult =
  | { id: string; status: 'accepted' | 'conflict' }
  | { id: string; status: 'rejected'; code: RejectionCode }
  | { id: string; status: 'blocked'; code: (typeof BLOCK_CODES)[number] };

/** True when the change adds a photo or document, whose file must reach the server first. */
export function requiresFile(edit: Edit): boolean {
  return (edit.entity === 'photo' || edit.entity === 'document') && edit.op === 'upsert';
}

/** True when `later` cannot be sent while `earlier`, queued before it, is unsettled. */
export function dependsOnChange(later: Change, earlier: Change): boolean {
  if (later.appraisalId !== earlier.appraisalId) return false;
  if (later.entity === 'statusTransition' || earlier.entity === 'statusTransition') return true;
  if (later.entity === 'photoOrder' && later.payload.photoIds.includes(earlier.entityId))
    return true;
  if (later.entity === 'mainPhoto' && earlier.entity === 'mainPhoto') return true;
  if (later.entityId !== earlier.entityId) return false;
  return later.entityId !== later.appraisalId || later.entity === earlier.entity;
}
