// One gym's share of a stress run.
import pMap from 'p-map';
import { createFakeProvider } from '../../dev/payments/createFakeProvider.js';
import { createRandom } from '../../dev/seed/customers/createRandom.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/calendar.js';
import { createRetryingClient } from './createRetryingClient.js';
import { createUnreliableServer } from './createUnreliableServer.js';
import {
  checkIn,
  refundDeskPayment,
  renewMembership,
  sellToNewCustomer,
  sendMessage,
} from './deskOperations.js';
import { buyOnline, deliverLateEvent, refundOnlinePayment } from './onlineOperations.js';

const CLOCK_STEP_MS = 10 * MINUTE_MS;
const OPERATIONS_PER_JOB_RUN = 10;
const JOB_NAMES = ['expireCheckouts', 'reconcileRefunds', 'updateMemberships'];

// Each operation appears once per 5% of the mix.
const OPERATIONS = [
  [sellToNewCustomer, 2],
  [renewMembership, 3],
  [checkIn, 4],
  [refundDeskPayment, 1],
  [buyOnline, 3],
  [deliverLateEvent, 2],
  [refundOnlinePayment, 2],
  [sendMessage, 3],
].flatMap(([operation, weight]) => Array(weight).fill(operation));

/** Without faults, lets the provider deliver its remaining events and the jobs finish what is pending. */
async function settlePendingWork({ server, provider, gym }) {
  server.clock.advance(CLOCK_STEP_MS);
  for (const event of gym.queuedEvents) await provider.deliverEvent(event);
  // An automatic refund is retried daily until the card accepts it.
  for (const { paymentId } of gym.charges) {
    await server.db.collection('fakeProvider').doc(paymentId).update({ refundStatus: 'succeeded' });
  }
  // The first run may only learn that an earlier attempt failed; the second one repeats that attempt.
  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    server.clock.advance(DAY_MS);
    for (const name of JOB_NAMES) await server.runJob(name);
  }
}

export async function runGymWorkload(server, gym, { seed, workerCount, operationCount, countEvent }) {
  const unreliableServer = await createUnreliableServer(server, { random: createRandom(seed), countEvent });
  const provider = createFakeProvider(server);

  // Each operation has its own generator, so its choices do not depend on how the workers interleave.
  function createContext(key) {
    const random = createRandom(`${seed}:${key}`);
    const client = createRetryingClient({ unreliableServer, provider, random, countEvent });
    return { gym, client, server, random };
  }

  async function runOperation(index) {
    const context = createContext(index);
    server.clock.advance(CLOCK_STEP_MS);
    await context.random.selectItem(OPERATIONS)(context);
    if ((index + 1) % OPERATIONS_PER_JOB_RUN > 0) return;
    for (const name of JOB_NAMES) await context.client.runJob(name);
  }

  // The other desk operations need a customer with a payment.
  await sellToNewCustomer(createContext('firstSale'));
  await pMap(Array(operationCount).keys(), runOperation, { concurrency: workerCount, stopOnError: false });
  await settlePendingWork({ server, provider, gym });
}
