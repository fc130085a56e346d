import { buildPhotoUrls } from '../photos/publicPhotos.js';
import { readDocument } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { syncThreadCopies } from './gymDocuments.js';

const REFRESH_CONCURRENCY = 20;

/** Returns the gym document's fields for `photos`, the first of which is the cover. */
export function buildPhotoFields(context, photos) {
  const photosWithUrls = photos.map((photo) => ({ ...photo, ...buildPhotoUrls(context, photo.id) }));
  return {
    photos: photosWithUrls,
    photoUrls: photosWithUrls.map((photo) => photo.url),
    photoBaseUrl: context.settings.photoUrl,
  };
}

async function refreshGymPhotoUrls(context, outdatedGym) {
  const reference = context.db.collection('gyms').doc(outdatedGym.id);
  await context.db.runTransaction(async (transaction) => {
    const gym = await readDocument(reference, transaction);
    if (gym) transaction.update(reference, buildPhotoFields(context, gym.photos));
  });
  await syncThreadCopies(context, outdatedGym);
}

/** Rewrites the stored photo URLs of every gym after the PHOTO_URL setting has changed. */
export function refreshPhotoUrls(context) {
  const query = context.db.collection('gyms').where('photoBaseUrl', '!=', context.settings.photoUrl);
  return runJobSteps(context, query, (gym) => refreshGymPhotoUrls(context, gym), {
    concurrency: REFRESH_CONCURRENCY,
  });
}
