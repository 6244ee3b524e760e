import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { recoverInterruptedCapture } from '@/lib/documents/scanCapture';

import { useReportedAction } from './useReportedAction';

/** After Android has killed the app behind the camera, stores the page and offers to continue. */
export function useInterruptedScan(): void {
  const { t } = useTranslation('documents');
  const router = useRouter();
  const session = useSession();
  const services = useServices();
  const showToast = useShowToast();
  const reportAction = useReportedAction();

  async function offerToContinue(): Promise<void> {
    const appraisalId = await recoverInterruptedCapture({ ...session, services });
    if (appraisalId === null) return;
    const onPress = (): void =>
      router.push({ pathname: '/documents/scan', params: { appraisalId } });
    showToast({
      kind: 'info',
      message: t('scan.draftTitle'),
      action: { label: t('scan.resume'), onPress },
    });
  }

  const recoverScan = useEffectEvent(() => void reportAction(offerToContinue()));
  useEffect(() => recoverScan(), []);
}
