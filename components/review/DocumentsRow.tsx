import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { AppraisalDocument } from '@domain/appraisal';
import { countDocumentsByReviewStatus } from '@domain/documentReview';

interface DocumentsRowProps {
  documents: AppraisalDocument[];
  onPress: () => void;
}

export function DocumentsRow({ documents, onPress }: DocumentsRowProps): ReactNode {
  const { t } = useTranslation('review');
  const { reviewed, flagged, unreviewed } = countDocumentsByReviewStatus(documents);
  if (documents.length === 0) {
    return <ListRow icon="document" title={t('summary.noDocuments')} />;
  }
  const remarks = [
    unreviewed > 0 && t('summary.documentsUnreviewed', { count: unreviewed }),
    flagged > 0 && t('summary.documentsFlagged', { count: flagged }),
  ];
  const incompleteTone = flagged > 0 ? 'danger' : 'warning';
  return (
    <ListRow
      icon="document-text"
      tone={reviewed === documents.length ? 'success' : incompleteTone}
      title={t('summary.documentsReviewed', { reviewedCount: reviewed, count: documents.length })}
      subtitle={remarks.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
