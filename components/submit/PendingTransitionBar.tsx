import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useSession } from '@/context/SessionContext';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSyncState } from '@/hooks/useSyncState';
import type { QueuedTransition } from '@/lib/database/appraisals';
import { withdrawTransition } from '@/lib/sync/queueActions';

/** A submit, approval or return that the server has not answered yet. */
export function PendingTransitionBar({ transition }: { transition: QueuedTransition }): ReactNode {
  const { t } = useTranslation('submit');
  const session = useSession();
  const reportAction = useReportedAction();
  const isOnline = useSyncState((state) => state.isOnline);
  const { change, wasSent } = transition;
  return (
    <BottomBar>
      <IconTile {...SYNC_APPEARANCE.pending} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {t(`pending.${change.payload.action}`)}
        </AppText>
        <AppText variant="meta" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t(isOnline ? 'pending.online' : 'pending.offline')}
        </AppText>
      </View>
      {!wasSent && (
        <Button
          label={t('pending.withdraw')}
          variant="outline"
          isCompact
          onPress={() => void reportAction(withdrawTransition(session, change.id))}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
