import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppraisalRow } from '@/components/home/AppraisalRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { SyncBadge } from '@/components/ui/SyncBadge';
import { useFormatter } from '@/context/LocaleContext';
import type { LocalSummary } from '@/lib/database/appraisals';

export function RecentDecisions({ appraisals }: { appraisals: LocalSummary[] }): ReactNode {
  const { t } = useTranslation('review');
  const { formatRelativeDateTime } = useFormatter();
  return (
    <SectionCard title={t('home.decisions')} icon="checkmark-done" layout="rows">
      {appraisals.map((appraisal) =>
        appraisal.pendingAction ? (
          <AppraisalRow key={appraisal.id} appraisal={appraisal} detail={appraisal.appraiserName}>
            <StatusBadge status={appraisal.pendingAction === 'return' ? 'returned' : 'approved'} />
            <SyncBadge syncState="pending" />
          </AppraisalRow>
        ) : (
          <AppraisalRow
            key={appraisal.id}
            appraisal={appraisal}
            detail={formatRelativeDateTime(appraisal.statusChangedAt)}
          >
            <StatusBadge status={appraisal.status} />
          </AppraisalRow>
        ),
      )}
    </SectionCard>
  );
}
