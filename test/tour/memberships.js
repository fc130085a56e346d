import { createLongNameOwner } from '../support/tour/ownerFixtures.js';

async function pressButtons(page, buttonNames) {
  for (const name of buttonNames) await page.getByRole('button', { name, exact: true }).click();
}

function createStop(name, path, buttonNames) {
  return { name, user: 'owner', path, open: (page) => pressButtons(page, buttonNames) };
}

function createRecordStop(name, customerKey, ...buttonNames) {
  return createStop(name, ({ demo }) => `/customers/${demo.customers[customerKey].customerId}`, buttonNames);
}

function getPaymentPath(prefix, customerKey) {
  return ({ demo }) => `/${prefix}/${demo.customers[customerKey].transactionId}`;
}

const MORE = /^More actions for/;

export default [
  createRecordStop('sale', 'noPlan', 'Sell a plan'),
  { name: 'receipt-member', user: 'member', path: getPaymentPath('receipts', 'member') },
  { name: 'receipt-refunded', user: 'owner', path: getPaymentPath('receipts', 'refunded') },
  { name: 'receipt-missing', user: 'member', path: '/receipts/missing' },
  createStop('sale-new-customer', '/customers', ['Add a customer']),
  createRecordStop('sale-discount', 'expiring', 'Renew', /^Starts/, 'Add a discount'),
  createRecordStop('cards-renewed', 'renewed'),
  createRecordStop('cards-pack', 'pack'),
  createRecordStop('cards-cancelling', 'cancelling'),
  createRecordStop('past', 'expiring', 'Past memberships'),
  createRecordStop('menu', 'owing', MORE),
  createRecordStop('freeze', 'expiring', 'Freeze'),
  createRecordStop('resume', 'frozen', 'Resume'),
  createRecordStop('gift', 'expiring', MORE, 'Gift days'),
  createRecordStop('change-plan', 'expiring', MORE, 'Change plan'),
  createRecordStop('correct-dates', 'expiring', MORE, 'Correct dates'),
  createRecordStop('cancel', 'owing', MORE, 'Cancel membership'),
  createRecordStop('reinstate', 'cancelling', MORE, 'Undo cancellation'),
  createRecordStop('payments', 'owing', MORE, 'Payments and refunds'),
  createRecordStop('take-payment', 'owing', 'Take payment'),
  createRecordStop('write-off', 'owing', 'Write off'),
  createStop('refund', getPaymentPath('transactions', 'owing'), ['Refund']),
  {
    name: 'refund-offline',
    user: 'owner',
    path: getPaymentPath('transactions', 'owing'),
    async open(page) {
      await pressButtons(page, ['Refund']);
      await page.context().setOffline(true);
    },
  },
  createStop('void', getPaymentPath('transactions', 'owing'), ['Void']),
  createStop('closure', '/customers', ['Customer tools', 'Extend everyone after a closure']),
  { ...createStop('long-names', '/operations', [/^Renew /]), user: createLongNameOwner },
];
