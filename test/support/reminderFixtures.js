import { randomUUID } from 'node:crypto';
import { createCustomerDetails } from '../../functions/domain/customers/details.js';
import { createAccount } from '../../functions/domain/memberships/account.js';
import { commitAccount, getRuleContext } from '../../functions/memberships/commitCustomer.js';
import { EMPTY_ACCOUNT } from '../../functions/memberships/writeAccount.js';
import { storeImportedCustomers } from './storeImportedCustomers.js';

export const DEFAULT_TEMPLATE = 'Hi {name}, your {plan} plan ends on {endDate}.';

export const DEFAULT_RULE = {
  trigger: 'before_end',
  offsetDays: 7,
  channel: 'email',
  template: DEFAULT_TEMPLATE,
  enabled: true,
};
export const DEFAULT_OUTREACH = {
  audience: { type: 'active' },
  channel: 'email',
  template: DEFAULT_TEMPLATE,
};

/** `server.createGym()` with builders for customers, rules and outreaches. */
export async function createReminderGym(server, options) {
  const gym = await server.createGym({ hasPhoto: false, isPublished: false, ...options });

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
    const context = server.createContext({ gym: await server.read('gyms', gym.gymId) });
    const account = createAccount({ details: buildDetails(fields) }, getRuleContext(context));
    await server.db.runTransaction((transaction) =>
      commitAccount(context, transaction, EMPTY_ACCOUNT, account),
    );
    return sellMembership(account.customer.id, { startDate, planId });
  }

  function importMembers(count, term) {
    const terms = Array.from({ length: count }, (_value, index) => ({
      ...term,
      details: buildDetails({ name: `Member ${index}` }),
    }));
    return storeImportedCustomers(server, gym, terms);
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
