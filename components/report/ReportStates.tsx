import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { ViewerMessage } from '@/components/viewer/ViewerMessage';
import { SPACING } from '@/constants/spacing';
import { useErrorText } from '@/hooks/useErrorText';
import { hasErrorCode, isUnreachable } from '@/lib/api/apiError';

/** The shape of the report's cover. */
export function ReportSkeleton(): ReactNode {
  const { t } = useTranslation('report');
  return (
    <ScrollContent>
      <AppText variant="meta" color="secondaryText">
        {t('preparing')}
      </AppText>
      <SkeletonGroup style={{ gap: SPACING.md }}>
        <Skeleton height={72} />
        <Skeleton height={220} />
        <Skeleton height={20} width="60%" />
        <Skeleton height={88} />
      </SkeletonGroup>
    </ScrollContent>
  );
}

export function ReportError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { describeError } = useErrorText();

  function renderMessage(): ReactNode {
    if (hasErrorCode(error, 'not_found')) {
      return (
        <EmptyState
          icon="lock-closed"
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
        />
      );
    }
    if (!isUnreachable(error))
      return <ErrorState message={describeError(error)} onRetry={onRetry} />;
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }

  return <ViewerMessage>{renderMessage()}</ViewerMessage>;
}
