async function offerTransfer({ server, demo }) {
  const { gymId, ownerId } = demo.gyms['Lakeside Athletic'];
  return `/transfers/${(await server.call('offerGymTransfer', { gymId }, ownerId)).code}`;
}

function createButtonPress(name) {
  return (page) => page.getByRole('button', { name }).click();
}

export default [
  { name: 'welcome', user: null, path: '/welcome' },
  { name: 'profile', user: 'member', path: '/profile' },
  {
    name: 'sign-up',
    user: null,
    path: '/welcome',
    open: (page) => page.getByRole('radio', { name: 'Create account' }).click(),
  },
  { name: 'sign-in-errors', user: null, path: '/welcome', open: createButtonPress('Sign in') },
  { name: 'phone', user: null, path: '/welcome', open: createButtonPress('Use my phone number') },
  { name: 'guest-tab', user: null, path: '/saved' },
  { name: 'guest-profile', user: null, path: '/profile' },
  { name: 'language', user: null, path: '/profile', open: createButtonPress('Language') },
  { name: 'change-password', user: 'member', path: '/profile', open: createButtonPress('Change password') },
  { name: 'credits', user: null, path: '/credits' },
  { name: 'delete-member', user: 'member', path: '/delete-account' },
  { name: 'delete-owner', user: 'owner', path: '/delete-account' },
  { name: 'transfer', user: 'owner', path: '/transfers' },
  { name: 'accept-transfer', user: 'newOwner', path: offerTransfer },
  { name: 'more', user: 'owner', path: '/more' },
  { name: 'without-gym', user: 'newOwner', path: '/customers' },
];
