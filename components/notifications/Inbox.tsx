import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useInbox } from '@/hooks/useInbox';
import { useManualSync } from '@/hooks/useManualSync';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSyncState } from '@/hooks/useSyncState';
import type { InboxNotification } from '@/lib/api/notificationSchemas';
import { markNotificationRead } from '@/lib/notifications/readMarks';

import { NotificationRow } from './NotificationRow';

const SKELETON_ROW_COUNT = 5;

export function Inbox(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const session = useSession();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { formatRelativeDate } = useFormatter();
  const { describeError, describeErrorCode } = useErrorText();
  const { notifications, readError, isLoadingOlder, olderError, loadOlder } = useInbox();
  const { isRefreshing, syncNow } = useManualSync();
  const syncErrorCode = useSyncState((state) => (state.isSyncing ? null : state.errorCode));
  const openNotification = useOpenNotification();
  const reportAction = useReportedAction();
  const refreshInbox = (): void => void syncNow();

  if (readError) return <ErrorState message={describeError(readError)} onRetry={refreshInbox} />;
  if (notifications === null && syncErrorCode) {
    return <ErrorState message={describeErrorCode(syncErrorCode)} onRetry={refreshInbox} />;
  }
  if (!notifications) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={72} height={16} />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={84} radius={RADII.card} />
        ))}
      </SkeletonGroup>
    );
  }

  function renderRow({ item, index }: { item: InboxNotification; index: number }): ReactElement {
    const newerItem = notifications?.[index - 1];
    return (
      <View>
        {(!newerItem || !isSameDay(newerItem.createdAt, item.createdAt)) && (
          <AppText variant="label" color="secondaryText" role="heading" style={styles.day}>
            {formatRelativeDate(item.createdAt)}
          </AppText>
        )}
        <NotificationRow
          notification={item}
          onOpen={() => openNotification(item)}
          onMarkRead={() => void reportAction(markNotificationRead(session, item.id))}
        />
      </View>
    );
  }

  if (notifications.length === 0) {
    return (
      <EmptyState
        icon="notifications-off"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('refresh'), icon: 'refresh', onPress: refreshInbox }}
      />
    );
  }
  return (
    <FlashList
      testID="inbox"
      data={notifications}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      refreshing={isRefreshing}
      onRefresh={refreshInbox}
      onEndReached={loadOlder}
      // By default a new notification would be inserted above the visible area.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: SPACING.xxl }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
      ListFooterComponent={
        <>
          {isLoadingOlder && (
            <ActivityIndicator color={colors.secondaryText} aria-label={t('common:loading')} />
          )}
          {olderError && (
            <Banner
              tone="warning"
              icon="cloud-offline"
              title={t('olderFailed')}
              message={describeError(olderError)}
              action={{ label: t('common:actions.retry'), onPress: loadOlder }}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
