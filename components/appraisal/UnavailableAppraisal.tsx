import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';
import { useErrorText } from '@/hooks/useErrorText';
import type { StoredAppraisal } from '@/hooks/useStoredAppraisal';
import { isUnreachable } from '@/lib/api/apiError';

type UnavailableState = Exclude<StoredAppraisal<unknown>, { status: 'ready' }>;

function DetailSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.row}>
        <Skeleton width={56} height={56} />
        <View style={styles.lines}>
          <Skeleton width="80%" height={18} />
          <Skeleton width="50%" height={14} />
        </View>
      </View>
      <Skeleton height={6} />
      <Skeleton height={36} />
      <Skeleton height={180} radius={RADII.section} />
      <Skeleton height={180} radius={RADII.section} />
    </SkeletonGroup>
  );
}

/** The whole screen for an appraisal that is loading, gone, or not on this phone. */
export function UnavailableAppraisal({ state }: { state: UnavailableState }): ReactNode {
  const { t } = useTranslation('appraisal');
  const { describeError } = useErrorText();
  const router = useRouter();
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        {state.status === 'loading' && <DetailSkeleton />}
        {state.status === 'not_found' && (
          <EmptyState
            icon="file-tray"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
          />
        )}
        {state.status === 'error' && (
          <ErrorState
            title={isUnreachable(state.error) ? t('notOnPhone') : undefined}
            message={describeError(state.error)}
            onRetry={state.retry}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
