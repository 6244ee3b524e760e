import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/LocaleContext';
import { useOpenAppraisal } from '@/hooks/useOpenAppraisal';
import { useVisitContact } from '@/hooks/useVisitContact';
import type { ScheduledVisit } from '@domain/schedule';

import { FeatureCard } from './FeatureCard';

const MAX_COUNTDOWN_MINUTES = 90;

export function NextVisitCard({ visit, now }: { visit: ScheduledVisit; now: Date }): ReactNode {
  const { t } = useTranslation(['home', 'schedule']);
  const { formatTime, formatRelativeDateTime } = useFormatter();
  const openAppraisal = useOpenAppraisal();
  const { callClient } = useVisitContact(visit);
  const { appraisal, startsAt, contactNote } = visit;
  const minutes = differenceInMinutes(startsAt, now);

  function getLabel(): string {
    if (minutes <= 0) return t('nextVisit.inProgress');
    return minutes <= MAX_COUNTDOWN_MINUTES
      ? t('nextVisit.inMinutes', { minutes })
      : t('nextVisit.label');
  }

  return (
    <FeatureCard
      label={getLabel()}
      highlight={isSameDay(startsAt, now) ? formatTime(startsAt) : formatRelativeDateTime(startsAt)}
      appraisal={appraisal}
      details={[
        [appraisal.clientName, appraisal.locality].filter(Boolean).join(' · '),
        contactNote,
      ]}
      action={{
        label: t('nextVisit.open'),
        icon: 'arrow-forward',
        onPress: () => openAppraisal(appraisal.id),
      }}
      secondaryAction={
        callClient ? { label: t('schedule:call'), icon: 'call', onPress: callClient } : undefined
      }
    />
  );
}

export function NoVisitCard(): ReactNode {
  const { t } = useTranslation(['home', 'schedule']);
  const router = useRouter();
  return (
    <SectionCard title={t('nextVisit.label')} icon="calendar">
      <AppText variant="cardTitle">{t('schedule:empty.title')}</AppText>
      <Button
        icon="add"
        label={t('schedule:scheduleVisit')}
        onPress={() => router.push('/visits/edit')}
      />
    </SectionCard>
  );
}
