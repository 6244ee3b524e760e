import { startOfMinute } from 'date-fns/startOfMinute';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { useNow } from '@/hooks/useNow';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { sumCounts } from '@/lib/database/appraisalList';
import { type FieldOverview, readFieldOverview } from '@/lib/home/fieldOverview';

import { AttentionList } from './AttentionList';
import { CountTiles } from './CountTiles';
import { HomeContent } from './HomeContent';
import { NextVisitCard, NoVisitCard } from './NextVisitCard';
import { TodayVisits } from './TodayVisits';

const COUNTED_STATUSES = ['assigned', 'visited', 'returned'] as const;

function isOverviewEmpty({ counts }: FieldOverview): boolean {
  return sumCounts(counts) === 0;
}

export function AppraiserHome(): ReactNode {
  const { t } = useTranslation('home');
  const router = useRouter();
  const { syncNow } = useManualSync();
  const now = startOfMinute(useNow());
  const query = useLocalQuery({
    key: ['fieldOverview', now.getTime()],
    topics: ['summaries', 'visits'],
    keepsPreviousData: true,
    read: (reader) => readFieldOverview(reader, now),
  });

  function renderOverview(overview: FieldOverview): ReactNode {
    if (isOverviewEmpty(overview)) {
      return (
        <EmptyState
          icon="albums"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'refresh', onPress: syncNow }}
        />
      );
    }
    const { counts, nextVisit, todayVisits, attentionItems } = overview;
    const tiles = COUNTED_STATUSES.map((status) => ({
      ...STATUS_APPEARANCE[status],
      label: t(`counts.${status}`),
      count: counts[status] ?? 0,
      onPress: () => router.navigate({ pathname: '/appraisals', params: { status } }),
    }));
    return (
      <>
        {nextVisit ? <NextVisitCard visit={nextVisit} now={now} /> : <NoVisitCard />}
        <CountTiles tiles={tiles} />
        {attentionItems.length > 0 && <AttentionList items={attentionItems} />}
        {todayVisits.length > 0 && <TodayVisits visits={todayVisits} />}
        <SyncRow />
      </>
    );
  }

  return <HomeContent query={query} isEmpty={isOverviewEmpty} renderData={renderOverview} />;
}

function SyncRow(): ReactNode {
  const { t } = useTranslation('home');
  const router = useRouter();
  const { formatRelativeDateTime } = useFormatter();
  const { icon, tone, text } = useSyncSummary();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const subtitle = lastSyncedAt
    ? t('lastSynced', { time: formatRelativeDateTime(lastSyncedAt) })
    : undefined;
  return (
    <SectionCard layout="rows">
      <ListRow
        icon={icon}
        tone={tone}
        title={text}
        subtitle={subtitle}
        onPress={() => router.push('/sync-status')}
      />
    </SectionCard>
  );
}
