// Every screen, as { name, path, access: 'guest' | 'user' | 'owner' }.
// A guest's entry screens have a `component`. The others are listed in src/deferredComponents.js.
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import GymDetailScreen from '../screens/discover/GymDetailScreen';

export const ROUTES = [
  { name: 'Welcome', path: 'welcome', access: 'guest' },
  { name: 'Profile', path: 'profile', access: 'guest' },
  { name: 'More', path: 'more', access: 'user' },
  { name: 'Credits', path: 'credits', access: 'guest' },
  { name: 'DeleteAccount', path: 'delete-account', access: 'user', readsOwnerGym: true },
  { name: 'TransferGym', path: 'transfers', access: 'owner' },
  { name: 'AcceptTransfer', path: 'transfers/:code', access: 'user' },

  { name: 'Transactions', path: 'transactions', access: 'owner' },
  { name: 'TransactionDetail', path: 'transactions/:transactionId', access: 'owner' },
  { name: 'ImportCustomers', path: 'import', access: 'owner' },
  { name: 'Export', path: 'export', access: 'owner' },

  { name: 'Customers', path: 'customers', access: 'owner' },
  { name: 'Customer', path: 'customers/:customerId', access: 'owner' },

  { name: 'Operations', path: 'operations', access: 'owner' },
  { name: 'Scanner', path: 'scan', access: 'owner' },
  { name: 'Memberships', path: 'memberships', access: 'user' },
  { name: 'Pass', path: 'pass/:membershipId', access: 'user' },
  { name: 'Claim', path: 'claim/:code?', access: 'user' },

  { name: 'Discover', path: 'discover', access: 'guest', component: DiscoverScreen },
  { name: 'GymDetail', path: 'gyms/:gymId', access: 'guest', component: GymDetailScreen },
  { name: 'SaveGym', path: 'gyms/:gymId/save', access: 'user' },
  { name: 'Saved', path: 'saved', access: 'user' },
  { name: 'Compare', path: 'compare/:gymIds', access: 'guest' },

  { name: 'MyGym', path: 'my-gym', access: 'user' },
  { name: 'CreateGym', path: 'my-gym/create', access: 'user' },
  { name: 'EditListing', path: 'my-gym/edit/:section', access: 'owner' },
  { name: 'GymPhotos', path: 'my-gym/photos', access: 'owner' },
  { name: 'GymCurrency', path: 'my-gym/currency', access: 'owner' },
  { name: 'GymPreview', path: 'my-gym/preview', access: 'owner' },
  { name: 'Plans', path: 'plans', access: 'owner' },

  { name: 'Receipt', path: 'receipts/:transactionId', access: 'user' },

  { name: 'Messages', path: 'messages', access: 'user' },
  { name: 'Inbox', path: 'inbox', access: 'owner' },
  { name: 'Thread', path: 'threads/:gymId/:memberId?', access: 'user', readsOwnerGym: true },
  { name: 'ReportListing', path: 'gyms/:gymId/report', access: 'user' },
  { name: 'NotificationSettings', path: 'notifications', access: 'user' },

  { name: 'Checkout', path: 'checkout/:gymId/:planId', access: 'user' },
  { name: 'Payouts', path: 'payouts', access: 'owner' },

  { name: 'Reminders', path: 'reminders', access: 'owner' },
  { name: 'ReminderHistory', path: 'reminders/history', access: 'owner' },
  { name: 'OutreachEditor', path: 'outreach/new', access: 'owner' },
  { name: 'Outreach', path: 'outreach/:outreachId', access: 'owner' },
  { name: 'GymConsent', path: 'gyms/:gymId/consent', access: 'user' },
];
