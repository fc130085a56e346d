import { LOGINS } from '../../dev/seed/logins.js';
import { createServerClient } from '../../dev/stack/createServerClient.js';
import { createStackServices } from '../../dev/stack/createStackServices.js';
import { loadRules } from '../../dev/stack/emulatorApi.js';
import { runPackageScript } from '../../dev/stack/processes.js';
import { getCurrentStack, PROJECT_ID } from '../../dev/stack/stackConfig.js';
import { recordIndexUsage } from './indexUsage.js';
import { loadDemoData } from './loadDemoData.js';

/** Returns a value from the demo data for every required parameter of the app's routes. */
async function readRouteParams(server, demo) {
  const [outreach] = await server.list('outreaches', { gymId: demo.gymId });
  return {
    ...demo.customers.member,
    gymId: demo.gymId,
    gymIds: Object.values(demo.gyms)
      .slice(0, 2)
      .map(({ gymId }) => gymId)
      .join(','),
    planId: demo.planIds.dayPass,
    outreachId: outreach?.id,
    code: 'unknown-code',
    section: 'hours',
  };
}

/** Runs Jest on the current stack, loaded with the demo data. Resolves to its exit code. */
export async function runScreenTests(jestArguments) {
  const stack = getCurrentStack();
  const server = createServerClient(createStackServices(stack));
  await loadRules(PROJECT_ID);
  const demo = await loadDemoData(server);
  const fixture = {
    projectId: PROJECT_ID,
    host: stack.publicHost,
    ports: stack.ports,
    clockOffsetMs: server.clock.getOffset(),
    logins: LOGINS,
    routeParams: await readRouteParams(server, demo),
  };
  const env = { GYMNOOK_SCREEN_FIXTURE: JSON.stringify(fixture) };
  const exitCode = await runPackageScript('jest/bin/jest', jestArguments, { env });
  await recordIndexUsage(PROJECT_ID);
  return exitCode;
}
