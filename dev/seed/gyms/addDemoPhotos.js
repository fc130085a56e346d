// The steps of the uploadGymPhoto endpoint, except that a picture shared by several gyms is encoded once.
import { readFile } from 'node:fs/promises';
import { updateGym } from '../../../functions/listings/gymDocuments.js';
import { buildPhotoFields } from '../../../functions/listings/photoFields.js';
import { encodePhoto } from '../../../functions/photos/encodePhoto.js';
import { attachPhoto, storeEncodedPhoto } from '../../../functions/photos/photoStore.js';
import { resolveFromRoot } from '../../stack/paths.js';
import { PHOTO_CAPTIONS } from './photoCaptions.js';

const encodedPhotos = new Map();

function getEncodedPhoto(photoName) {
  if (!encodedPhotos.has(photoName)) {
    const path = resolveFromRoot('dev/seed/photos', `${photoName}.jpg`);
    encodedPhotos.set(photoName, readFile(path).then(encodePhoto));
  }
  return encodedPhotos.get(photoName);
}

export async function addDemoPhotos(server, { gymId, ownerId }, photoNames) {
  const context = server.createContext({ caller: { uid: ownerId } });
  const photos = await Promise.all(
    photoNames.map(async (photoName) => ({
      ...(await storeEncodedPhoto(context, await getEncodedPhoto(photoName), { gymId, isPublic: true })),
      caption: PHOTO_CAPTIONS[photoName],
    })),
  );
  const batch = server.db.batch();
  for (const photo of photos) attachPhoto(context, photo.id, batch);
  updateGym(context, gymId, buildPhotoFields(context, photos), batch);
  await batch.commit();
}
