import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncSummary } from '@/hooks/useSyncSummary';

/** Renders nothing while online. */
export function OfflineBanner(): ReactNode {
  const isOnline = useSyncState((state) => state.isOnline);
  const { text } = useSyncSummary();
  return isOnline ? null : (
    <Banner isFullWidth tone="warning" icon="cloud-offline" message={text} />
  );
}
