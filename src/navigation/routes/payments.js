export default [
  {
    name: 'Checkout',
    path: 'checkout/:gymId/:planId',
    access: 'user',
    load: () => import('../../screens/payments/CheckoutScreen'),
  },
  {
    name: 'Payouts',
    path: 'payouts',
    access: 'owner',
    load: () => import('../../screens/payments/PayoutsScreen'),
  },
];
