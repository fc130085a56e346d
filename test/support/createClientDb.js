import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { getCurrentStack, LOOPBACK_HOST } from '../../dev/stack/stackConfig.js';

// The SDK logs every denied request, which the rules tests cause on purpose.
setLogLevel('silent');

/** Returns a client SDK database under the real rules, signed in as `uid` (null for a guest). */
export function createClientDb(projectId, uid, port = getCurrentStack().ports.firestore) {
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(db, LOOPBACK_HOST, port, uid ? { mockUserToken: { sub: uid } } : {});
  return db;
}
