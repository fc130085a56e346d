import { createImageBase64 } from './createImage.js';

export const DEFAULT_GYM = {
  name: 'Foundry Strength',
  gymType: 'strength',
  description: 'Twelve racks and six platforms in a converted ironworks.',
  address: '410 Foundry Lane, Austin, TX 78701',
  lat: 30.2672,
  lng: -97.7431,
  countryCode: 'US',
  timeZone: 'America/Chicago',
  currency: 'USD',
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '05:00', close: '23:00', closed: false })),
  amenities: ['freeWeights', 'showers'],
};

export const DEFAULT_PLAN = { name: 'Monthly', durationUnit: 'month', durationCount: 1, priceMinor: 4900 };

/** Returns test data builders that go through the endpoints of `server`. */
export function createFixtures(server) {
  /** `gym`, `plan` and `owner` override the defaults. `plan: null` and `hasPhoto: false` need `isPublished: false`. */
  async function createGym({ gym, plan, owner: ownerFields, hasPhoto = true, isPublished = true } = {}) {
    const owner = await server.createUser({ displayName: 'Olivia Owner', role: 'owner', ...ownerFields });
    const { gymId } = await server.call('createGym', { ...DEFAULT_GYM, ...gym }, owner.uid);
    const call = (name, input) => server.call(name, { gymId, ...input }, owner.uid);
    const createPlan = async (fields) => (await call('createPlan', { ...DEFAULT_PLAN, ...fields })).planId;

    const planId = plan === null ? null : await createPlan(plan);
    if (hasPhoto) await call('uploadGymPhoto', { imageBase64: await createImageBase64() });
    if (isPublished) await call('publishGym');
    return { owner, gymId, planId, call, createPlan };
  }

  return { createGym };
}
