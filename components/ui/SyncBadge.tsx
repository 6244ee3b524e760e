import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';

import { Badge } from './Badge';

interface SyncBadgeProps {
  syncState: keyof typeof SYNC_APPEARANCE;
  /** From 0 to 1; shown while uploading. */
  progress?: number | null;
}

export function SyncBadge({ syncState, progress }: SyncBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const stateLabel = t(`syncState.${syncState}`);
  const label =
    syncState === 'uploading' && typeof progress === 'number'
      ? `${stateLabel} ${formatPercent(progress)}`
      : stateLabel;
  return <Badge {...SYNC_APPEARANCE[syncState]} label={label} />;
}
