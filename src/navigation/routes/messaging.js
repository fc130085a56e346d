export default [
  {
    name: 'Messages',
    path: 'messages',
    access: 'user',
    load: () => import('../../screens/messaging/MessagesScreen'),
  },
  {
    name: 'Inbox',
    path: 'inbox',
    access: 'owner',
    load: () => import('../../screens/messaging/InboxScreen'),
  },
  {
    name: 'Thread',
    path: 'threads/:gymId/:memberId?',
    access: 'user',
    load: () => import('../../screens/messaging/ThreadScreen'),
  },
  {
    name: 'ReportListing',
    path: 'gyms/:gymId/report',
    access: 'user',
    load: () => import('../../screens/messaging/ReportListingScreen'),
  },
  {
    name: 'NotificationSettings',
    path: 'notifications',
    access: 'user',
    load: () => import('../../screens/messaging/NotificationSettingsScreen'),
  },
];
