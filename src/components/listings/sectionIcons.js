export const SECTION_ICONS = {
  basics: 'text-outline',
  location: 'location-outline',
  hours: 'time-outline',
  amenities: 'barbell-outline',
  photos: 'images-outline',
  contact: 'call-outline',
  houseRules: 'document-text-outline',
  plans: 'pricetags-outline',
  currency: 'cash-outline',
  payments: 'card-outline',
};
