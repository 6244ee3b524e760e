import { useCallback } from 'react';

import { useSession } from '@/context/SessionContext';
import { resetFailedChanges } from '@/lib/sync/queueActions';

import { useReportedAction } from './useReportedAction';

export function useRetryChanges(): (changeIds: string[]) => Promise<void> {
  const session = useSession();
  const reportAction = useReportedAction();
  return useCallback(
    async (changeIds) => {
      await reportAction(resetFailedChanges(session, changeIds));
      await session.syncEngine.requestSync('immediate');
    },
    [session, reportAction],
  );
}
