import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { InboxNotification } from '@/lib/api/notificationSchemas';
import { listNotifications, readInboxState } from '@/lib/notifications/inboxStore';
import {
  fetchOlderNotifications,
  NOTIFICATION_PAGE_SIZE,
} from '@/lib/notifications/syncNotifications';

import { useLocalQuery } from './useLocalQuery';

interface Inbox {
  /** Undefined while SQLite is read; null until the first page has been downloaded. */
  notifications: InboxNotification[] | null | undefined;
  readError: Error | null;
  isLoadingOlder: boolean;
  olderError: Error | null;
  loadOlder: () => void;
}

/** Pages through the stored notifications, and then through the server's. */
export function useInbox(): Inbox {
  const session = useSession();
  const [limit, setLimit] = useState(NOTIFICATION_PAGE_SIZE);
  const { data, error, isPlaceholderData } = useLocalQuery({
    key: ['inbox', limit],
    topics: ['notifications'],
    keepsPreviousData: true,
    read: async (reader) => ({
      state: await readInboxState(reader),
      // One extra row tells whether the phone holds more.
      rows: await listNotifications(reader, limit + 1),
    }),
  });
  const showNextPage = (): void => setLimit(limit + NOTIFICATION_PAGE_SIZE);
  const olderRequest = useMutation({
    mutationFn: () => fetchOlderNotifications(session),
    onSuccess: showNextPage,
  });

  function loadOlder(): void {
    if (!data || isPlaceholderData || olderRequest.isPending) return;
    if (data.rows.length > limit) showNextPage();
    else if (data.state?.nextCursor) olderRequest.mutate();
  }

  return {
    notifications: data && data.state && data.rows.slice(0, limit),
    readError: error,
    isLoadingOlder: olderRequest.isPending,
    olderError: olderRequest.error,
    loadOlder,
  };
}
