import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { TrackingDetail } from '@/components/tracking/TrackingDetail';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useManualSync } from '@/hooks/useManualSync';
import { useStoredAppraisal } from '@/hooks/useStoredAppraisal';
import { readServerRecord } from '@/lib/database/appraisals';

export default function TrackingDetailScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStoredAppraisal('trackingRecord', id, (reader) => readServerRecord(reader, id));
  const { isRefreshing, syncNow } = useManualSync();

  return (
    <Screen>
      <Header title={stored.status === 'ready' ? stored.data.code : t('tabs.tracking')} />
      <OfflineBanner />
      <ScrollContent isRefreshing={isRefreshing} onRefresh={() => void syncNow()}>
        <TrackingDetail stored={stored} />
      </ScrollContent>
    </Screen>
  );
}
