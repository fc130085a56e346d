import pMap from 'p-map';
import { EMPTY_CUSTOMER_DETAILS } from '../../functions/domain/customers/details.js';
import { deriveAccount } from '../../functions/domain/memberships/deriveAccount.js';
import { createImportedAccount } from '../../functions/domain/memberships/importedAccount.js';
import { getRuleContext } from '../../functions/memberships/commitCustomer.js';
import { EMPTY_ACCOUNT, writeAccountDocuments } from '../../functions/memberships/writeAccount.js';

const CUSTOMERS_PER_BATCH = 150;
const BATCH_CONCURRENCY = 3;

/** Stores one imported customer for each of `terms`, which are `{ startDate, endDate, details? }`. */
export async function storeImportedCustomers(server, { gymId, planId }, terms) {
  const context = server.createContext({ gym: await server.read('gyms', gymId) });
  const ruleContext = getRuleContext(context);
  const plan = await server.read('plans', planId);
  const accounts = terms.map(({ details: overrides, ...term }, index) => {
    const details = { ...EMPTY_CUSTOMER_DETAILS, name: `Customer ${index}`, ...overrides };
    const input = {
      importId: 'import',
      details,
      memberships: [{ ...term, plan, qrToken: `token-${index}` }],
    };
    return deriveAccount(createImportedAccount(input, ruleContext), ruleContext);
  });
  const batches = [];
  for (let index = 0; index < accounts.length; index += CUSTOMERS_PER_BATCH) {
    const batch = server.db.batch();
    for (const account of accounts.slice(index, index + CUSTOMERS_PER_BATCH)) {
      writeAccountDocuments(context, batch, EMPTY_ACCOUNT, account);
    }
    batches.push(batch);
  }
  await pMap(batches, (batch) => batch.commit(), { concurrency: BATCH_CONCURRENCY });
  return accounts;
}
