import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function SyncIndicator(): ReactNode {
  const { t } = useTranslation('navigation');
  const router = useRouter();
  const { icon, tone, text } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      tone={tone === 'success' ? undefined : tone}
      label={`${t('menu.syncStatus')}: ${text}`}
      onPress={() => router.push('/sync-status')}
    />
  );
}
