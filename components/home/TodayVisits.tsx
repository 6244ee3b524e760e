import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { VISIT_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useOpenAppraisal } from '@/hooks/useOpenAppraisal';
import type { ScheduledVisit } from '@domain/schedule';

export function TodayVisits({ visits }: { visits: ScheduledVisit[] }): ReactNode {
  const { t } = useTranslation(['home', 'schedule']);
  const { formatTime } = useFormatter();
  const openAppraisal = useOpenAppraisal();
  return (
    <SectionCard
      title={t('todayVisits')}
      icon="today"
      accessory={String(visits.length)}
      layout="rows"
    >
      {visits.map(({ id, appraisal, startsAt, status }) => (
        <ListRow
          key={id}
          {...VISIT_APPEARANCE[status]}
          title={appraisal.address}
          subtitle={`${formatTime(startsAt)} · ${t(`schedule:status.${status}`)}`}
          onPress={() => openAppraisal(appraisal.id)}
        />
      ))}
    </SectionCard>
  );
}
