import { useCallback } from 'react';

import type { Edit } from '@domain/change';

import { useSession } from '@/context/SessionContext';
import { saveEdits } from '@/lib/sync/saveEdits';

import { useReportedAction } from './useReportedAction';

/** The returned function resolves to false, after showing the reason, when nothing was saved. */
export function useSaveEdit(): (appraisalId: string, edit: Edit) => Promise<boolean> {
  const session = useSession();
  const reportAction = useReportedAction();
  return useCallback(
    (appraisalId, edit) => reportAction(saveEdits(session, appraisalId, [edit])),
    [session, reportAction],
  );
}
