// The services that createServer() takes, built on the emulators and the stand-in ports.
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { readSettings } from '../../functions/runtime/readSettings.js';
import { listModules } from './files.js';

const DEV_ENVIRONMENT = {
  HASH_SECRET: 'a-public-secret-for-the-emulators-only',
  APP_SCHEMES: 'gymnook-dev,exp',
  SMS_COUNTRIES: 'US,CA,MX,GB,DE,ES,IN,AE,AU',
};

/** Each dev/ports/<port name>.js default-exports the factory of that port's stand-in. */
function createStandInPorts(dependencies) {
  const require = createRequire(import.meta.url);
  const entries = listModules('dev/ports').map(({ name, path }) => [
    name,
    require(path).default(dependencies),
  ]);
  return Object.fromEntries(entries);
}

/** `environment` holds the variables of functions/.env.example; `ports` adds to or replaces stand-ins. */
export function createEmulatorServices({
  projectId,
  environment,
  clock,
  outbox,
  devServerUrl,
  ports,
  logger,
}) {
  // Without serviceAccountId, the Admin SDK asks a cloud metadata server for one.
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  const app = initializeApp({ projectId, serviceAccountId }, randomUUID());
  const db = getFirestore(app);
  const settings = readSettings({ ...DEV_ENVIRONMENT, ...environment });
  return {
    db,
    auth: getAuth(app),
    clock,
    settings,
    logger,
    ports: { ...createStandInPorts({ db, clock, settings, outbox, devServerUrl }), ...ports },
  };
}
