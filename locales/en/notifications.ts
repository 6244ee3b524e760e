import type es from '../es/notifications';

export default {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_one: '{{formattedCount}} unread',
  unreadCount_other: '{{formattedCount}} unread',
  markRead: 'Mark as read',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications',
  emptyMessage: 'News about your appraisals will appear here.',
  refresh: 'Check for news',
  olderFailed: 'Couldn’t load older ones',
  unavailable: 'This appraisal is no longer available.',
  dismiss: 'Dismiss',
} satisfies typeof es;
