// `npm run stress [-- --short --seed N]`: concurrent operations with injected faults, then a check of the books.
import { inspect, parseArgs } from 'node:util';
import pMap from 'p-map';
import { acquireStack } from '../../dev/stack/acquireStack.js';
import { addCleanup, exitWithError, runCommand } from '../../dev/stack/processes.js';
import { MINUTE_MS } from '../../functions/domain/calendar.js';
import { startIsolatedServer } from '../support/createTestServer.js';
import { assertGymBooks } from './assertGymBooks.js';
import { createStressGym } from './createStressGym.js';
import { runGymWorkload } from './runGymWorkload.js';

const OPTIONS = { short: { type: 'boolean', default: false }, seed: { type: 'string', default: '1' } };

const LONG_RUN = { gymCount: 10, workerCount: 20, operationCount: 2000, timeoutMs: 20 * MINUTE_MS };
const SHORT_RUN = { gymCount: 6, workerCount: 12, operationCount: 96, timeoutMs: 3 * MINUTE_MS };

// 23:00 on 31 March in Austin, so that even the short run crosses into another day and month.
const START_INSTANT = '2027-04-01T04:00:00Z';

// Each gym gets its own project. The emulator locks a whole collection for a query in a transaction, where
// Firestore locks only the queried range, so in one project the gyms would mostly wait for each other.
async function stressGym(workload) {
  const server = await startIsolatedServer({ now: START_INSTANT });
  addCleanup(server.close);
  const gym = await createStressGym(server);
  await runGymWorkload(server, gym, workload);
  return assertGymBooks(server, gym);
}

runCommand(async () => {
  // A failure is an AggregateError of each gym's AggregateError.
  inspect.defaultOptions.depth = 6;
  const { values: flags } = parseArgs({ options: OPTIONS });
  const { gymCount, workerCount, operationCount, timeoutMs } = flags.short ? SHORT_RUN : LONG_RUN;
  setTimeout(() => exitWithError(new Error(`The stress run exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
  console.log(`${workerCount} workers, ${operationCount} operations, ${gymCount} gyms, seed ${flags.seed}`);
  await acquireStack({ withFunctions: false });

  const eventCounts = {};
  const workload = {
    workerCount: workerCount / gymCount,
    operationCount: operationCount / gymCount,
    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },
  };
  const gymSeeds = Array.from({ length: gymCount }, (_value, index) => `${flags.seed}:${index}`);
  const gymFigures = await pMap(gymSeeds, (seed) => stressGym({ ...workload, seed }), { stopOnError: false });

  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.table(gymFigures);
  console.log('The books balance, and every acknowledged request is stored exactly once.');
});
