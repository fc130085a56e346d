export default [
  { name: 'Customers', path: 'customers', access: 'owner' },
  { name: 'Customer', path: 'customers/:customerId', access: 'owner' },
];
