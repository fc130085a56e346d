export default [
  {
    name: 'Receipt',
    path: 'receipts/:transactionId',
    access: 'user',
    load: () => import('../../screens/memberships/ReceiptScreen'),
  },
];
