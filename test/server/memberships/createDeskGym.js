import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../../../functions/domain/calendar.js';
import { assertAccountInvariants, assertTotals } from '../../support/accountInvariants.js';

/** Creates a gym with helpers that sell as its owner and audit what is stored. */
export async function createDeskGym(server, options) {
  const fixture = await server.createGym({ hasPhoto: false, isPublished: false, ...options });
  const { gymId, planId, call } = fixture;
  const gym = await server.read('gyms', gymId);

  function sellPlan(sale = {}) {
    const buyer = sale.customerId ? {} : { customer: { name: 'Amara Okafor' } };
    return call('sellMembership', { planId, method: 'cash', qrToken: randomUUID(), ...buyer, ...sale });
  }

  /** Runs one of the commit functions in its own transaction, without a caller. */
  function runCommit(commit, ...parameters) {
    return server.db.runTransaction((transaction) =>
      commit(server.createContext({ gym }), transaction, ...parameters),
    );
  }

  async function readDocuments(filter) {
    const [memberships, transactions, visits] = await Promise.all(
      ['memberships', 'transactions', 'visits'].map((name) => server.list(name, { gymId, ...filter })),
    );
    return { memberships, transactions, visits };
  }

  async function assertConsistent() {
    const today = getLocalDate(server.clock.now(), gym.timeZone);
    for (const customer of await server.list('customers', { gymId })) {
      assertAccountInvariants({ customer, ...(await readDocuments({ customerId: customer.id })) }, today);
    }
    const totals = await server.list('gymTotals', { gymId });
    assertTotals(Object.fromEntries(totals.map((entry) => [entry.period, entry])), await readDocuments());
  }

  return { ...fixture, sellPlan, runCommit, readDocuments, assertConsistent };
}
