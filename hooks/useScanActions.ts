import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { saveScan } from '@/lib/documents/saveScan';
import { capturePages, MAX_SCAN_PAGE_COUNT, rotatePage } from '@/lib/documents/scanCapture';
import { updateScanDraft, type ScanDraft, type ScanPage } from '@/lib/documents/scanDraft';

import { useReportedAction } from './useReportedAction';

export interface ScanActions {
  runningAction: 'capture' | 'save' | null;
  isCameraDenied: boolean;
  capture: (source: 'camera' | 'gallery', retakenPage?: ScanPage) => Promise<boolean>;
  rotate: (page: ScanPage) => Promise<boolean>;
  update: (update: (draft: ScanDraft) => Partial<ScanDraft>) => Promise<boolean>;
  save: (baseName: string) => Promise<boolean>;
}

/** Each action resolves to false, after showing the reason, when it failed. */
export function useScanActions(draft: ScanDraft): ScanActions {
  const { t } = useTranslation('documents');
  const context = { ...useSession(), services: useServices() };
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const [runningAction, setRunningAction] = useState<ScanActions['runningAction']>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { appraisalId } = draft;

  async function runAction(
    name: 'capture' | 'save',
    action: () => Promise<void>,
  ): Promise<boolean> {
    if (runningAction) return false;
    setRunningAction(name);
    const hasSucceeded = await reportAction(action());
    setRunningAction(null);
    return hasSucceeded;
  }

  return {
    runningAction,
    isCameraDenied,
    capture: (source, retakenPage) =>
      runAction('capture', async () => {
        if (!retakenPage && draft.pages.length >= MAX_SCAN_PAGE_COUNT) {
          return showToast({
            kind: 'error',
            message: t('scan.pageLimit', { maxCount: MAX_SCAN_PAGE_COUNT }),
          });
        }
        if (source === 'camera') setIsCameraDenied(false);
        const request = { appraisalId, source, retakenPageId: retakenPage?.id ?? null };
        const { unreadableCount } = await capturePages(context, request, () =>
          setIsCameraDenied(true),
        );
        if (unreadableCount > 0) showToast({ kind: 'error', message: t('scan.pageFailed') });
      }),
    rotate: (page) => runAction('capture', () => rotatePage(context, appraisalId, page)),
    update: (update) => reportAction(updateScanDraft(context, appraisalId, update)),
    save: (baseName) =>
      runAction('save', async () => {
        const count = await saveScan(context, draft, baseName);
        showToast({
          message: draft.replacedDocumentId ? t('attach.replaced') : t('attach.done', { count }),
        });
      }),
  };
}
