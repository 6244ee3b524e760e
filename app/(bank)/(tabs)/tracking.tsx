import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppraisalList } from '@/components/list/AppraisalList';

function openAppraisal(appraisalId: string): void {
  router.navigate(`/tracking/${appraisalId}`);
}

export default function TrackingScreen(): ReactNode {
  return <AppraisalList variant="tracking" onOpen={openAppraisal} />;
}
