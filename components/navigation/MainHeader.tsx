import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';

import { MenuDrawer } from './MenuDrawer';
import { OfflineBanner } from './OfflineBanner';
import { SyncIndicator } from './SyncIndicator';

export function MainHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('navigation');
  const router = useRouter();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const unreadCount = useUnreadNotificationCount();
  return (
    <>
      <Header
        title={title}
        leading={
          <IconButton icon="menu" label={t('menu.open')} onPress={() => setIsMenuVisible(true)} />
        }
      >
        <SyncIndicator />
        <IconButton
          icon="notifications-outline"
          label={
            unreadCount > 0 ? t('unreadNotifications', { count: unreadCount }) : t('notifications')
          }
          badgeCount={unreadCount}
          onPress={() => router.push('/notifications')}
        />
      </Header>
      <OfflineBanner />
      <MenuDrawer isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}
