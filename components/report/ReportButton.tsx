import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ReportButton({ appraisalId }: { appraisalId: string }): ReactNode {
  const { t } = useTranslation('report');
  const router = useRouter();
  return (
    <Button
      variant="outline"
      icon="document-text-outline"
      label={t('open')}
      onPress={() => router.push(`/report/${appraisalId}`)}
    />
  );
}
