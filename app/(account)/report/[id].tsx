import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableAppraisal } from '@/components/appraisal/UnavailableAppraisal';
import { ReportView } from '@/components/report/ReportView';
import { useStoredAppraisal } from '@/hooks/useStoredAppraisal';
import { readSummary } from '@/lib/database/appraisals';

export default function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useStoredAppraisal('reportSummary', id, (reader) => readSummary(reader, id));
  if (summary.status !== 'ready') return <UnavailableAppraisal state={summary} />;
  return <ReportView summary={summary.data} />;
}
