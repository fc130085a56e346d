// The tabs of each role, by route name. Icons are Ionicons names with an "-outline" variant.
export const TAB_ICONS = {
  Discover: 'compass',
  Saved: 'heart',
  Messages: 'chatbubbles',
  Memberships: 'card',
  MyGym: 'storefront',
  Plans: 'pricetags',
  Inbox: 'chatbubbles',
  Customers: 'people',
  Transactions: 'receipt',
  Operations: 'scan',
  Reminders: 'notifications',
  More: 'grid',
  Profile: 'person',
};

export const MEMBER_TABS = ['Discover', 'Saved', 'Messages', 'Memberships', 'Profile'];
export const OWNER_PHONE_TABS = ['MyGym', 'Operations', 'Customers', 'Inbox', 'More'];
export const OWNER_MORE_TABS = ['Plans', 'Transactions', 'Reminders', 'Profile'];
export const OWNER_RAIL_TABS = [
  'MyGym',
  'Plans',
  'Inbox',
  'Customers',
  'Transactions',
  'Operations',
  'Reminders',
  'Profile',
];

export const HOME_TABS = { member: 'Discover', owner: 'MyGym' };

export function isTab(routeName) {
  return routeName in TAB_ICONS;
}

/** Returns the role that `tabName` belongs to, or null for Profile, which both roles share. */
export function getTabRole(tabName) {
  if (tabName === 'Profile') return null;
  return MEMBER_TABS.includes(tabName) ? 'member' : 'owner';
}
