export default [
  { name: 'Checkout', path: 'checkout/:gymId/:planId', access: 'user' },
  { name: 'Payouts', path: 'payouts', access: 'owner' },
];
