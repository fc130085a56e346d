import { eraseCustomer } from '../customers/eraseCustomer.js';
import { renameGymInThreads } from '../messaging/threadCopies.js';
import { deleteGymPhotos } from '../photos/photoStore.js';
import { deleteDocumentsWhere, readDocuments } from '../runtime/documents.js';

const COLLECTIONS_WITH_GYM_ID = ['reminderRules', 'imports', 'importChunks', 'claimCodes'];
const COLLECTIONS_KEYED_BY_GYM = ['gymDrafts', 'gymTransfers', 'inboxes', 'payoutAccounts'];

/**
 * Once the owner has left, nobody could read these records or ask for their erasure. Returns false if
 * `timeLimitMs` passed before the last one was erased.
 */
export async function eraseUnlinkedCustomers(context, timeLimitMs) {
  const { db, gym, clock } = context;
  const deadline = clock.now() + timeLimitMs;
  const query = db
    .collection('customers')
    .where('gymId', '==', gym.id)
    .where('userId', '==', null)
    .where('erasedAt', '==', null);
  while (clock.now() < deadline) {
    const [customer] = await readDocuments(query.limit(1));
    if (!customer) return true;
    await eraseCustomer(context, customer.id);
  }
  return false;
}

/** Shuts down the gym of a deleted owner. Its books stay, so members keep their memberships and receipts. */
export async function closeGym(context, gym) {
  const { db, now } = context;
  const reference = db.collection('gyms').doc(gym.id);
  const listingChanges = { photos: [], photoUrls: [], phone: null, showPhone: false, website: null };
  await reference.update({ ...listingChanges, status: 'draft', payoutStatus: 'none', updatedAt: now });
  await renameGymInThreads(context, { ...gym, ...listingChanges });
  for (const name of COLLECTIONS_WITH_GYM_ID) await deleteDocumentsWhere(context, name, 'gymId', gym.id);
  for (const name of COLLECTIONS_KEYED_BY_GYM) await db.collection(name).doc(gym.id).delete();
  await deleteGymPhotos(context, gym.id);
  // Last, because a resumed clean-up finds the gym by ownerId.
  await reference.update({ ownerId: null });
}
