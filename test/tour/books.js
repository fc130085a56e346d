import {
  ACCEPTED_CARD,
  createPaymentFixtures,
  DECLINED_CARD,
  LATE_CARD,
  UNREFUNDABLE_CARD,
} from '../support/createPaymentFixtures.js';
import { chooseImportFile, importCsv, pasteImportCells } from '../support/importHelpers.js';
import { createLongNameOwner } from '../support/tour/ownerFixtures.js';

const MESSY_CELLS = [
  'Name,Phone,Plan,End date,Balance,Tags',
  'Ines Duarte,202 555 0114,Monthly,2027-06-14,25,Mornings',
  'Ines Duarte,202 555 0199,Annual,2027-09-30,,',
  'Tomas Novak,ask at the desk,Gold,,,',
  'Wei Chen,,Annual,2027-02-31,,',
].join('\n');

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function waitForPayments(page) {
  return page.getByText('Succeeded').first().waitFor();
}

async function openReport(page) {
  await waitForPayments(page);
  // Wide screens show the report beside the list and have no such switch.
  const reportSwitch = page.getByRole('radio', { name: 'Report' });
  if (await reportSwitch.isVisible()) await reportSwitch.click();
}

function createDetailStop(state) {
  return {
    name: `detail-${state}`,
    user: 'owner',
    async path({ server, demo }) {
      const [transaction] = await server.list('transactions', { gymId: demo.gymId, state });
      return `/transactions/${transaction.id}`;
    },
  };
}

/** Opens the review of the fixture `fileName`, or of pasted cells without one, and presses a button. */
function createReviewStop(name, buttonName, fileName) {
  return {
    name,
    user: 'owner',
    path: '/import',
    async open(page) {
      await (fileName ? chooseImportFile(page, fileName) : pasteImportCells(page, MESSY_CELLS));
      await pressButton(page, buttonName);
    },
  };
}

async function createOwnerWithImport({ server }) {
  const gym = await server.createGym({ isPublished: false, hasPhoto: false });
  await importCsv(gym, MESSY_CELLS);
  return gym.owner;
}

async function createOwnerWithOnlinePayments({ server }) {
  const { createOnlineGym, buyPlan, startCheckout } = createPaymentFixtures(server);
  const gym = await createOnlineGym();
  for (const card of [ACCEPTED_CARD, LATE_CARD, UNREFUNDABLE_CARD]) {
    const { transactionId } = await buyPlan(gym, { card });
    // The last card's refund is refused on purpose.
    await Promise.allSettled([gym.call('refund', { transactionId, amountMinor: 2000 })]);
  }
  await buyPlan(gym, { card: DECLINED_CARD });
  await startCheckout(gym);
  await gym.call('unpublishGym');
  return gym.owner;
}

function createOnlineStop(name, buttonName) {
  return {
    name,
    user: createOwnerWithOnlinePayments,
    path: '/transactions',
    open: (page) => pressButton(page, buttonName),
  };
}

export default [
  { name: 'transactions', user: 'owner', path: '/transactions', open: waitForPayments },
  createReviewStop('import-review', 'To add', 'workbook.xlsx'),
  { name: 'transactions-empty', user: createOwnerWithImport, path: '/transactions' },
  { name: 'dates', user: 'owner', path: '/transactions', open: (page) => pressButton(page, 'Dates') },
  {
    name: 'report',
    user: 'owner',
    path: '/transactions',
    async open(page) {
      await openReport(page);
      await pressButton(page, 'By month');
    },
  },
  { name: 'detail', user: 'owner', path: '/transactions', open: (page) => pressButton(page, 'Succeeded') },
  {
    name: 'transactions-offline',
    user: 'owner',
    path: '/transactions',
    async open(page) {
      await waitForPayments(page);
      await page.context().setOffline(true);
      await pressButton(page, 'This month');
    },
  },
  createDetailStop('refunded'),
  createOnlineStop('online-payments', 'Today'),
  createOnlineStop('detail-failed', /Failed/),
  createOnlineStop('detail-refund-pending', 'Refund pending'),
  { name: 'export', user: 'owner', path: '/export?filter=expiring' },
  { name: 'import-choose', user: createOwnerWithImport, path: '/import' },
  { name: 'import-paste', user: 'owner', path: '/import', open: (page) => pressButton(page, 'Paste cells') },
  createReviewStop('import-question', /To add|Same name/, 'ambiguous-dates.csv'),
  createReviewStop('import-columns', /^Columns/, 'report-with-title.csv'),
  createReviewStop('import-plans', /^Plans/, 'studio-clients.csv'),
  createReviewStop('import-namesakes', 'Decide on'),
  createReviewStop('import-flagged', 'Flagged'),
  createReviewStop('import-rejected', 'Rejected'),
  { ...createReviewStop('import-confirm', 'Continue', 'workbook.xlsx'), user: createOwnerWithImport },
  {
    name: 'import-done',
    user: createOwnerWithImport,
    path: '/import',
    open: (page) => pressButton(page, 'members.csv'),
  },
  { name: 'long-names', user: createLongNameOwner, path: '/transactions' },
];
