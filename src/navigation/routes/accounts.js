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
];
