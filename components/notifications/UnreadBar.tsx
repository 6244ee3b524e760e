import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';
import { markAllNotificationsRead } from '@/lib/notifications/readMarks';

/** Renders nothing when every notification is read. */
export function UnreadBar(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const { formatNumber } = useFormatter();
  const session = useSession();
  const reportAction = useReportedAction();
  const count = useUnreadNotificationCount();
  if (count === 0) return null;
  return (
    <View style={styles.bar}>
      <AppText variant="meta" color="secondaryText" aria-live="polite">
        {t('unreadCount', { count, formattedCount: formatNumber(count) })}
      </AppText>
      <Button
        variant="text"
        isCompact
        icon="checkmark-done"
        label={t('markAllRead')}
        onPress={() => void reportAction(markAllNotificationsRead(session))}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surfaceBackground,
  },
  button: { flexShrink: 1 },
}));
