import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { type Appearance, STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { InboxNotification } from '@/lib/api/notificationSchemas';

interface NotificationRowProps {
  notification: InboxNotification;
  onOpen: () => void;
  onMarkRead: () => void;
}

const APPEARANCE_BY_SUBJECT = {
  ...STATUS_APPEARANCE,
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  reassigned: { tone: 'neutral', icon: 'swap-horizontal' },
  status_changed: { tone: 'neutral', icon: 'git-commit' },
  visit_reminder: { tone: 'info', icon: 'alarm' },
  conflict: { tone: 'warning', icon: 'git-compare' },
  change_rejected: { tone: 'danger', icon: 'alert-circle' },
} satisfies Record<string, Appearance>;

export function NotificationRow({
  notification,
  onOpen,
  onMarkRead,
}: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const { title, body, read, status, kind } = notification;
  const time = useFormatter().formatTime(notification.createdAt);

  return (
    <View style={[styles.row, !read && styles.unreadRow]}>
      <Touchable
        aria-label={[!read && t('unread'), title, body, time].filter(Boolean).join('. ')}
        onPress={onOpen}
        style={styles.content}
      >
        <IconTile {...APPEARANCE_BY_SUBJECT[status ?? kind]} />
        <View style={styles.text}>
          <AppText variant={read ? 'body' : 'cardTitle'}>{title}</AppText>
          <AppText variant="meta" color={read ? 'secondaryText' : 'primaryText'}>
            {body}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        </View>
      </Touchable>
      {!read && (
        <Touchable aria-label={t('markRead')} onPress={onMarkRead} style={styles.markButton}>
          <View style={styles.ring}>
            <View style={styles.dot} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  unreadRow: {
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
    boxShadow: SHADOWS.card,
  },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  markButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
  },
  ring: {
    padding: 5,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.pill,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
