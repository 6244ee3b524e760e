import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useStatusCounts } from '@/hooks/useStatusCounts';
import { useSyncState } from '@/hooks/useSyncState';
import { sumCounts } from '@/lib/database/appraisalList';
import { DEFAULT_FILTERS, buildCriteria } from '@/lib/list/filters';
import { MAX_WORKING_SET_DELIVERED_COUNT } from '@domain/limits';

function Notice({ text, progress }: { text: string; progress?: number }): ReactNode {
  return (
    <View style={styles.notice}>
      <AppText variant="meta" color="secondaryText">
        {text}
      </AppText>
      {progress !== undefined && (
        <ProgressBar progress={progress} tone="info" accessibilityLabel={text} />
      )}
    </View>
  );
}

function MissingRecordsNotice({ today }: { today: string }): ReactNode {
  const { t } = useTranslation('list');
  const { formatNumber } = useFormatter();
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const counts = useStatusCounts(buildCriteria(DEFAULT_FILTERS, today)) ?? {};
  if (!hasSynced && sumCounts(counts) > 0) return <Notice text={t('coverage.incomplete')} />;
  if ((counts.delivered ?? 0) < MAX_WORKING_SET_DELIVERED_COUNT) return null;
  const limit = formatNumber(MAX_WORKING_SET_DELIVERED_COUNT);
  return <Notice text={t('coverage.olderNeedConnection', { limit })} />;
}

/** Says when the phone holds less than the server: during a download, or beyond the working set. */
export function CoverageNotice({
  isLocalOnly,
  today,
}: {
  isLocalOnly: boolean;
  today: string;
}): ReactNode {
  const { t } = useTranslation('list');
  const { formatNumber } = useFormatter();
  const download = useSyncState((state) => state.download);
  if (!download) return isLocalOnly && <MissingRecordsNotice today={today} />;

  const { receivedCount, totalCount } = download;
  const text = t('coverage.downloading', {
    downloaded: formatNumber(receivedCount),
    total: formatNumber(totalCount),
  });
  return <Notice text={text} progress={receivedCount / totalCount} />;
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
