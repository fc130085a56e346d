// A device token belongs to at most one account, so a shared device never gets another account's notices.
import { z } from 'zod';
import { assertReason } from '../domain/ReasonError.js';
import { readDocument } from '../runtime/documents.js';

// Firestore truncates indexed values at 1,500 bytes, and the holder is found by an equality query.
const tokenInputSchema = z.object({ token: z.string().regex(/^[\x21-\x7e]{20,1400}$/) });

async function detachToken(db, token, transaction) {
  const holders = await transaction.get(db.collection('users').where('pushToken', '==', token));
  for (const holder of holders.docs) transaction.update(holder.ref, { pushToken: null });
}

export const setPushToken = {
  access: 'user',
  schema: tokenInputSchema,
  handle: ({ db, caller }, { token }) =>
    db.runTransaction(async (transaction) => {
      const reference = db.collection('users').doc(caller.uid);
      const user = await readDocument(reference, transaction);
      assertReason(user, 'not_found');
      if (user.pushToken === token) return;
      await detachToken(db, token, transaction);
      transaction.update(reference, { pushToken: token });
    }),
};

// Public, because a device that signed out while offline can detach its token only afterwards.
export const detachPushToken = {
  access: 'public',
  schema: tokenInputSchema,
  handle: ({ db }, { token }) => db.runTransaction((transaction) => detachToken(db, token, transaction)),
};
