import { startDevServer } from '../../../dev/server/startDevServer.js';
import { loadRules, requestJson } from '../../../dev/stack/emulatorApi.js';
import { WEB_BUILD_DIRECTORY } from '../../../dev/stack/expo.js';
import { getCurrentStack, PROJECT_ID } from '../../../dev/stack/stackConfig.js';
import { createFixtures } from '../createFixtures.js';
import { recordIndexUsage } from '../indexUsage.js';

/** Serves the exported web app on the current stack. Returns a server client with the test fixtures. */
export async function startAppServer() {
  const stack = getCurrentStack();
  const server = await startDevServer(stack, { webDirectory: WEB_BUILD_DIRECTORY });
  await loadRules(PROJECT_ID);
  // The first call loads the server code, which would otherwise count against one assertion's timeout.
  await requestJson('functions', 'POST', `/${PROJECT_ID}/us-central1/getCapabilities`, { data: {} });
  return {
    ...server,
    ...createFixtures(server),
    url: stack.apiUrl,
    close: () => Promise.all([server.close(), recordIndexUsage(PROJECT_ID)]),
  };
}
