// Hands a gym to another account. The owner sends a link, so nobody learns whether an address has an account.
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { DAY_MS } from '../domain/calendar.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymInputSchema, idSchema } from '../domain/schemas.js';
import { updateGymWithSummary } from '../listings/gymDocuments.js';
import { getPayoutAccountReference } from '../payments/payouts.js';
import { canManageGym } from '../runtime/canManageGym.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { runOnce } from '../runtime/runOnce.js';
import { assertRecentSignIn } from './authUsers.js';
import { getProfileReference, OWNER_ROLES, readProfile } from './profiles.js';

const TRANSFER_LIFETIME_MS = 7 * DAY_MS;

const transferCodeSchema = z.object({ code: z.string().max(128) });

function getTransferReference({ db }, gymId) {
  return db.collection('gymTransfers').doc(gymId);
}

function hashCode(context, code) {
  return hashWithSecret(context, 'gymTransfer', code);
}

/** Returns the gym that `code` offers to the caller. */
async function readOfferedGym(context, code, transaction) {
  const { db, now } = context;
  const query = db.collection('gymTransfers').where('codeHash', '==', hashCode(context, code)).limit(1);
  const [transfer] = await readDocuments(query, transaction);
  assertReason(transfer && now < transfer.expiresAt, 'transfer_expired');
  const gym = await readDocument(db.collection('gyms').doc(transfer.id), transaction);
  assertReason(canManageGym(gym, transfer.senderId), 'transfer_expired');
  const recipient = await readProfile(context, transaction);
  assertReason(!recipient.gymId, 'transfer_recipient_has_gym');
  return gym;
}

/** Returns a new single-use code, which replaces any earlier one. */
export const offerGymTransfer = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context, { gymId }) {
    assertRecentSignIn(context);
    const code = randomBytes(16).toString('hex');
    const expiresAt = context.now + TRANSFER_LIFETIME_MS;
    await getTransferReference(context, gymId).set({
      codeHash: hashCode(context, code),
      senderId: context.caller.uid,
      expiresAt,
    });
    return { code, expiresAt };
  },
};

export const getGymTransfer = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context, { gymId }) {
    const transfer = await readDocument(getTransferReference(context, gymId));
    return { expiresAt: transfer?.expiresAt > context.now ? transfer.expiresAt : null };
  },
};

export const cancelGymTransfer = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context, { gymId }) {
    await getTransferReference(context, gymId).delete();
  },
};

export const previewGymTransfer = {
  access: 'user',
  schema: transferCodeSchema,
  async handle(context, { code }) {
    const { name, address } = await readOfferedGym(context, code);
    return { gymName: name, address };
  },
};

export const acceptGymTransfer = {
  access: 'user',
  schema: transferCodeSchema.extend({ requestId: idSchema }),
  handle: (context, { code, requestId }) =>
    runOnce(context, requestId, async (transaction) => {
      const { caller, now } = context;
      const gym = await readOfferedGym(context, code, transaction);
      const changes = { ownerId: caller.uid, payoutStatus: 'none', transferredAt: now };
      await updateGymWithSummary(context, gym, changes, transaction);
      transaction.update(getProfileReference(context, gym.ownerId), { gymId: null });
      transaction.update(getProfileReference(context, caller.uid), { gymId: gym.id, roles: OWNER_ROLES });
      transaction.delete(getPayoutAccountReference(context, gym.id));
      transaction.delete(getTransferReference(context, gym.id));
    }),
};
