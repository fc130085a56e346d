// Gives the owner login's gym a year of customers. Sets `demo.customers[key]` to `{ customerId, membershipId,
// transactionId }` for each key of FEATURED_PROFILES.
import pMap from 'p-map';
import { assignReceiptNumbers } from '../../../functions/domain/memberships/records.js';
import { sortByField } from '../../../functions/domain/memberships/schedule.js';
import { registerTags } from '../../../functions/customers/tagCatalog.js';
import {
  EMPTY_ACCOUNT,
  getReceiptCounterReference,
  writeAccountDocuments,
  writeTotals,
} from '../../../functions/memberships/writeAccount.js';
import { createRandom } from '../customers/createRandom.js';
import { FEATURED_PROFILES } from '../customers/featuredProfiles.js';
import { generateContact, generateProfiles } from '../customers/generateProfiles.js';
import { simulateCustomer } from '../customers/simulateCustomer.js';

const CUSTOMER_COUNT = 200;
const WRITE_CONCURRENCY = 4;

function simulateAccounts({ gym, plans, now }) {
  const featuredProfiles = Object.values(FEATURED_PROFILES);
  const otherProfiles = generateProfiles(CUSTOMER_COUNT - featuredProfiles.length, createRandom('profiles'));
  return [...featuredProfiles, ...otherProfiles].map((profile, index) => {
    const random = createRandom(profile.details.name);
    const details = { ...generateContact(profile.details.name, index, random), ...profile.details };
    return simulateCustomer({ ...profile, details }, { gym, plans, now, random });
  });
}

/** Numbers the receipts of all `accounts` in the order in which they were paid. */
function numberReceipts(accounts) {
  const transactions = sortByField(
    accounts.flatMap((account) => account.transactions),
    'paidAt',
  );
  const events = accounts.flatMap((account) => account.events);
  const { account: numbered, lastNumber } = assignReceiptNumbers({ transactions, events }, 0);
  const numberedAccounts = accounts.map((account) => {
    const isOwn = ({ customerId }) => customerId === account.customer.id;
    return {
      ...account,
      transactions: numbered.transactions.filter(isOwn),
      events: numbered.events.filter(isOwn),
    };
  });
  return { accounts: numberedAccounts, lastNumber };
}

function writeAccount(context, account) {
  const batch = context.db.batch();
  writeAccountDocuments(context, batch, EMPTY_ACCOUNT, account);
  return batch.commit();
}

function writeGymDocuments(context, accounts, lastNumber) {
  const batch = context.db.batch();
  const transactions = accounts.flatMap((account) => account.transactions);
  writeTotals(context, batch, EMPTY_ACCOUNT, {
    transactions,
    visits: accounts.flatMap(({ visits }) => visits),
  });
  registerTags(context, batch, [...new Set(accounts.flatMap(({ customer }) => customer.tags))]);
  batch.set(getReceiptCounterReference(context), { lastNumber });
  return batch.commit();
}

function listIds({ customer, memberships, transactions }) {
  return {
    customerId: customer.id,
    membershipId: memberships.at(-1)?.id,
    transactionId: transactions.at(-1)?.id,
  };
}

export default async function seedCustomers({ server, demo, now }) {
  const gym = await server.read('gyms', demo.gymId);
  const planEntries = await pMap(Object.entries(demo.planIds), async ([key, id]) => [
    key,
    await server.read('plans', id),
  ]);
  const plans = Object.fromEntries(planEntries);
  const { accounts, lastNumber } = numberReceipts(simulateAccounts({ gym, plans, now }));

  const context = server.createContext({ gym });
  await pMap(accounts, (account) => writeAccount(context, account), { concurrency: WRITE_CONCURRENCY });
  await writeGymDocuments(context, accounts, lastNumber);
  demo.customers = Object.fromEntries(
    Object.keys(FEATURED_PROFILES).map((key, index) => [key, listIds(accounts[index])]),
  );
}
