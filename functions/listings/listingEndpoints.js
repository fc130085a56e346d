import { z } from 'zod';
import { listingSchema } from '../domain/listings/listingSchema.js';
import { summarizePrices } from '../domain/listings/plans.js';
import { buildPublicListing, listMissingRequirements } from '../domain/listings/publicListing.js';
import { WIZARD_STEPS } from '../domain/listings/wizardSteps.js';
import { currencySchema } from '../domain/money.js';
import { assertReason, ReasonError } from '../domain/ReasonError.js';
import { describeIssue, gymInputSchema } from '../domain/schemas.js';
import { scheduleCustomerRefresh } from '../memberships/updateMemberships.js';
import { readDocument } from '../runtime/documents.js';
import { readActivePlans, runGymTransaction, updateGym } from './gymDocuments.js';
import { buildPhotoFields } from './photoFields.js';

export const createGym = {
  access: 'user',
  schema: listingSchema.extend({
    currency: currencySchema,
    wizardStep: z.enum(WIZARD_STEPS).nullable().default(null),
  }),
  handle(context, { currency, wizardStep, ...listing }) {
    const { db, caller, now } = context;
    const userReference = db.collection('users').doc(caller.uid);
    return db.runTransaction(async (transaction) => {
      const user = await readDocument(userReference, transaction);
      assertReason(user?.roles.includes('owner'), 'owner_role_required');
      // An owner has one gym, so a repeated request returns the first one.
      if (user.gymId) return { gymId: user.gymId };

      const gymReference = db.collection('gyms').doc();
      const gymId = gymReference.id;
      const gym = { ownerId: caller.uid, status: 'draft', payoutStatus: 'none', currency };
      transaction.create(gymReference, {
        ...gym,
        ...buildPublicListing(listing),
        ...buildPhotoFields(context, []),
        priceSummary: summarizePrices(gym, []),
        createdAt: now,
        updatedAt: now,
      });
      transaction.create(db.collection('gymDrafts').doc(gymId), { gymId, ...listing, wizardStep });
      transaction.update(userReference, { gymId });
      return { gymId };
    });
  },
};

function parseDraft(draft) {
  const result = listingSchema.safeParse(draft);
  if (result.success) return result.data;
  const { reason, details } = describeIssue(result.error.issues[0]);
  throw new ReasonError(reason, details);
}

/** Validates the working copy and copies it to the gym document, which ends up with `status`. Returns the copy. */
async function applyDraft(context, gym, status, transaction) {
  const draft = await readDocument(context.db.collection('gymDrafts').doc(gym.id), transaction);
  const listing = buildPublicListing(parseDraft(draft));
  if (status === 'published') {
    const plans = await readActivePlans(context, gym.id, transaction);
    const missing = listMissingRequirements({ ...gym, ...listing }, plans);
    assertReason(missing.length === 0, missing[0], { missing });
  }
  updateGym(context, gym.id, { ...listing, status }, transaction);
  return listing;
}

/** Passes hold a copy of the gym's name and time zone, and standings change at midnight in that zone. */
async function syncCustomers(context, { name, timeZone }) {
  if (name !== context.gym.name || timeZone !== context.gym.timeZone) await scheduleCustomerRefresh(context);
}

export const applyListing = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context) {
    const listing = await runGymTransaction(context, (transaction, gym) =>
      applyDraft(context, gym, gym.status, transaction),
    );
    await syncCustomers(context, listing);
  },
};

async function publishDraft(context, gym, transaction) {
  assertReason(gym.status !== 'suspended', 'listing_suspended');
  const listing = await applyDraft(context, gym, 'published', transaction);
  transaction.update(context.db.collection('gymDrafts').doc(gym.id), { wizardStep: null });
  return listing;
}

export const publishGym = {
  access: 'owner',
  schema: gymInputSchema,
  async handle(context) {
    const listing = await runGymTransaction(context, (transaction, gym) =>
      publishDraft(context, gym, transaction),
    );
    await syncCustomers(context, listing);
  },
};

export const unpublishGym = {
  access: 'owner',
  schema: gymInputSchema,
  handle: (context) =>
    runGymTransaction(context, (transaction, gym) => {
      // Otherwise an owner could lift a suspension by unpublishing and publishing again.
      assertReason(gym.status !== 'suspended', 'listing_suspended');
      updateGym(context, gym.id, { status: 'draft' }, transaction);
    }),
};
