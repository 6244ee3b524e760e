import { useTranslation } from 'react-i18next';

import type { Appearance } from '@/constants/statusAppearance';

import { useErrorText } from './useErrorText';
import { useQueueCounts } from './useQueueCounts';
import { useSyncState } from './useSyncState';

interface SyncSummary extends Appearance {
  text: string;
}

/** The one fact about sync that matters most to the user right now. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('navigation');
  const { describeErrorCode } = useErrorText();
  const isOnline = useSyncState((state) => state.isOnline);
  const isSyncing = useSyncState((state) => state.isSyncing);
  const errorCode = useSyncState((state) => state.errorCode);
  const { pending, failed, rejected } = useQueueCounts();
  const refusedCount = failed + rejected;

  if (!isOnline) {
    const unsentCount = pending + failed;
    const detail = unsentCount > 0 ? ` · ${t('sync.pending', { count: unsentCount })}` : '';
    return { tone: 'warning', icon: 'cloud-offline-outline', text: t('sync.offline') + detail };
  }
  if (refusedCount > 0) {
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      text: t('sync.failed', { count: refusedCount }),
    };
  }
  if (isSyncing) return { tone: 'info', icon: 'sync-outline', text: t('sync.syncing') };
  if (pending > 0) {
    return {
      tone: 'warning',
      icon: 'cloud-upload-outline',
      text: t('sync.pending', { count: pending }),
    };
  }
  if (errorCode !== null)
    return { tone: 'warning', icon: 'cloud-outline', text: describeErrorCode(errorCode) };
  return { tone: 'success', icon: 'cloud-done-outline', text: t('sync.synced') };
}
