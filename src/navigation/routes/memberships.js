export default [{ name: 'Receipt', path: 'receipts/:transactionId', access: 'user' }];
