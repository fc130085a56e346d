import { z } from 'zod';
import { DEFAULT_NOTIFICATIONS, newProfileSchema } from '../domain/accounts/profile.js';
import { imageBase64Schema } from '../domain/photos/photoLimits.js';
import { assertReason } from '../domain/ReasonError.js';
import { renameMemberInThreads } from '../messaging/threadCopies.js';
import { attachPhoto, deletePhoto, PHOTO_UPLOAD_OPTIONS, storePhoto } from '../photos/photoStore.js';
import { readDocument } from '../runtime/documents.js';
import { readAuthContact } from './authUsers.js';

export const OWNER_ROLES = ['member', 'owner'];

export function getProfileReference({ db }, userId) {
  return db.collection('users').doc(userId);
}

/** Returns the caller's profile. */
export async function readProfile(context, transaction) {
  const profile = await readDocument(getProfileReference(context, context.caller.uid), transaction);
  assertReason(profile, 'sign_in_required');
  return profile;
}

export const createProfile = {
  access: 'user',
  schema: newProfileSchema,
  async handle(context, { displayName, language, role }) {
    const { db, caller, now } = context;
    const { email, phone } = await readAuthContact(context);
    const reference = getProfileReference(context, caller.uid);
    await db.runTransaction(async (transaction) => {
      if (await readDocument(reference, transaction)) return;
      transaction.create(reference, {
        displayName,
        email,
        phone,
        photoId: null,
        photoUrl: null,
        language,
        // An account without a gym signs in to its first role.
        roles: role === 'owner' ? ['owner', 'member'] : ['member'],
        gymId: null,
        notifications: DEFAULT_NOTIFICATIONS,
        pushToken: null,
        createdAt: now,
        deletionRequestedAt: null,
      });
    });
  },
};

export const becomeOwner = {
  access: 'user',
  schema: z.object({}),
  async handle(context) {
    const { id } = await readProfile(context);
    await getProfileReference(context, id).update({ roles: OWNER_ROLES });
  },
};

/** Copies the Auth email and phone to the profile, and the display name to threads. */
export const syncProfile = {
  access: 'user',
  schema: z.object({}),
  rateLimit: { maxCount: 30, windowMinutes: 60 },
  async handle(context) {
    const { id, displayName } = await readProfile(context);
    await getProfileReference(context, id).update(await readAuthContact(context));
    await renameMemberInThreads(context, id, displayName);
  },
};

export const setProfilePhoto = {
  access: 'user',
  options: PHOTO_UPLOAD_OPTIONS,
  schema: z.object({ imageBase64: imageBase64Schema.nullable() }),
  rateLimit: { maxCount: 30, windowMinutes: 60 },
  async handle(context, { imageBase64 }) {
    const photo =
      imageBase64 && (await storePhoto(context, imageBase64, { readerIds: [context.caller.uid] }));
    await context.db.runTransaction(async (transaction) => {
      const profile = await readProfile(context, transaction);
      transaction.update(getProfileReference(context, profile.id), { photoId: photo?.id ?? null });
      if (photo) attachPhoto(context, photo.id, transaction);
      if (profile.photoId) deletePhoto(context, profile.photoId, transaction);
    });
  },
};
