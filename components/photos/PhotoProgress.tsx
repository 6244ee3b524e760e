import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/spacing';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { listCategoryPhotos } from '@/lib/photos/photoOrder';
import { getMinimumPhotoCount } from '@domain/submitRequirements';

export function PhotoProgress({
  workspace: { appraisal, template },
}: {
  workspace: AppraisalWorkspace;
}): ReactNode {
  const { t } = useTranslation('photos');
  const count = appraisal.photos.length;
  const minimumCount = getMinimumPhotoCount(template);
  const hasFacade = listCategoryPhotos(appraisal, 'facade').length > 0;
  const isComplete = count >= minimumCount && hasFacade;
  const countText =
    count > minimumCount
      ? t('progress.complete', { count })
      : t('progress.partial', { count, minimumCount });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="cardTitle">{countText}</AppText>
        {!hasFacade && <Badge tone="warning" icon="home" label={t('progress.facadeMissing')} />}
        {isComplete && (
          <Badge tone="success" icon="checkmark-circle" label={t('progress.minimumMet')} />
        )}
      </View>
      <ProgressBar
        progress={count / minimumCount}
        tone={isComplete ? 'success' : undefined}
        accessibilityLabel={countText}
      />
      {appraisal.photos.some((photo) => photo.order > 0) && (
        <AppText variant="meta" color="secondaryText">
          {t('progress.reorderHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
