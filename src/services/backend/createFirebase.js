// Firebase on a phone, where sign-in survives a restart only with an explicit persistence.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- exported only under the package's "react-native" condition
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebase(config) {
  const app = initializeApp(config);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return { auth, db: getFirestore(app), functions: getFunctions(app) };
}
