import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAuth } from '@/context/SessionContext';
import { useManualSync } from '@/hooks/useManualSync';
import { useQueueCounts } from '@/hooks/useQueueCounts';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSyncState } from '@/hooks/useSyncState';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { signOut } = useAuth();
  const reportAction = useReportedAction();
  const { isRefreshing, syncNow } = useManualSync();
  const isOnline = useSyncState((state) => state.isOnline);
  const { pending, failed } = useQueueCounts();
  const unsentCount = pending + failed;

  function confirmSignOut(): void {
    onClose();
    void reportAction(signOut());
  }

  return (
    <Sheet isVisible={isVisible} title={t('signOut.title')} onClose={onClose}>
      {unsentCount > 0 ? (
        <Banner
          tone="warning"
          icon="warning"
          title={t('signOut.unsentTitle', { count: unsentCount })}
          message={t('signOut.unsentMessage')}
        />
      ) : (
        <AppText color="secondaryText">{t('signOut.message')}</AppText>
      )}
      {!isOnline && <AppText color="secondaryText">{t('signOut.offline')}</AppText>}
      {pending > 0 && (
        <Button
          label={t('signOut.syncFirst')}
          icon="sync"
          isLoading={isRefreshing}
          onPress={() => void syncNow()}
        />
      )}
      <Button
        label={t(unsentCount > 0 ? 'signOut.confirmAnyway' : 'signOut.confirm')}
        variant="danger"
        icon="log-out"
        onPress={confirmSignOut}
      />
      <Button label={t('common:actions.cancel')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
