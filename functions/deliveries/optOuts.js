// An opt-out is a document whose id is a keyed hash of an address. It names nobody, so it outlives the
// person's account and the gym's record, and it still applies when the same address is entered again.
import { hashWithSecret } from '../runtime/hashWithSecret.js';

/** `identifier` is an email address, an E.164 number or a user id. */
export function getMarketingOptOutId(context, gymId, identifier) {
  return hashWithSecret(context, `marketingOptOut:${gymId}`, identifier);
}

export function listMarketingOptOutIds(context, customer, user) {
  const identifiers = [customer.email, customer.phone, customer.userId, user?.email, user?.phone];
  return [...new Set(identifiers)]
    .filter(Boolean)
    .map((identifier) => getMarketingOptOutId(context, customer.gymId, identifier));
}

/** All gyms share one sending number, so STOP applies to all of them. */
export function getSmsStopId(context, phone) {
  return hashWithSecret(context, 'smsStop', phone);
}

export function getOptOutReference({ db }, optOutId) {
  return db.collection('optOuts').doc(optOutId);
}
