import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useTheme } from '@/context/ThemeContext';
import { useErrorText } from '@/hooks/useErrorText';
import type { MediaFile } from '@/hooks/useMediaFile';
import { isUnreachable } from '@/lib/api/apiError';
import { getErrorCode } from '@/lib/sync/errorCode';

import { ViewerMessage } from './ViewerMessage';

/** What a viewer shows until its file is on the phone. */
export function MediaFileState({
  file,
}: {
  file: Exclude<MediaFile, { status: 'ready' }>;
}): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const { describeError } = useErrorText();

  if (file.status === 'loading') {
    const progress = file.progress ?? 0;
    return (
      <ViewerMessage>
        <View style={styles.loading}>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <AppText variant="bodyStrong" style={styles.label}>
            {t('viewer.downloading')} {formatPercent(progress)}
          </AppText>
          <ProgressBar progress={progress} accessibilityLabel={t('viewer.downloading')} />
        </View>
      </ViewerMessage>
    );
  }
  const action = { label: t('common:actions.retry'), onPress: file.retry };
  const isStorageFull = getErrorCode(file.error) === 'storage_full';
  return (
    <ViewerMessage>
      {isUnreachable(file.error) ? (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('viewer.offlineTitle')}
          message={t('viewer.offlineMessage')}
          action={action}
        />
      ) : (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('viewer.failedTitle')}
          message={isStorageFull ? t('viewer.storageMessage') : describeError(file.error)}
          action={action}
        />
      )}
    </ViewerMessage>
  );
}

const styles = StyleSheet.create({
  loading: { gap: SPACING.md, paddingHorizontal: 2 * SPACING.xxl },
  label: { textAlign: 'center' },
});
