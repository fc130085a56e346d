// A gym's payout account. payoutAccounts/{gymId} is private; only its status is copied to the gym.
import { gymInputSchema } from '../domain/schemas.js';
import { runGymTransaction, updateGymWithSummary } from '../listings/gymDocuments.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { assertAppLink, callProvider, returnUrlSchema } from './provider.js';

export function getPayoutAccountReference({ db }, gymId) {
  return db.collection('payoutAccounts').doc(gymId);
}

async function ensurePayoutAccount(context) {
  const { id: gymId, createdAt, transferredAt, countryCode, currency } = context.gym;
  const reference = getPayoutAccountReference(context, gymId);
  const existingAccount = await readDocument(reference);
  if (existingAccount) return existingAccount.payoutAccountId;

  // Each change of owner needs a new account, and therefore a new idempotency key.
  const request = { reference: `${gymId}_${transferredAt ?? createdAt}`, countryCode, currency };
  const { payoutAccountId } = await callProvider(context, 'createPayoutAccount', request);
  await runGymTransaction(context, async (transaction) => {
    if (await readDocument(reference, transaction)) return;
    transaction.create(reference, { payoutAccountId, statusChangedAt: 0 });
  });
  return payoutAccountId;
}

/** Returns the provider's onboarding page. The status changes only when the provider's event arrives. */
export const startPayoutOnboarding = {
  access: 'owner',
  schema: gymInputSchema.extend({ returnUrl: returnUrlSchema }),
  rateLimit: { maxCount: 20, windowMinutes: 60 },
  async handle(context, { returnUrl }) {
    assertAppLink(context, returnUrl);
    const payoutAccountId = await ensurePayoutAccount(context);
    const { url } = await callProvider(context, 'createOnboardingLink', { payoutAccountId, returnUrl });
    return { url };
  },
};

export function applyPayoutUpdate(context, { payoutAccountId, status, occurredAt }) {
  const { db } = context;
  const query = db.collection('payoutAccounts').where('payoutAccountId', '==', payoutAccountId).limit(1);
  return db.runTransaction(async (transaction) => {
    const [account] = await readDocuments(query, transaction);
    // Events arrive out of order, and also for the account of a gym's former owner.
    if (!account || occurredAt < account.statusChangedAt) return;
    const gym = await readDocument(db.collection('gyms').doc(account.id), transaction);
    await updateGymWithSummary(context, gym, { payoutStatus: status }, transaction);
    transaction.update(getPayoutAccountReference(context, gym.id), { statusChangedAt: occurredAt });
  });
}
