import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { useReportedAction } from '@/hooks/useReportedAction';
import { isReapplicable, reapplyChanges } from '@/lib/sync/queueActions';
import type { QueueGroup } from '@/lib/sync/queueOverview';

import { QueueItem } from './QueueItem';

interface QueueGroupCardProps {
  group: QueueGroup;
  onDiscard: (changeIds: string[]) => void;
}

export function QueueGroupCard({ group, onDiscard }: QueueGroupCardProps): ReactNode {
  const { t } = useTranslation('sync');
  const session = useSession();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const rejectedChanges = group.items
    .filter((item) => item.state === 'rejected')
    .map((item) => item.change);
  const rejectedIds = rejectedChanges.map((change) => change.id);

  async function reapplyEdits(changeIds: string[]): Promise<void> {
    if (await reportAction(reapplyChanges(session, changeIds)))
      showToast({ message: t('reapplied') });
  }

  return (
    <SectionCard
      title={group.context.code}
      icon="home"
      accessory={String(group.items.length)}
      layout="rows"
    >
      <AppText variant="cardTitle" style={styles.address}>
        {group.context.address}
      </AppText>
      {group.items.map((item) => (
        <QueueItem
          key={item.change.id}
          group={group}
          item={item}
          onReapply={() => void reapplyEdits([item.change.id])}
          onDiscard={() => onDiscard([item.change.id])}
        />
      ))}
      {rejectedIds.length > 1 && (
        <View style={styles.actions}>
          {group.acceptsEdits && rejectedChanges.some(isReapplicable) && (
            <Button
              label={t('reapplyAll')}
              isCompact
              onPress={() => void reapplyEdits(rejectedIds)}
            />
          )}
          <Button
            label={t('discardAll')}
            variant="outline"
            isCompact
            onPress={() => onDiscard(rejectedIds)}
          />
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: 14, paddingVertical: 10 },
  actions: { gap: SPACING.sm, padding: 14 },
});
