import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppraisalDetail } from '@/components/appraisal/AppraisalDetail';
import { APPRAISAL_TABS } from '@/components/appraisal/appraisalTabs';
import { UnavailableAppraisal } from '@/components/appraisal/UnavailableAppraisal';
import { useAppraisalWorkspace } from '@/hooks/useStoredAppraisal';

export default function AppraisalScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const workspace = useAppraisalWorkspace(params.id);
  if (workspace.status !== 'ready') return <UnavailableAppraisal state={workspace} />;
  const tab = APPRAISAL_TABS.find((name) => name === params.tab) ?? 'form';
  return <AppraisalDetail workspace={workspace.data} tab={tab} />;
}
