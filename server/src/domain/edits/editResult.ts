import type { DocumentMimeType, FullAppraisal } from '../appraisal';
import type { RejectionCode } from '../change';
import type { TemplateDefinition } from '../forms/template';
import type { Actor } from '../user';

export interface StoredFile {
  remoteKey: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
}

export interface EditContext {
  actor: Actor;
  template: TemplateDefinition;
  now: string;
  /** The uploaded file of a new photo or document; null on the phone. */
  storedFile: StoredFile | null;
}

export type EditResult = FullAppraisal | { rejectionCode: RejectionCode };
