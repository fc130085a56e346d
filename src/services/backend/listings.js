import { doc, orderBy, runTransaction, where } from 'firebase/firestore';
import { MAX_ACTIVE_PLANS } from '../../../functions/domain/listings/plans.js';
import { buildGymQuery } from './buildGymQuery.js';

export function getGymDraftQuery(gymId) {
  return { key: ['gymDraft', gymId], build: (db) => doc(db, 'gymDrafts', gymId), persist: true };
}

export function getPlanQuery(planId) {
  return { key: ['plan', planId], build: (db) => doc(db, 'plans', planId) };
}

/** `status` is 'active' or 'archived'. One page holds every active plan. */
export function getOwnerPlansQuery(gymId, status) {
  return {
    key: ['ownerPlans', gymId, status],
    build: (db) => buildGymQuery(db, 'plans', gymId, where('status', '==', status), orderBy('sortOrder')),
    pageSize: MAX_ACTIVE_PLANS,
    persist: true,
  };
}

export function getCurrencyChangeQuery(gymId) {
  return {
    key: ['currencyChange', gymId],
    fetch: (backend) => backend.callEndpoint('previewCurrencyChange', { gymId }),
  };
}

/** Uses a transaction because that fails without a connection, whereas updateDoc() would never settle. */
export function saveGymDraft({ db }, { gymId, changes }) {
  return runTransaction(db, async (transaction) => {
    transaction.update(doc(db, 'gymDrafts', gymId), changes);
  });
}

/** Saves `changes` to the working copy, then has the server validate it and copy it to the listing. */
export async function saveListing(backend, { gymId, changes: { currency, ...changes } }) {
  if (currency) await backend.callEndpoint('changeCurrency', { gymId, currency });
  await saveGymDraft(backend, { gymId, changes });
  await backend.callEndpoint('applyListing', { gymId });
}
