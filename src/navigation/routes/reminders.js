export default [
  { name: 'Reminders', path: 'reminders', access: 'owner' },
  { name: 'ReminderHistory', path: 'reminders/history', access: 'owner' },
  { name: 'OutreachEditor', path: 'outreach/new', access: 'owner' },
  { name: 'Outreach', path: 'outreach/:outreachId', access: 'owner' },
  { name: 'GymConsent', path: 'gyms/:gymId/consent', access: 'user' },
];
