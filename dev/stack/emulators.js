// Runs the Firebase CLI in the stack's own directory, so several stacks never share a hub, log or setting.
import { mkdirSync, openSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { requestJson } from './emulatorApi.js';
import { resolveFromRoot } from './paths.js';
import { exitWithError, findExecutable, isProcessRunning, runProcess, SetupError } from './processes.js';
import { LOOPBACK_HOST, PROJECT_ID } from './stackConfig.js';

const STARTUP_TIMEOUT_SECONDS = 240;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LENGTH = 2000;
const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions';
const FUNCTIONS_FAILED_MESSAGE = 'Failed to load function definition';

export function getLogPath(stack) {
  return join(stack.directory, 'emulators.log');
}

export function readLog(stack) {
  return readFileSync(getLogPath(stack), 'utf8');
}

async function waitForLogMessage(stack, message, { startIndex = 0, hasExited = () => false }) {
  const deadline = Date.now() + STARTUP_TIMEOUT_SECONDS * 1000;
  for (;;) {
    const log = readLog(stack).slice(startIndex);
    if (log.includes(FUNCTIONS_FAILED_MESSAGE) || hasExited() || Date.now() > deadline) {
      throw new SetupError(`The Firebase emulators failed to start:\n${log}`);
    }
    if (log.includes(message)) return;
    await sleep(POLL_INTERVAL_MS);
  }
}

function writeCliConfig({ directory, ports, listenHost }) {
  const config = {
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: relative(directory, resolveFromRoot('dev/functions')), runtime: 'nodejs22' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: { host: listenHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: listenHost, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config));

  // The CLI downloads a message of the day unless its settings hold a recent one.
  mkdirSync(join(directory, 'configstore'));
  const settings = { motd: { fetched: Date.now() } };
  writeFileSync(join(directory, 'configstore', 'firebase-tools.json'), JSON.stringify(settings));
}

function getCliArguments(stack, withFunctions) {
  const emulatorNames = withFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const cliArguments = ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames];
  // Inspect mode serves every call from one worker instead of one process per concurrent call.
  // Its debugger binds to the emulator's host and accepts arbitrary code, so it is for loopback only.
  const canInspect = withFunctions && stack.listenHost === LOOPBACK_HOST;
  return canInspect ? [...cliArguments, '--inspect-functions', stack.ports.inspector] : cliArguments;
}

/** Starts the Auth and Firestore emulators, and Functions if `withFunctions`. They run until cleanup. */
export async function startEmulators(stack, { withFunctions }) {
  findExecutable(['java'], 'Java was not found on PATH. The Firestore emulator needs Java 17 or newer.');
  const cliPath = findExecutable(
    ['firebase'],
    'The Firebase CLI was not found on PATH. Install it with: npm install --global firebase-tools',
  );
  writeCliConfig(stack);

  const logDescriptor = openSync(getLogPath(stack), 'a');
  let hasExited = false;
  const exitCodePromise = runProcess(cliPath, getCliArguments(stack, withFunctions), {
    cwd: stack.directory,
    stdio: ['ignore', logDescriptor, logDescriptor],
    // In its own process group, Ctrl-C does not stop it before the cleanups have saved its data.
    detached: true,
    env: {
      TMPDIR: stack.directory,
      XDG_CONFIG_HOME: stack.directory,
      JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: String(STARTUP_TIMEOUT_SECONDS),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  }).finally(() => {
    hasExited = true;
  });
  await waitForLogMessage(stack, READY_MESSAGE, { hasExited: () => hasExited });

  const { firestore } = await requestJson('hub', 'GET', '/emulators');
  exitCodePromise.then(() => {
    // The Java process is detached from the CLI and would outlive a crash of it.
    if (isProcessRunning(firestore.pid)) process.kill(firestore.pid);
    exitWithError(
      new SetupError(`The Firebase emulators stopped:\n${readLog(stack).slice(-LOG_TAIL_LENGTH)}`),
    );
  });
}

/** Reloads the server code. The emulator watches only dev/functions, so this touches that entry file. */
export async function reloadFunctions(stack) {
  const startIndex = readLog(stack).length;
  utimesSync(resolveFromRoot('dev/functions/index.js'), new Date(), new Date());
  await waitForLogMessage(stack, FUNCTIONS_LOADED_MESSAGE, { startIndex });
}
