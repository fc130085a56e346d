// Ids are stored on gyms and translated under listings.gymTypes, listings.amenityGroups and
// listings.amenities. Values are Ionicons names.

export const GYM_TYPE_ICONS = {
  fitness: 'fitness-outline',
  strength: 'barbell-outline',
  functional: 'stopwatch-outline',
  yoga: 'leaf-outline',
  pilates: 'body-outline',
  cycling: 'bicycle-outline',
  boxing: 'hand-right-outline',
  martialArts: 'ribbon-outline',
  climbing: 'triangle-outline',
  swimming: 'water-outline',
  dance: 'musical-notes-outline',
  personalTraining: 'person-outline',
};

const AMENITY_ICONS_BY_GROUP = {
  equipment: {
    freeWeights: 'barbell-outline',
    squatRacks: 'grid-outline',
    liftingPlatforms: 'layers-outline',
    machines: 'cog-outline',
    cardio: 'pulse-outline',
    functionalArea: 'stopwatch-outline',
    spinBikes: 'bicycle-outline',
    boxingRing: 'hand-right-outline',
    climbingWall: 'triangle-outline',
  },
  training: {
    groupClasses: 'people-outline',
    personalTraining: 'person-outline',
    yogaStudio: 'leaf-outline',
    womenOnlyArea: 'woman-outline',
    physiotherapy: 'medkit-outline',
  },
  recovery: {
    pool: 'help-buoy-outline',
    sauna: 'flame-outline',
    steamRoom: 'cloud-outline',
    coldPlunge: 'snow-outline',
    massage: 'flower-outline',
  },
  facilities: {
    showers: 'water-outline',
    lockers: 'lock-closed-outline',
    towels: 'shirt-outline',
    airConditioning: 'thermometer-outline',
    wifi: 'wifi-outline',
    cafe: 'cafe-outline',
    childcare: 'happy-outline',
    parking: 'car-outline',
    bikeParking: 'link-outline',
  },
  accessibility: {
    stepFreeAccess: 'enter-outline',
    accessibleChanging: 'accessibility-outline',
    accessibleParking: 'car-sport-outline',
    adaptiveEquipment: 'options-outline',
  },
};

export const GYM_TYPES = Object.keys(GYM_TYPE_ICONS);
export const AMENITY_ICONS = Object.assign({}, ...Object.values(AMENITY_ICONS_BY_GROUP));
export const AMENITY_IDS = Object.keys(AMENITY_ICONS);

/** Returns `[{ groupId, amenityIds }]` in catalogue order, without the groups that `amenityIds` leaves empty. */
export function groupAmenities(amenityIds = AMENITY_IDS) {
  return Object.entries(AMENITY_ICONS_BY_GROUP)
    .map(([groupId, icons]) => ({
      groupId,
      amenityIds: Object.keys(icons).filter((amenityId) => amenityIds.includes(amenityId)),
    }))
    .filter((group) => group.amenityIds.length > 0);
}
