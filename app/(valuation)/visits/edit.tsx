import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VisitEditor, type VisitEditorParams } from '@/components/schedule/VisitEditor';
import { Screen } from '@/components/ui/Screen';

export default function VisitEditorScreen(): ReactNode {
  const { appraisalId, visitId, date } = useLocalSearchParams<VisitEditorParams>();
  return (
    <Screen>
      <VisitEditor appraisalId={appraisalId} visitId={visitId} date={date} />
    </Screen>
  );
}
