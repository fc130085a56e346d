import { z } from 'zod';
import { createOptionalTextSchema } from '../domain/listings/optionalText.js';
import { sortByIds } from '../domain/listings/ordering.js';
import { imageBase64Schema, MAX_CAPTION_LENGTH, MAX_GYM_PHOTOS } from '../domain/photos/photoLimits.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import {
  attachPhoto,
  deletePhoto,
  PHOTO_UPLOAD_OPTIONS,
  readAttachedPhoto,
  storePhoto,
} from '../photos/photoStore.js';
import { runOnce } from '../runtime/runOnce.js';
import { lockGym, runGymTransaction, syncThreadCopies, updateGym } from './gymDocuments.js';
import { buildPhotoFields } from './photoFields.js';

const captionSchema = createOptionalTextSchema(MAX_CAPTION_LENGTH);

function savePhotos(context, photos, transaction) {
  updateGym(context, context.gym.id, buildPhotoFields(context, photos), transaction);
}

/** A deleted photo's id is accepted, because a repeated request or another device may have removed it. */
async function assertNoForeignPhotos(context, { photos }, photoIds) {
  const unlistedIds = photoIds.filter((photoId) => !photos.some(({ id }) => id === photoId));
  for (const photoId of unlistedIds) assertReason(!(await readAttachedPhoto(context, photoId)), 'not_found');
}

export const uploadGymPhoto = {
  access: 'owner',
  schema: gymRequestSchema.extend({ imageBase64: imageBase64Schema, caption: captionSchema }),
  rateLimit: { maxCount: 100, windowMinutes: 60 },
  options: PHOTO_UPLOAD_OPTIONS,
  async handle(context, { gymId, requestId, imageBase64, caption }) {
    // A refused or repeated request leaves this copy unattached, and the sweep deletes it.
    const photo = await storePhoto(context, imageBase64, { gymId, isPublic: true });
    const result = await runOnce(context, requestId, async (transaction) => {
      const { photos } = await lockGym(context, transaction);
      assertReason(photos.length < MAX_GYM_PHOTOS, 'too_many_photos', { max: MAX_GYM_PHOTOS });
      attachPhoto(context, photo.id, transaction);
      savePhotos(context, [...photos, { ...photo, caption }], transaction);
      return { photoId: photo.id };
    });
    await syncThreadCopies(context, context.gym);
    return result;
  },
};

export const reorderGymPhotos = {
  access: 'owner',
  schema: gymInputSchema.extend({ photoIds: z.array(idSchema).max(MAX_GYM_PHOTOS) }),
  handle: (context, { photoIds }) =>
    runGymTransaction(context, async (transaction, gym) => {
      await assertNoForeignPhotos(context, gym, photoIds);
      savePhotos(context, sortByIds(gym.photos, photoIds), transaction);
    }),
};

export const captionGymPhoto = {
  access: 'owner',
  schema: gymInputSchema.extend({ photoId: idSchema, caption: captionSchema }),
  handle: (context, { photoId, caption }) =>
    runGymTransaction(context, (transaction, { photos }) => {
      const index = photos.findIndex((photo) => photo.id === photoId);
      assertReason(index >= 0, 'not_found');
      savePhotos(context, photos.with(index, { ...photos[index], caption }), transaction);
    }),
};

export const removeGymPhoto = {
  access: 'owner',
  schema: gymInputSchema.extend({ photoId: idSchema }),
  handle: (context, { photoId }) =>
    runGymTransaction(context, async (transaction, gym) => {
      await assertNoForeignPhotos(context, gym, [photoId]);
      const remainingPhotos = gym.photos.filter((photo) => photo.id !== photoId);
      if (remainingPhotos.length === gym.photos.length) return;
      assertReason(gym.status !== 'published' || remainingPhotos.length > 0, 'last_photo');
      deletePhoto(context, photoId, transaction);
      savePhotos(context, remainingPhotos, transaction);
    }),
};
