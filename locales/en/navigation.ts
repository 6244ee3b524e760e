import type es from '../es/navigation';

export default {
  tabs: {
    home: 'Home',
    appraisals: 'Appraisals',
    schedule: 'Schedule',
    tracking: 'Tracking',
  },
  menu: {
    open: 'Open menu',
    title: 'Menu',
    syncStatus: 'Sync status',
    profile: 'Profile',
    changePassword: 'Change password',
    privacy: 'Privacy',
    signOut: 'Sign out',
  },
  notifications: 'Notifications',
  unreadNotifications_one: 'Notifications, {{count}} unread',
  unreadNotifications_other: 'Notifications, {{count}} unread',
  sync: {
    offline: 'Working offline',
    syncing: 'Syncing',
    synced: 'Everything is synced',
    pending_one: '{{count}} change to send',
    pending_other: '{{count}} changes to send',
    failed_one: '{{count}} change wasn’t sent',
    failed_other: '{{count}} changes weren’t sent',
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link is incomplete or no longer valid.',
    action: 'Go to Home',
  },
} satisfies typeof es;
