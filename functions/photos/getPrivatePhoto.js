import { z } from 'zod';
import { photoSizeSchema } from '../domain/photos/photoLimits.js';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { canManageGym } from '../runtime/canManageGym.js';
import { readDocument } from '../runtime/documents.js';
import { readAttachedPhoto, readPhotoFile } from './photoStore.js';

async function canReadPhoto({ db, caller }, { readerIds, gymId }) {
  if (readerIds.includes(caller.uid)) return true;
  return gymId !== null && canManageGym(await readDocument(db.collection('gyms').doc(gymId)), caller.uid);
}

export const getPrivatePhoto = {
  access: 'user',
  schema: z.object({ photoId: idSchema, size: photoSizeSchema.default('card') }),
  async handle(context, { photoId, size }) {
    const photo = await readAttachedPhoto(context, photoId);
    assertReason(photo && (await canReadPhoto(context, photo)), 'not_found');
    const file = await readPhotoFile(context, photoId, size);
    assertReason(file, 'not_found');
    return { imageBase64: file.bytes.toString('base64'), contentType: file.contentType };
  },
};
