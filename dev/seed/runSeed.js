import { getLocalDate } from '../../functions/domain/calendar.js';
import { createOutbox, createRecordingEmailSender } from '../server/createOutbox.js';
import { createManualClock } from '../stack/createManualClock.js';
import { createServerClient } from '../stack/createServerClient.js';
import { createStackServices } from '../stack/createStackServices.js';
import { importDefault, listModules } from '../stack/files.js';

const DEMO_TIME_ZONE = 'America/Chicago';

/**
 * Runs dev/seed/steps/*.js in name order, dating the data relative to the instant `now`. A step may move
 * `server.clock` to write history. Returns `demo`, in which steps leave ids for later steps and the tour.
 */
export async function runSeed(stack, now) {
  const clock = createManualClock(now);
  const outbox = createOutbox(clock);
  const ports = { email: createRecordingEmailSender(outbox) };
  const server = createServerClient(createStackServices(stack, { clock, outbox, ports }));
  const demo = {};
  for (const { name, path } of listModules('dev/seed/steps')) {
    const startTime = performance.now();
    const runStep = await importDefault(path);
    clock.set(now);
    await runStep({ server, demo, now, today: getLocalDate(now, DEMO_TIME_ZONE) });
    console.error(`Seeded ${name} in ${Math.round(performance.now() - startTime)} ms`);
  }
  await server.db.terminate();
  return demo;
}
