import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/context/ServicesContext';
import type { CaptureProblem } from '@/hooks/useLocationCapture';
import { CAPTURE_TIMEOUT_MS } from '@/lib/location/watchBestReading';

export function CaptureProblemBanner({ problem }: { problem: CaptureProblem }): ReactNode {
  const { t } = useTranslation(['location', 'common']);
  const { linking } = useServices();
  const isPermissionProblem = problem === 'denied' || problem === 'approximate';
  return (
    <Banner
      tone="warning"
      icon="location"
      title={t(`problem.${problem}.title`, { seconds: CAPTURE_TIMEOUT_MS / 1000 })}
      message={t(`problem.${problem}.message`)}
      action={
        isPermissionProblem
          ? { label: t('common:actions.openSettings'), onPress: linking.openSettings }
          : undefined
      }
    />
  );
}
