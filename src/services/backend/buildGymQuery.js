import { collection, query, where } from 'firebase/firestore';

/** Selects one gym's documents in `collectionName`. */
export function buildGymQuery(db, collectionName, gymId, ...constraints) {
  return query(collection(db, collectionName), where('gymId', '==', gymId), ...constraints);
}
