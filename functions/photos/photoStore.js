// The only module that knows where photos are stored: photos/{photoId} names the readers, and
// photoFiles/{photoId}_{size} holds the bytes.
import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '../domain/calendar.js';
import { photoSizeSchema } from '../domain/photos/photoLimits.js';
import { forEachPage, readDocument } from '../runtime/documents.js';
import { encodePhoto, PHOTO_SIZES } from './encodePhoto.js';

const UNATTACHED_RETENTION_MS = HOUR_MS;

/** Cloud Function options for an endpoint that calls storePhoto(). */
export const PHOTO_UPLOAD_OPTIONS = { memory: '1GiB', concurrency: 4 };

function getPhotoReference(db, photoId) {
  return db.collection('photos').doc(photoId);
}

function getFileReference(db, photoId, size) {
  return db.collection('photoFiles').doc(`${photoId}_${size}`);
}

/**
 * Stores the output of encodePhoto() and returns `{ id, width, height, thumbhash }`. A private photo is
 * readable by `readerIds` and by the manager of `gymId`. Until attachPhoto() it has no readers and is due for
 * the sweep.
 */
export async function storeEncodedPhoto(context, { files, ...description }, access) {
  const { db, now, caller } = context;
  const { readerIds = [], gymId = null, isPublic = false } = access;
  const photoId = randomBytes(16).toString('hex');
  const batch = db.batch();
  batch.create(getPhotoReference(db, photoId), {
    gymId,
    readerIds,
    isPublic,
    uploaderId: caller.uid,
    createdAt: now,
    sweepAt: now + UNATTACHED_RETENTION_MS,
  });
  for (const [size, bytes] of Object.entries(files)) {
    batch.create(getFileReference(db, photoId, size), { bytes });
  }
  await batch.commit();
  return { id: photoId, ...description };
}

/** Encodes an upload and stores it: see storeEncodedPhoto(). */
export async function storePhoto(context, imageBase64, access) {
  return storeEncodedPhoto(context, await encodePhoto(Buffer.from(imageBase64, 'base64')), access);
}

/** Marks a stored photo as used. Call it in the `transaction` that saves the reference to `photoId`. */
export function attachPhoto({ db }, photoId, transaction) {
  transaction.update(getPhotoReference(db, photoId), { sweepAt: null });
}

/** Deletes a photo and its files through `writer`, a transaction or a batch. */
export function deletePhoto({ db }, photoId, writer) {
  writer.delete(getPhotoReference(db, photoId));
  for (const size of photoSizeSchema.options) writer.delete(getFileReference(db, photoId, size));
}

function deletePhotos(context, photos) {
  const batch = context.db.batch();
  for (const photo of photos) deletePhoto(context, photo.id, batch);
  return batch.commit();
}

/** Deletes every photo that matches the query filter, such as `('uploaderId', '==', userId)`. */
export function deletePhotosWhere(context, field, operator, value) {
  const query = context.db.collection('photos').where(field, operator, value);
  return forEachPage(query, (photos) => deletePhotos(context, photos));
}

/** Deletes the listing and customer photos of `gymId`. A chat photo has `readerIds` and stays with its message. */
export function deleteGymPhotos(context, gymId) {
  const query = context.db.collection('photos').where('gymId', '==', gymId);
  const isGymPhoto = ({ readerIds }) => readerIds.length === 0;
  return forEachPage(query, (photos) => deletePhotos(context, photos.filter(isGymPhoto)));
}

export function sweepPhotos(context) {
  return deletePhotosWhere(context, 'sweepAt', '<=', context.now);
}

/** Returns `{ gymId, readerIds, isPublic }` of an attached photo, or null. */
export async function readAttachedPhoto({ db }, photoId) {
  const photo = await readDocument(getPhotoReference(db, photoId));
  return photo?.sweepAt === null ? photo : null;
}

/** Returns `{ bytes, contentType }` of one size, or null. */
export async function readPhotoFile({ db }, photoId, size) {
  const file = await readDocument(getFileReference(db, photoId, size));
  return file && { bytes: file.bytes, contentType: `image/${PHOTO_SIZES[size].format}` };
}
