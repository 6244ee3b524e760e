import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppraisalList } from '@/components/list/AppraisalList';

function openAppraisal(appraisalId: string): void {
  router.navigate(`/appraisals/${appraisalId}`);
}

export default function AppraisalsScreen(): ReactNode {
  return <AppraisalList variant="valuation" onOpen={openAppraisal} />;
}
