import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRetryChanges } from '@/hooks/useRetryChanges';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

/** Renders nothing unless a photo's upload has failed. */
export function FailedPhotosBanner({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const retryChanges = useRetryChanges();
  const changeIds = workspace.queuedChanges
    .filter(
      ({ state, change }) =>
        state === 'failed' && change.entity === 'photo' && change.op === 'upsert',
    )
    .map(({ change }) => change.id);
  if (changeIds.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={t('failed', { count: changeIds.length })}
      action={{ label: t('common:actions.retry'), onPress: () => void retryChanges(changeIds) }}
    />
  );
}
