// Firebase in a browser. getAuth() would also load Google's pop-up sign-in script, which the app never uses.
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebase(config) {
  const app = initializeApp(config);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  return { auth, db: getFirestore(app), functions: getFunctions(app) };
}
