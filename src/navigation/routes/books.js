export default [
  { name: 'Transactions', path: 'transactions', access: 'owner' },
  { name: 'TransactionDetail', path: 'transactions/:transactionId', access: 'owner' },
  { name: 'ImportCustomers', path: 'import', access: 'owner' },
  { name: 'Export', path: 'export', access: 'owner' },
];
