import { doc, updateDoc } from 'firebase/firestore';

export function getProfileQuery(userId) {
  return { key: ['profile'], build: (db) => doc(db, 'users', userId) };
}

export function getOwnerGymQuery(gymId) {
  return { key: ['ownerGym', gymId], build: (db) => doc(db, 'gyms', gymId) };
}

/** Writes the profile fields that the rules let a user change. Keys may be dotted paths. */
export function updateProfile(backend, { userId, changes }) {
  return updateDoc(doc(backend.db, 'users', userId), changes);
}
