import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SHADOWS, SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useOpenAppraisal } from '@/hooks/useOpenAppraisal';
import type { PushMessage } from '@/lib/services';

const VISIBLE_DURATION_MS = 7000;

/** Mounted while a user is signed in. Each PushGateway message starts a sync and shows here. */
export function PushBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const { services, syncEngine, deviceId } = useSession();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const openAppraisal = useOpenAppraisal();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    services.pushGateway.register(deviceId).catch((error: unknown) => {
      console.warn(`PushGateway did not register deviceId ${deviceId}`, error);
    });
    return services.pushGateway.onMessage((nextMessage) => {
      setMessage(nextMessage);
      AccessibilityInfo.announceForAccessibility(`${nextMessage.title}. ${nextMessage.body}`);
      void syncEngine.requestSync('ordinary');
    });
  }, [services, syncEngine, deviceId]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;

  function openTarget(appraisalId: string | null): void {
    setMessage(null);
    if (appraisalId) openAppraisal(appraisalId);
    else router.navigate('/notifications');
  }

  return (
    <View style={[styles.banner, { top: insets.top + SPACING.sm }]}>
      <Touchable onPress={() => openTarget(message.appraisalId)} style={styles.content}>
        <IconTile icon="notifications" tone="solid" />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {message.title}
          </AppText>
          <AppText variant="meta" color="secondaryText" numberOfLines={3}>
            {message.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('dismiss')}
        onPress={() => setMessage(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.section,
    backgroundColor: colors.cardBackground,
    boxShadow: SHADOWS.sheet,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
}));
