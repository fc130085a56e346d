import { getMonthlyPriceMinor, isPublicPlan } from './plans.js';

const RECOMMENDED_PHOTO_COUNT = 5;
const RECOMMENDED_DESCRIPTION_LENGTH = 100;
const RECOMMENDED_AMENITY_COUNT = 3;

/** Returns `[{ id, isMet }]` for everything that strengthens a listing, most valuable first. */
export function listStrengthChecks(gym, plans) {
  const isMetById = {
    photos: gym.photos.length >= RECOMMENDED_PHOTO_COUNT,
    hours: gym.hours.some((row) => !row.closed) || gym.hoursNote !== null,
    description: gym.description.length >= RECOMMENDED_DESCRIPTION_LENGTH,
    amenities: gym.amenities.length >= RECOMMENDED_AMENITY_COUNT,
    // Trials, visit packs and short passes are the plans without a monthly price.
    starterPlan: plans.some((plan) => isPublicPlan(plan) && getMonthlyPriceMinor(plan) === null),
    contact: gym.phone !== null || gym.website !== null,
    captions: gym.photos.some((photo) => photo.caption !== null),
  };
  return Object.entries(isMetById).map(([id, isMet]) => ({ id, isMet }));
}
