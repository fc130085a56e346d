export default [
  {
    name: 'Transactions',
    path: 'transactions',
    access: 'owner',
    load: () => import('../../screens/books/TransactionsScreen'),
  },
  {
    name: 'TransactionDetail',
    path: 'transactions/:transactionId',
    access: 'owner',
    load: () => import('../../screens/books/TransactionDetailScreen'),
  },
  {
    name: 'ImportCustomers',
    path: 'import',
    access: 'owner',
    load: () => import('../../screens/books/ImportCustomersScreen'),
  },
  { name: 'Export', path: 'export', access: 'owner', load: () => import('../../screens/books/ExportScreen') },
];
