import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/spacing';
import type { AppraisalDocument } from '@domain/appraisal';
import { countDocumentsByReviewStatus, findNextUnreviewedDocument } from '@domain/documentReview';

interface ReviewProgressCardProps {
  documents: AppraisalDocument[];
  /** Omit it when the user cannot review. */
  onReview?: (document: AppraisalDocument) => void;
}

export function ReviewProgressCard({ documents, onReview }: ReviewProgressCardProps): ReactNode {
  const { t } = useTranslation('documents');
  const counts = countDocumentsByReviewStatus(documents);
  const nextDocument = findNextUnreviewedDocument(documents);
  const label = t('review.progress', { reviewedCount: counts.reviewed, total: documents.length });
  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="cardTitle">{label}</AppText>
          {counts.flagged > 0 && (
            <AppText variant="metaStrong" tone="danger">
              {t('review.flaggedCount', { count: counts.flagged })}
            </AppText>
          )}
        </View>
        <ProgressBar
          progress={counts.reviewed / documents.length}
          tone="success"
          accessibilityLabel={label}
        />
      </View>
      {onReview && nextDocument && (
        <Button
          label={t('review.start')}
          icon="eye"
          isCompact
          onPress={() => onReview(nextDocument)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
