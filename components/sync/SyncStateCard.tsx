import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useManualSync } from '@/hooks/useManualSync';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useRetryChanges } from '@/hooks/useRetryChanges';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncSummary } from '@/hooks/useSyncSummary';

const QUEUE_STATES = ['pending', 'failed', 'rejected'] as const;

function TransferProgress(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatFileSize, formatNumber } = useFormatter();
  const upload = useSyncState((state) => state.upload);
  const download = useSyncState((state) => state.download);
  const transfer = upload
    ? {
        progress: upload.sentBytes / upload.totalBytes,
        label: t('uploading', {
          sent: formatFileSize(upload.sentBytes),
          total: formatFileSize(upload.totalBytes),
        }),
      }
    : download && {
        progress: download.receivedCount / download.totalCount,
        label: t('downloading', {
          received: formatNumber(download.receivedCount),
          total: formatNumber(download.totalCount),
        }),
      };
  if (!transfer) return null;
  return (
    <>
      <AppText variant="meta" color="secondaryText">
        {transfer.label}
      </AppText>
      <ProgressBar progress={transfer.progress} accessibilityLabel={transfer.label} tone="info" />
    </>
  );
}

export function SyncStateCard({ failedIds }: { failedIds: string[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const { user } = useSession();
  const { formatRelativeDateTime, formatNumber } = useFormatter();
  const { text, ...appearance } = useSyncSummary();
  const { isRefreshing, syncNow } = useManualSync();
  const retryChanges = useRetryChanges();
  const counts = useQueueCounts();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);

  return (
    <Card>
      <View style={styles.row}>
        <IconTile {...appearance} size={48} />
        <View style={styles.text}>
          <AppText variant="cardTitle" aria-live="polite">
            {text}
          </AppText>
          <AppText variant="meta" color="secondaryText">
            {lastSyncedAt
              ? t('lastSync', { date: formatRelativeDateTime(lastSyncedAt) })
              : t('neverSynced')}
          </AppText>
        </View>
      </View>
      {user.role !== 'bank' && (
        <View style={styles.counts}>
          {QUEUE_STATES.map((state) => (
            <View
              key={state}
              accessible
              role="summary"
              aria-label={`${t(`counts.${state}`)}: ${counts[state]}`}
              style={styles.count}
            >
              <AppText
                variant="title"
                tone={state !== 'pending' && counts[state] > 0 ? 'danger' : undefined}
              >
                {formatNumber(counts[state])}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {t(`counts.${state}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <TransferProgress />
      <Button
        label={t('syncNow')}
        icon="sync"
        isLoading={isRefreshing}
        onPress={() => void syncNow()}
      />
      {failedIds.length > 0 && (
        <Button
          label={t('retryAll')}
          icon="refresh"
          variant="outline"
          onPress={() => void retryChanges(failedIds)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  count: {
    flexGrow: 1,
    minWidth: '26%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.insetBackground,
  },
}));
