export default [
  { name: 'Messages', path: 'messages', access: 'user' },
  { name: 'Inbox', path: 'inbox', access: 'owner' },
  { name: 'Thread', path: 'threads/:gymId/:memberId?', access: 'user', readsOwnerGym: true },
  { name: 'ReportListing', path: 'gyms/:gymId/report', access: 'user' },
  { name: 'NotificationSettings', path: 'notifications', access: 'user' },
];
