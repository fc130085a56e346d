import { buildPhotoUrls } from '../photos/publicPhotos.js';
import { forEachPage, readDocument } from '../runtime/documents.js';

/** Returns the gym document's fields for `photos`, the first of which is the cover. */
export function buildPhotoFields(context, photos) {
  const photosWithUrls = photos.map((photo) => ({ ...photo, ...buildPhotoUrls(context, photo.id) }));
  return {
    photos: photosWithUrls,
    photoUrls: photosWithUrls.map((photo) => photo.url),
    photoBaseUrl: context.settings.photoUrl,
  };
}

/** Rewrites the stored photo URLs of every gym after the PHOTO_URL setting has changed. */
export function refreshPhotoUrls(context) {
  const { db, settings } = context;
  const refreshGym = ({ id }) =>
    db.runTransaction(async (transaction) => {
      const reference = db.collection('gyms').doc(id);
      const gym = await readDocument(reference, transaction);
      if (gym) transaction.update(reference, buildPhotoFields(context, gym.photos));
    });
  const outdatedGyms = db.collection('gyms').where('photoBaseUrl', '!=', settings.photoUrl);
  return forEachPage(outdatedGyms, (gyms) => Promise.all(gyms.map(refreshGym)));
}
