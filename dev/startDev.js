// `npm run dev`: the emulators, the dev server and Expo on the dev entry. dev/README.md lists the flags.
import { watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { runSeed } from './seed/runSeed.js';
import { startDevServer } from './server/startDevServer.js';
import { startJobTimers } from './server/startJobTimers.js';
import { getLogPath, reloadFunctions, startEmulators } from './stack/emulators.js';
import { runExpo } from './stack/expo.js';
import { resolveFromRoot } from './stack/paths.js';
import { addCleanup, runCommand, SetupError } from './stack/processes.js';
import { hasSnapshot, restoreSnapshot, saveSnapshot } from './stack/snapshots.js';
import { createStackConfig, setCurrentStack } from './stack/stackConfig.js';

const DATA_DIRECTORY = resolveFromRoot('dev/.data/snapshot');
const POLL_INTERVAL_MS = 250;

const OPTIONS = {
  reset: { type: 'boolean', default: false },
  lan: { type: 'boolean', default: false },
  port: { type: 'string', default: '8081' },
};

function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new SetupError('--lan needs a network connection, and none was found.');
  return lanInterface.address;
}

async function assertPortIsFree(port) {
  if ((await getPort({ port }).catch(() => null)) !== port) {
    throw new SetupError(`Port ${port} is not available. Choose another with: npm run dev -- --port NUMBER`);
  }
}

function printMessage({ channel, to, userId, subject, text, payload }) {
  console.log(`Sent ${channel} to ${to ?? userId}: ${subject ?? text ?? payload.title}`);
}

async function waitForExpo(port) {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await sleep(POLL_INTERVAL_MS);
}

function printAddresses(stack) {
  console.log(`
  Gymnook        ${stack.appUrl}
  Test logins    dev/README.md
  Dev console    ${stack.devServerUrl}/dev (sent messages, clock, jobs)
  Server log     ${getLogPath(stack)}

  Ctrl-C saves the data and stops everything.
`);
}

runCommand(async () => {
  const { values: flags } = parseArgs({ options: OPTIONS });
  await assertPortIsFree(Number(flags.port));
  const lanHost = flags.lan ? findLanHost() : undefined;
  const appHost = lanHost ?? 'localhost';
  const stack = await createStackConfig({ lanHost, appUrl: `http://${appHost}:${flags.port}` });
  setCurrentStack(stack);

  console.log('Starting the Firebase emulators');
  await startEmulators(stack, { withFunctions: true });
  const server = await startDevServer(stack, { onMessage: printMessage });

  if (flags.reset || !hasSnapshot(DATA_DIRECTORY)) {
    await runSeed(stack, Date.now());
    await saveSnapshot(DATA_DIRECTORY);
  } else {
    await restoreSnapshot(DATA_DIRECTORY, server.db);
  }
  addCleanup(() => saveSnapshot(DATA_DIRECTORY));
  addCleanup(startJobTimers(server));

  const watcher = watch(resolveFromRoot('functions'), { recursive: true }, () =>
    reloadFunctions(stack).catch((error) => console.error(error.message)),
  );
  addCleanup(() => watcher.close());

  waitForExpo(flags.port).then(() => printAddresses(stack));
  return runExpo(['start', flags.lan ? '--lan' : '--localhost', '--port', flags.port], {
    cwd: resolveFromRoot('dev'),
    env: {
      EXPO_PUBLIC_DEV_SERVER_URL: stack.devServerUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: appHost,
      // Lazy bundling would delay the first visit to every screen by several seconds.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
});
