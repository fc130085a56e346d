export default [
  {
    name: 'Customers',
    path: 'customers',
    access: 'owner',
    load: () => import('../../screens/customers/CustomersScreen'),
  },
  {
    name: 'Customer',
    path: 'customers/:customerId',
    access: 'owner',
    load: () => import('../../screens/customers/CustomerScreen'),
  },
];
