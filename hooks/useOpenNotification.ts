import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import type { InboxNotification } from '@/lib/api/notificationSchemas';
import { readSummary } from '@/lib/database/appraisals';
import { markNotificationRead } from '@/lib/notifications/readMarks';

import { useOpenAppraisal } from './useOpenAppraisal';
import { useReportedAction } from './useReportedAction';

/** Marks a notification as read and opens its target, or says that the target is gone. */
export function useOpenNotification(): (notification: InboxNotification) => void {
  const { t } = useTranslation('notifications');
  const session = useSession();
  const router = useRouter();
  const showToast = useShowToast();
  const reportAction = useReportedAction();
  const openAppraisal = useOpenAppraisal();

  async function openTarget({ kind, status, appraisalId }: InboxNotification): Promise<void> {
    if (kind === 'change_rejected') return router.push('/sync-status');
    // For any other missing appraisal the detail screen asks the server, and explains its answer.
    const isRemoval = status === 'cancelled' || status === 'reassigned';
    if (isRemoval && !(await readSummary(session.database, appraisalId))) {
      return showToast({ kind: 'info', message: t('unavailable') });
    }
    openAppraisal(appraisalId, kind === 'conflict' ? 'history' : undefined);
  }

  return (notification) => {
    if (!notification.read) void reportAction(markNotificationRead(session, notification.id));
    void reportAction(openTarget(notification));
  };
}
