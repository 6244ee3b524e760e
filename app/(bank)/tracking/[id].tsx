import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { TrackingDetail } from '@/components/tracking/TrackingDetail';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useManualSync } from '@/hooks/useManualSync';
import { useStoredAppraisal } from '@/hooks/useStoredAppraisal';
import { readServerRecord, readSummary } from '@/lib/database/appraisals';

export default function TrackingDetailScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStoredAppraisal('trackingRecord', id, (reader) => readServerRecord(reader, id));
  const { data: summary } = useLocalQuery({
    key: ['summary', id],
    topics: ['summaries'],
    read: (reader) => readSummary(reader, id),
  });
  const code = stored.status === 'ready' ? stored.data.code : summary?.code;
  const { isRefreshing, syncNow } = useManualSync();

  return (
    <Screen>
      <Header title={code ?? t('tabs.tracking')} />
      <OfflineBanner />
      <ScrollContent isRefreshing={isRefreshing} onRefresh={() => void syncNow()}>
        <TrackingDetail stored={stored} summary={summary} />
      </ScrollContent>
    </Screen>
  );
}
