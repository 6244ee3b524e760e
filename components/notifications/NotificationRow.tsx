import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SPACING } from '@/constants/spacing';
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
        <View>
          <IconTile {...APPEARANCE_BY_SUBJECT[status ?? kind]} />
          {!read && <View style={styles.dot} />}
        </View>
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
        <IconButton variant="plain" icon="checkmark" label={t('markRead')} onPress={onMarkRead} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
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
  dot: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.cardBackground,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.danger.color,
  },
}));
