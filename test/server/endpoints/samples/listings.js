// The listing, its photos and its plans.
import { DEFAULT_GYM, DEFAULT_PLAN } from '../../../support/createFixtures.js';

const OPTIONAL_LISTING_FIELDS = {
  ...DEFAULT_GYM,
  hours: DEFAULT_GYM.hours.slice(0, 1),
  specialHours: [{ date: '2027-07-04', label: 'Holiday', open: '09:00', close: '12:00', closed: false }],
  hoursNote: 'Staffed until 8 PM',
  phone: '+12025550143',
  showPhone: true,
  website: 'foundry.example.com',
  houseRules: 'Re-rack your weights.',
  wizardStep: 'location',
};

const OPTIONAL_PLAN_FIELDS = {
  description: 'Full access',
  joiningFeeMinor: 1500,
  visitLimit: 10,
  isTrial: false,
  listed: true,
  onlineSellable: true,
  reminderEligible: true,
  currency: 'USD',
};

export function buildListingRows({ planId, archivedPlanId, photoId, imageBase64, newcomer, draftGym }) {
  const { name, countryCode, timeZone, currency } = DEFAULT_GYM;
  const price = { planId: draftGym.planId, priceMinor: 4500 };
  return {
    createGym: {
      caller: newcomer,
      isOpenToAnyUser: true,
      input: { name, countryCode, timeZone, currency },
      optionalInput: OPTIONAL_LISTING_FIELDS,
    },
    applyListing: {},
    publishGym: { caller: draftGym.owner, input: { gymId: draftGym.gymId } },
    unpublishGym: {},

    uploadGymPhoto: { input: { imageBase64 }, optionalInput: { caption: 'Racks' } },
    captionGymPhoto: { input: { photoId }, optionalInput: { caption: 'Racks' } },
    reorderGymPhotos: { input: { photoIds: [photoId] } },
    removeGymPhoto: { input: { photoId } },

    createPlan: { input: DEFAULT_PLAN, optionalInput: OPTIONAL_PLAN_FIELDS },
    updatePlan: { input: { planId, ...DEFAULT_PLAN }, optionalInput: OPTIONAL_PLAN_FIELDS },
    archivePlan: { caller: draftGym.owner, input: { gymId: draftGym.gymId, planId: draftGym.planId } },
    restorePlan: { input: { planId: archivedPlanId } },
    reorderPlans: { input: { planIds: [planId] } },

    previewCurrencyChange: {},
    changeCurrency: {
      caller: draftGym.owner,
      input: { gymId: draftGym.gymId, currency: 'EUR', prices: [price] },
      optionalInput: { prices: [{ ...price, joiningFeeMinor: 1000 }] },
    },
  };
}
