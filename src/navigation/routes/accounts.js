export default [
  {
    name: 'Welcome',
    path: 'welcome',
    access: 'guest',
    load: () => import('../../screens/accounts/WelcomeScreen'),
  },
  {
    name: 'Profile',
    path: 'profile',
    access: 'guest',
    load: () => import('../../screens/accounts/ProfileScreen'),
  },
  { name: 'More', path: 'more', access: 'user', load: () => import('../../screens/accounts/MoreScreen') },
  {
    name: 'Credits',
    path: 'credits',
    access: 'guest',
    load: () => import('../../screens/accounts/CreditsScreen'),
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    access: 'user',
    load: () => import('../../screens/accounts/DeleteAccountScreen'),
  },
  {
    name: 'TransferGym',
    path: 'transfers',
    access: 'owner',
    load: () => import('../../screens/accounts/TransferGymScreen'),
  },
  {
    name: 'AcceptTransfer',
    path: 'transfers/:code',
    access: 'user',
    load: () => import('../../screens/accounts/AcceptTransferScreen'),
  },
];
