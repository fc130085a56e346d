// A second instance of the server on the same project, whose commits and provider calls fail at random.
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { createServerClient } from '../../dev/stack/createServerClient.js';
import { getCurrentStack, LOOPBACK_HOST } from '../../dev/stack/stackConfig.js';
import { startFirestoreProxy } from '../support/startFirestoreProxy.js';

const COMMIT_FAULT_RATE = 0.04;
const PROVIDER_FAULT_RATE = 0.15;
const FAULT_MESSAGE = 'InjectedFault';
// The emulator's answer when the SDK repeats a query whose transaction timed out on a lock.
const LOCK_TIMEOUT_MESSAGE = 'Transaction is invalid or closed';

// The SDK retries after UNAVAILABLE. It gives up after DATA_LOSS, which ends the handler as a crash would.
const COMMIT_FAULT_CODES = [GrpcStatus.UNAVAILABLE, GrpcStatus.DATA_LOSS];

/** True for an injected fault or lock contention. Any other internal error is a defect. */
export function isTransientError({ code, message, errors }) {
  if (errors) return errors.every(isTransientError);
  return (
    code === GrpcStatus.ABORTED ||
    [FAULT_MESSAGE, LOCK_TIMEOUT_MESSAGE].some((text) => message.includes(text))
  );
}

async function createUnreliableDb(projectId, { random, countEvent }) {
  function selectFault(method) {
    if (method !== 'Commit' || !random.nextBoolean(COMMIT_FAULT_RATE)) return null;
    const isApplied = random.nextBoolean(0.5);
    countEvent(isApplied ? 'fault: commit reply lost' : 'fault: commit dropped');
    return { code: random.selectItem(COMMIT_FAULT_CODES), message: FAULT_MESSAGE, isApplied };
  }
  const proxyPort = await startFirestoreProxy(getCurrentStack().ports.firestore, { selectFault });
  // The SDK reads this variable when it creates a client, and it overrides the `host` setting.
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${proxyPort}`;
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
  return db;
}

function createUnreliablePayments(payments, { random, countEvent }) {
  const addFaults = (methodName) => async (request) => {
    if (!random.nextBoolean(PROVIDER_FAULT_RATE)) return payments[methodName](request);
    const isApplied = random.nextBoolean(0.5);
    countEvent(isApplied ? 'fault: provider reply lost' : 'fault: provider unreachable');
    if (isApplied) await payments[methodName](request);
    throw new Error(FAULT_MESSAGE);
  };
  return {
    ...payments,
    createCheckout: addFaults('createCheckout'),
    closeCheckout: addFaults('closeCheckout'),
    refund: addFaults('refund'),
  };
}

/** `faultSource` is `{ random, countEvent(name) }`. `server` itself stays reliable. */
export async function createUnreliableServer(server, faultSource) {
  const { auth, clock, settings, logger, ports } = server;
  const db = await createUnreliableDb(server.projectId, faultSource);
  const payments = createUnreliablePayments(ports.payments, faultSource);
  return createServerClient({ db, auth, clock, settings, logger, ports: { ...ports, payments } });
}
