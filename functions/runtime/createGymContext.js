import { readDocument } from './documents.js';

/** Adds `gym` to the context of a job, event or member, for which the endpoint wrapper does not set it. */
export async function createGymContext(context, gymId) {
  return { ...context, gym: await readDocument(context.db.collection('gyms').doc(gymId)) };
}
