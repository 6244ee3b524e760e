import { useRouter } from 'expo-router';

import { useSession } from '@/context/SessionContext';
import { updateScanDraft } from '@/lib/documents/scanDraft';

import type { AttachTarget } from './useAttachFiles';
import { useReportedAction } from './useReportedAction';

/** Returns a function that opens the scan screen. A draft that has pages keeps its own target. */
export function useOpenScan(appraisalId: string): (target: AttachTarget) => Promise<void> {
  const router = useRouter();
  const session = useSession();
  const reportAction = useReportedAction();
  return async ({ docType = 'other', replacedDocumentId = null }) => {
    const update = updateScanDraft(session, appraisalId, ({ pages }) =>
      pages.length > 0 ? {} : { docType, replacedDocumentId },
    );
    if (await reportAction(update))
      router.navigate({ pathname: '/documents/scan', params: { appraisalId } });
  };
}
