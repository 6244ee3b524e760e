import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useErrorText } from '@/hooks/useErrorText';
import { hasErrorCode } from '@/lib/api/apiError';

export function SignInFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('auth');
  const { describeError } = useErrorText();

  if (hasErrorCode(error, 'rate_limited')) {
    const count = Math.ceil(Number(error.details.retryAfterSeconds) / 60);
    return <Banner tone="warning" icon="time" message={t('rateLimited', { count })} />;
  }
  if (hasErrorCode(error, 'network_error')) {
    return <Banner tone="warning" icon="cloud-offline" message={t('offline')} />;
  }
  return <Banner tone="danger" icon="alert-circle" message={describeError(error)} />;
}
