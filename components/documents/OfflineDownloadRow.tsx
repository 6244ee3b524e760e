import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { useErrorText } from '@/hooks/useErrorText';
import { useOfflineDownload } from '@/hooks/useOfflineDownload';
import type { FullAppraisal } from '@domain/appraisal';

export function OfflineDownloadRow({ appraisal }: { appraisal: FullAppraisal }): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { describeError } = useErrorText();
  const { status, fileCount, doneCount, error, startDownload } = useOfflineDownload(appraisal);

  if (status === 'checking' || fileCount === 0) return null;
  if (status === 'available')
    return <Banner tone="success" icon="phone-portrait" message={t('offline.available')} />;
  if (status === 'downloading') {
    const label = t('offline.downloading', {
      doneCount: Math.min(Math.floor(doneCount) + 1, fileCount),
      fileCount,
    });
    return (
      <View style={styles.progress}>
        <AppText variant="metaStrong">{label}</AppText>
        <ProgressBar progress={doneCount / fileCount} tone="info" accessibilityLabel={label} />
      </View>
    );
  }
  if (error) {
    const action = { label: t('common:actions.retry'), onPress: startDownload };
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t('offline.failed')}
        message={describeError(error)}
        action={action}
      />
    );
  }
  return (
    <Button
      label={t('offline.download')}
      icon="cloud-download"
      variant="outline"
      onPress={startDownload}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.sm },
});
