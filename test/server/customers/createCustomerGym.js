import { randomUUID } from 'node:crypto';
import { commitCheckIn } from '../../../functions/memberships/commitVisit.js';
import { createBackend } from '../../../src/services/backend/createBackend.js';

/** Creates a gym with helpers that change customers through endpoints and read them with the app's queries. */
export async function createCustomerGym(server) {
  const gym = await server.createGym({ hasPhoto: false, isPublished: false });
  const backend = createBackend({ db: server.getClientDb(gym.owner.uid) });

  return {
    ...gym,
    backend,
    addCustomer: async (name, details) =>
      (await gym.call('createCustomer', { customer: { name, ...details } })).customerId,
    sellPlan: (customerId, input) =>
      gym.call('sellMembership', {
        customerId,
        planId: gym.planId,
        qrToken: randomUUID(),
        method: 'cash',
        ...input,
      }),
    async checkIn(customerId) {
      const context = server.createContext({ gym: await server.read('gyms', gym.gymId) });
      await server.db.runTransaction((transaction) => commitCheckIn(context, transaction, { customerId }));
    },
    async listNames(descriptor) {
      const customers = await backend.fetchDocuments(descriptor.build(backend.db));
      return customers.map(({ name }) => name);
    },
  };
}
