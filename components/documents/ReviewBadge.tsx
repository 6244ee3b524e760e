import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { REVIEW_APPEARANCE } from '@/constants/documentAppearance';
import type { AppraisalDocument } from '@domain/appraisal';
import { getReviewStatus } from '@domain/documentReview';

export function ReviewBadge({ document }: { document: AppraisalDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const reviewStatus = getReviewStatus(document);
  return <Badge {...REVIEW_APPEARANCE[reviewStatus]} label={t(`review.status.${reviewStatus}`)} />;
}
