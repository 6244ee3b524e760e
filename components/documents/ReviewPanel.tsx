import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { DocumentReviewControls } from '@/hooks/useDocumentReview';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { AppraisalDocument } from '@domain/appraisal';
import { countDocumentsByReviewStatus } from '@domain/documentReview';

import { DeclaredValues } from './DeclaredValues';
import { ReviewBadge } from './ReviewBadge';
import { ReviewForm } from './ReviewForm';
import { ReviewNote } from './ReviewNote';

interface ReviewPanelProps {
  workspace: AppraisalWorkspace;
  document: AppraisalDocument;
  review: DocumentReviewControls;
}

/** Under the document: the form's values, and the review to make or the one that was made. */
export function ReviewPanel({ workspace, document, review }: ReviewPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  const { documents } = workspace.appraisal;
  const reviewedCount = countDocumentsByReviewStatus(documents).reviewed;
  const isDecided = document.reviewedAt !== null;

  return (
    <View
      style={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, isExpanded ? SPACING.md : 0) },
      ]}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="heading">{t('review.title')}</AppText>
          <AppText variant="meta" color="secondaryText">
            {t('review.progress', { reviewedCount, total: documents.length })}
          </AppText>
        </View>
        <ReviewBadge document={document} />
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <DeclaredValues workspace={workspace} docType={document.docType} />
          <ReviewNote document={document} />
        </ScrollView>
      )}
      {/* Outside the ScrollView, so that the keyboard never covers the note or the buttons. */}
      {isExpanded && workspace.isReviewable && (
        <View style={[styles.content, styles.actions]}>
          {isDecided ? (
            <Button
              label={t('review.undo')}
              icon="arrow-undo"
              variant="outline"
              onPress={review.undoReview}
            />
          ) : (
            <ReviewForm
              key={document.id}
              note={review.note}
              hasNextDocument={review.hasNextDocument}
              onChangeNote={review.setNote}
              onSubmit={review.submitReview}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '62%',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  actions: { paddingTop: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
