import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

// The SDK logs every denied request, which the rules tests cause on purpose.
setLogLevel('silent');

/** Returns a client SDK database under the real rules, signed in as `uid` (null for a guest). */
export function createClientDb(projectId, uid) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(db, host, Number(port), uid ? { mockUserToken: { sub: uid } } : {});
  return db;
}
