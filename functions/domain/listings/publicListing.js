// What gyms/{gymId} shows of a listing, and what it needs before it can be published.
import { geohashForLocation } from 'geofire-common';
import { listingSchema } from './listingSchema.js';
import { listNameKeys } from './nameKeys.js';
import { isPublicPlan } from './plans.js';

export function hasPin({ lat, lng }) {
  return lat !== null && lng !== null;
}

/** Converts a parsed `listing` to its gym document fields. Rules cannot hide a field, so a hidden phone is null. */
export function buildPublicListing(listing) {
  return {
    ...listing,
    phone: listing.showPhone ? listing.phone : null,
    geohash: hasPin(listing) ? geohashForLocation([listing.lat, listing.lng]) : null,
    nameKeys: listNameKeys(listing.name),
  };
}

// Parsing also puts the keys in one order, which Firestore does not preserve.
function serializeListing(document) {
  const result = listingSchema.safeParse(document);
  return result.success ? JSON.stringify(buildPublicListing(result.data)) : null;
}

/** Returns whether the working copy `draft` holds an edit that `gym` does not show. */
export function hasUnappliedChanges(gym, draft) {
  return serializeListing(gym) !== serializeListing(draft);
}

/** Returns the reason code of every publishing requirement that `gym` and its `plans` do not meet. */
export function listMissingRequirements(gym, plans) {
  const isMetByReason = {
    name_required: gym.name !== '',
    address_required: gym.address !== '' && hasPin(gym),
    photo_required: gym.photos.length > 0,
    plan_required: plans.some(isPublicPlan),
  };
  return Object.keys(isMetByReason).filter((reason) => !isMetByReason[reason]);
}
