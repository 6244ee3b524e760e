import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { useReportedAction } from '@/hooks/useReportedAction';
import { discardChanges } from '@/lib/sync/queueActions';
import { listQueueGroups } from '@/lib/sync/queueOverview';

import { QueueGroupCard } from './QueueGroupCard';
import { StorageCard } from './StorageCard';
import { SyncStateCard } from './SyncStateCard';

export function QueueList(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const session = useSession();
  const insets = useSafeAreaInsets();
  const reportAction = useReportedAction();
  const { describeError } = useErrorText();
  const { isRefreshing, syncNow } = useManualSync();
  const [discard, setDiscard] = useState<{ changeIds: string[]; isVisible: boolean }>({
    changeIds: [],
    isVisible: false,
  });
  const groups = useLocalQuery({
    key: ['queueGroups'],
    topics: ['queue', 'summaries'],
    read: listQueueGroups,
  });
  const failedIds = (groups.data ?? [])
    .flatMap((group) => group.items)
    .filter((item) => item.state === 'failed')
    .map((item) => item.change.id);

  function renderEmptyList(): ReactNode {
    if (groups.isError)
      return (
        <ErrorState message={describeError(groups.error)} onRetry={() => void groups.refetch()} />
      );
    if (groups.isPending) {
      return (
        <SkeletonGroup>
          <Skeleton height={120} radius={RADII.section} />
        </SkeletonGroup>
      );
    }
    if (session.user.role === 'bank') return null;
    return (
      <SectionCard layout="rows">
        <ListRow
          icon="checkmark-done"
          tone="success"
          title={t('empty.title')}
          subtitle={t('empty.message')}
        />
      </SectionCard>
    );
  }

  function closeDiscardSheet(): void {
    setDiscard({ ...discard, isVisible: false });
  }

  return (
    <>
      <FlashList
        data={groups.data}
        keyExtractor={(group) => group.appraisalId}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <QueueGroupCard
              group={item}
              onDiscard={(changeIds) => setDiscard({ changeIds, isVisible: true })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.item}>
            <SyncStateCard failedIds={failedIds} />
          </View>
        }
        ListEmptyComponent={<View style={styles.item}>{renderEmptyList()}</View>}
        ListFooterComponent={<StorageCard />}
        refreshing={isRefreshing}
        onRefresh={syncNow}
        contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
      />
      <ConfirmSheet
        isVisible={discard.isVisible}
        title={t('discard.title', { count: discard.changeIds.length })}
        message={t('discard.message')}
        confirmLabel={t('common:actions.discard')}
        isDestructive
        onConfirm={() => {
          closeDiscardSheet();
          void reportAction(discardChanges(session, discard.changeIds));
        }}
        onClose={closeDiscardSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
