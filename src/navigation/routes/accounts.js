export default [
  { name: 'Welcome', path: 'welcome', access: 'guest' },
  { name: 'Profile', path: 'profile', access: 'guest' },
  { name: 'More', path: 'more', access: 'user' },
  { name: 'Credits', path: 'credits', access: 'guest' },
  { name: 'DeleteAccount', path: 'delete-account', access: 'user', readsOwnerGym: true },
  { name: 'TransferGym', path: 'transfers', access: 'owner' },
  { name: 'AcceptTransfer', path: 'transfers/:code', access: 'user' },
];
