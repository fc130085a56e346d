import { eraseCustomer } from '../customers/eraseCustomer.js';
import { renameGymInThreads } from '../messaging/threadCopies.js';
import { deletePhotosWhere } from '../photos/photoStore.js';
import { deleteDocumentsWhere, forEachPage } from '../runtime/documents.js';

const COLLECTIONS_WITH_GYM_ID = ['reminderRules', 'imports', 'importChunks', 'claimCodes'];
const COLLECTIONS_KEYED_BY_GYM = ['gymDrafts', 'gymTransfers', 'inboxes', 'payoutAccounts'];

// Once the owner has left, nobody could read these records or ask for their erasure.
function eraseUnlinkedCustomers(context) {
  const customers = context.db.collection('customers').where('gymId', '==', context.gym.id);
  return forEachPage(customers.where('userId', '==', null), async (page) => {
    for (const { id } of page.filter(({ erasedAt }) => !erasedAt)) await eraseCustomer(context, id);
  });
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
  await deletePhotosWhere(context, 'gymId', '==', gym.id);
  await eraseUnlinkedCustomers({ ...context, gym });
  // Last, because a resumed clean-up finds the gym by ownerId.
  await reference.update({ ownerId: null });
}
