export default [
  {
    name: 'Reminders',
    path: 'reminders',
    access: 'owner',
    load: () => import('../../screens/reminders/RemindersScreen'),
  },
  {
    name: 'ReminderHistory',
    path: 'reminders/history',
    access: 'owner',
    load: () => import('../../screens/reminders/ReminderHistoryScreen'),
  },
  {
    name: 'OutreachEditor',
    path: 'outreach/new',
    access: 'owner',
    load: () => import('../../screens/reminders/OutreachEditorScreen'),
  },
  {
    name: 'Outreach',
    path: 'outreach/:outreachId',
    access: 'owner',
    load: () => import('../../screens/reminders/OutreachScreen'),
  },
  {
    name: 'GymConsent',
    path: 'gyms/:gymId/consent',
    access: 'user',
    load: () => import('../../screens/reminders/GymConsentScreen'),
  },
];
