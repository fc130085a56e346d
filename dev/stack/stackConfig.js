// A stack is one set of emulators with its dev server. Its config is plain JSON, so child processes can share it.
import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { addCleanup, SetupError } from './processes.js';

export const PROJECT_ID = 'demo-gymnook';
export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = [
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'inspector',
  'eventarc',
  'tasks',
  'hub',
  'logging',
  'devServer',
  'smtp',
];

async function findFreePorts() {
  // Below the ephemeral range, so an outgoing connection cannot take a port before its server binds it.
  const firstPort = randomInt(10_000, 32_000);
  const ports = {};
  for (const name of PORT_NAMES) {
    ports[name] = await getPort({ host: LOOPBACK_HOST, port: portNumbers(firstPort, firstPort + 500) });
  }
  return ports;
}

/** `lanHost` opens the stack to other devices at that address. `appUrl` defaults to the dev server. */
export async function createStackConfig({ lanHost, appUrl } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'gymnook-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  const ports = await findFreePorts();
  const publicHost = lanHost ?? LOOPBACK_HOST;
  const devServerUrl = `http://${publicHost}:${ports.devServer}`;
  return {
    directory,
    ports,
    publicHost,
    listenHost: lanHost ? '0.0.0.0' : LOOPBACK_HOST,
    devServerUrl,
    appUrl: appUrl ?? devServerUrl,
    apiUrl: `http://${publicHost}:${ports.functions}/${PROJECT_ID}/us-central1`,
  };
}

/** Points this process and its future children at `stack`. */
export function setCurrentStack(stack) {
  Object.assign(process.env, {
    GYMNOOK_STACK: JSON.stringify(stack),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${stack.ports.auth}`,
    // Without these, Google's auth library looks for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${stack.ports.devServer}`,
  });
}

export function getCurrentStack() {
  if (!process.env.GYMNOOK_STACK) {
    throw new SetupError('GYMNOOK_STACK is not set. Use an npm script, such as: npm run test:server -- FILE');
  }
  return JSON.parse(process.env.GYMNOOK_STACK);
}
