import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SyncBadge } from '@/components/ui/SyncBadge';
import { RADII, SPACING } from '@/constants/spacing';
import { useErrorText } from '@/hooks/useErrorText';
import { useRetryChanges } from '@/hooks/useRetryChanges';
import { useSyncState } from '@/hooks/useSyncState';
import type { QueuedChange } from '@/lib/database/queue';
import { isReapplicable } from '@/lib/sync/queueActions';
import type { QueueGroup } from '@/lib/sync/queueOverview';
import { MAX_ATTEMPT_COUNT } from '@/lib/sync/retryPolicy';

import { useChangeDescription } from './useChangeDescription';

const TILE_SIZE = 44;

interface QueueItemProps {
  group: QueueGroup;
  item: QueuedChange;
  onReapply: () => void;
  onDiscard: () => void;
}

export function QueueItem({ group, item, onReapply, onDiscard }: QueueItemProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { describeErrorCode } = useErrorText();
  const retryChanges = useRetryChanges();
  const { change, state, attempts, lastError } = item;
  const isUploading = useSyncState(({ upload }) => upload?.entityId === change.entityId);
  const { icon, title, lines = [] } = useChangeDescription(group)(change);
  const enteredText = lines.filter(Boolean).join('\n');
  const reason = lastError && describeErrorCode(lastError);
  const isPending = state === 'pending';
  const tile = <IconTile icon={icon} size={TILE_SIZE} />;

  return (
    <View style={styles.item}>
      {change.entity === 'photo' && change.op === 'upsert' ? (
        <MediaImage
          appraisalId={change.appraisalId}
          entityId={change.entityId}
          remoteKey={null}
          style={styles.photo}
          fallback={tile}
        />
      ) : (
        tile
      )}
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        {enteredText !== '' && (
          <AppText
            variant="meta"
            color="secondaryText"
            selectable
            numberOfLines={isPending ? 2 : undefined}
          >
            {enteredText}
          </AppText>
        )}
        {state === 'rejected' ? (
          <Badge tone="danger" icon="close-circle" label={t('rejected')} />
        ) : (
          <SyncBadge syncState={isPending && isUploading ? 'uploading' : state} />
        )}
        {reason && (
          <AppText variant="meta" tone={isPending ? 'warning' : 'danger'}>
            {isPending
              ? t('attempt', { attempts, maxAttempts: MAX_ATTEMPT_COUNT, reason })
              : reason}
          </AppText>
        )}
        {!isPending && (
          <View style={styles.actions}>
            {state === 'failed' && (
              <Button
                label={t('common:actions.retry')}
                variant="tonal"
                isCompact
                onPress={() => void retryChanges([change.id])}
              />
            )}
            {state === 'rejected' && group.acceptsEdits && isReapplicable(change) && (
              <Button label={t('reapply')} variant="tonal" isCompact onPress={onReapply} />
            )}
            <Button
              label={t('common:actions.discard')}
              variant="outline"
              isCompact
              onPress={onDiscard}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.tile },
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
