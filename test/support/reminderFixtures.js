import { randomUUID } from 'node:crypto';
import { createCustomerDetails } from '../../functions/domain/customers/details.js';
import { createAccount } from '../../functions/domain/memberships/account.js';
import { deriveAccount } from '../../functions/domain/memberships/deriveAccount.js';
import { createImportedAccount } from '../../functions/domain/memberships/importedAccount.js';
import { commitAccount, getRuleContext } from '../../functions/memberships/commitCustomer.js';
import { EMPTY_ACCOUNT, writeAccountDocuments } from '../../functions/memberships/writeAccount.js';

export const DEFAULT_TEMPLATE = 'Hi {name}, your {plan} plan ends on {endDate}.';

const DEFAULT_RULE = {
  trigger: 'before_end',
  offsetDays: 7,
  channel: 'email',
  template: DEFAULT_TEMPLATE,
  enabled: true,
};
const DEFAULT_OUTREACH = { audience: { type: 'active' }, channel: 'email', template: DEFAULT_TEMPLATE };

/** `server.createGym()` with builders for customers, rules and outreaches. */
export async function createReminderGym(server, options) {
  const gym = await server.createGym({ hasPhoto: false, isPublished: false, ...options });
  const gymDocument = await server.read('gyms', gym.gymId);
  const createContext = () => server.createContext({ gym: gymDocument });

  /** By default a customer has consented, and has an email address made from their name. */
  function buildDetails({ name = 'Ana', ...fields }) {
    const email = `${name.toLowerCase().replace(/\W/g, '')}@example.com`;
    const input = { name, email, marketingConsent: true, ...fields };
    return createCustomerDetails(input, { countryCode: 'US', now: server.clock.now() });
  }

  function sellMembership(customerId, fields) {
    return gym.call('sellMembership', {
      customerId,
      planId: gym.planId,
      qrToken: randomUUID(),
      method: 'cash',
      ...fields,
    });
  }

  /** Adds a customer with one membership. `userId` links them to an account. Returns the sale's ids. */
  async function addMember({ startDate, planId = gym.planId, ...fields } = {}) {
    const context = createContext();
    const account = createAccount({ details: buildDetails(fields) }, getRuleContext(context));
    await server.db.runTransaction((transaction) =>
      commitAccount(context, transaction, EMPTY_ACCOUNT, account),
    );
    return sellMembership(account.customer.id, { startDate, planId });
  }

  /** Writes `count` customers in one batch, as an import does. */
  async function importMembers(count, { startDate, endDate }) {
    const context = createContext();
    const ruleContext = getRuleContext(context);
    const plan = await server.read('plans', gym.planId);
    const batch = server.db.batch();
    for (let index = 0; index < count; index += 1) {
      const memberships = [{ plan, startDate, endDate, qrToken: randomUUID() }];
      const row = {
        importId: 'import',
        details: buildDetails({ name: `Member ${index}` }),
        balanceMinor: 0,
        memberships,
      };
      const account = deriveAccount(createImportedAccount(row, ruleContext), ruleContext);
      writeAccountDocuments(context, batch, EMPTY_ACCOUNT, account);
    }
    await batch.commit();
  }

  async function addRule(fields) {
    const { ruleIds } = await gym.call('createReminderRules', {
      planId: gym.planId,
      rules: [{ ...DEFAULT_RULE, ...fields }],
    });
    return ruleIds[0];
  }

  /** Returns the outreach document as it is after the call. */
  async function createOutreach(fields) {
    const { outreachId } = await gym.call('createOutreach', { ...DEFAULT_OUTREACH, ...fields });
    return server.read('outreaches', outreachId);
  }

  /** Returns `{ [customer name]: reason or status }` for the gym's deliveries that match `filter`. */
  async function getOutcomes(filter) {
    const deliveries = await server.list('deliveries', { gymId: gym.gymId, ...filter });
    return Object.fromEntries(
      deliveries.map(({ customerName, status, reason }) => [customerName, reason ?? status]),
    );
  }

  return { ...gym, addMember, addRule, createOutreach, getOutcomes, importMembers, sellMembership };
}
