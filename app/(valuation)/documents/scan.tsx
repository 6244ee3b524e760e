import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableAppraisal } from '@/components/appraisal/UnavailableAppraisal';
import { ScanEditor } from '@/components/scan/ScanEditor';
import { useScanDraft } from '@/hooks/useScanDraft';
import { useAppraisalWorkspace } from '@/hooks/useStoredAppraisal';

export default function ScanScreen(): ReactNode {
  const { appraisalId } = useLocalSearchParams<{ appraisalId: string }>();
  const workspace = useAppraisalWorkspace(appraisalId);
  const draft = useScanDraft(appraisalId);
  if (workspace.status !== 'ready') return <UnavailableAppraisal state={workspace} />;
  if (!draft) return <UnavailableAppraisal state={{ status: 'loading' }} />;
  return <ScanEditor workspace={workspace.data} draft={draft} />;
}
