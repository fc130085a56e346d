import { z } from 'zod';
import { DEFAULT_NOTIFICATIONS, newProfileSchema } from '../domain/accounts/profile.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocument } from '../runtime/documents.js';

const OWNER_ROLES = ['member', 'owner'];

export const createProfile = {
  access: 'user',
  schema: newProfileSchema,
  async handle({ db, auth, caller, now }, { displayName, language, role }) {
    const { email = null, phoneNumber = null } = await auth.getUser(caller.uid);
    const reference = db.collection('users').doc(caller.uid);
    await db.runTransaction(async (transaction) => {
      if (await readDocument(reference, transaction)) return;
      transaction.create(reference, {
        displayName,
        email,
        phone: phoneNumber,
        photoId: null,
        photoUrl: null,
        language,
        roles: role === 'owner' ? OWNER_ROLES : ['member'],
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
  async handle({ db, caller }) {
    const reference = db.collection('users').doc(caller.uid);
    assertReason(await readDocument(reference), 'not_found');
    await reference.update({ roles: OWNER_ROLES });
  },
};
