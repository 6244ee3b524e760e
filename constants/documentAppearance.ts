import type { DocumentReviewStatus, DocumentType } from '@domain/appraisal';

import type { Appearance, IconName } from './statusAppearance';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  deed: 'document-text',
  tax_record: 'receipt',
  plan: 'map',
  id: 'id-card',
  other: 'document-attach',
};

export const REVIEW_APPEARANCE: Record<DocumentReviewStatus, Appearance> = {
  unreviewed: { tone: 'warning', icon: 'time' },
  reviewed: { tone: 'success', icon: 'checkmark-circle' },
  flagged: { tone: 'danger', icon: 'flag' },
};
