import { useRouter } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignOutSheet } from '@/components/account/SignOutSheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { SectionCard } from '@/components/ui/SectionCard';
import { SHADOWS, SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const MENU_ITEMS = [
  { key: 'syncStatus', icon: 'cloud-done', href: '/sync-status' },
  { key: 'profile', icon: 'person', href: '/profile' },
  { key: 'changePassword', icon: 'key', href: '/change-password' },
  { key: 'privacy', icon: 'shield-checkmark', href: '/privacy' },
] as const;

interface MenuDrawerProps {
  isVisible: boolean;
  onClose: () => void;
}

export function MenuDrawer({ isVisible, onClose }: MenuDrawerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['navigation', 'common']);
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const isSignOutChosen = useRef(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  function chooseSignOut(): void {
    isSignOutChosen.current = true;
    onClose();
  }

  function showSignOutIfChosen(): void {
    setIsSignOutVisible(isSignOutChosen.current);
    isSignOutChosen.current = false;
  }

  return (
    <>
      <Overlay
        isVisible={isVisible}
        title={t('menu.title')}
        onClose={onClose}
        onDismissed={showSignOutIfChosen}
      >
        <View onAccessibilityEscape={onClose} style={styles.panel}>
          <View style={[styles.header, { paddingTop: insets.top + SPACING.xl }]}>
            <Avatar name={user.name} />
            <View style={styles.identity}>
              <AppText variant="cardTitle" numberOfLines={2}>
                {user.name}
              </AppText>
              <AppText variant="meta" color="secondaryText">
                {[t(`common:role.${user.role}`), user.bankName].filter(Boolean).join(' · ')}
              </AppText>
            </View>
          </View>
          <ScrollView
            contentContainerStyle={[styles.menu, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            <SectionCard layout="rows">
              {MENU_ITEMS.map(({ key, icon, href }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`menu.${key}`)}
                  onPress={() => openRoute(href)}
                />
              ))}
            </SectionCard>
            <SectionCard layout="rows">
              <ListRow
                icon="log-out"
                title={t('menu.signOut')}
                isDestructive
                accessory={null}
                onPress={chooseSignOut}
              />
            </SectionCard>
          </ScrollView>
        </View>
      </Overlay>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    width: '82%',
    maxWidth: 320,
    backgroundColor: colors.pageBackground,
    boxShadow: SHADOWS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.surfaceBackground,
  },
  identity: { flex: 1, gap: 2 },
  menu: { gap: SPACING.md, padding: SPACING.md },
}));
