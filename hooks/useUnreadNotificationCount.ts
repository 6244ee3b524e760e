import { countUnreadNotifications } from '@/lib/notifications/inboxStore';

import { useLocalQuery } from './useLocalQuery';

export function useUnreadNotificationCount(): number {
  const { data } = useLocalQuery({
    key: ['unreadNotificationCount'],
    topics: ['notifications'],
    read: countUnreadNotifications,
  });
  return data ?? 0;
}
