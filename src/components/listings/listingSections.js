// The sections of the listing editor, shared by the wizard and by EditListingScreen.
import { removePastSpecialHours } from '../../../functions/domain/listings/hoursEditing';
import { openingHoursSchema } from '../../../functions/domain/listings/hoursSchema';
import {
  amenitiesSchema,
  basicsSchema,
  createContactSchema,
  houseRulesSchema,
  locationSchema,
} from '../../../functions/domain/listings/listingSchema';
import { hasPin } from '../../../functions/domain/listings/publicListing';
import { currencySchema } from '../../../functions/domain/money';
import { formatPhone } from '../../../functions/domain/phone';
import HoursFields from '../hours/HoursFields';
import AmenityFields from './AmenityFields';
import BasicsFields from './BasicsFields';
import ContactFields from './ContactFields';
import GymTypeFields from './GymTypeFields';
import HouseRulesFields from './HouseRulesFields';
import LocationFields from './LocationFields';

// A null `currency` leaves the gym's currency as it is.
const locationFormSchema = locationSchema
  .extend({ currency: currencySchema.nullable() })
  .refine(({ address }) => address !== '', { path: ['address'], error: 'required' })
  .refine(hasPin, { path: ['lat'], error: 'pin_required' });

function selectFields(schema, draft) {
  return Object.fromEntries(Object.keys(schema.shape).map((name) => [name, draft[name]]));
}

function createSection(Fields, schema, getOverrides) {
  return {
    Fields,
    getSchema: () => schema,
    getValues: (draft, today) => ({ ...selectFields(schema, draft), ...getOverrides?.(draft, today) }),
  };
}

export const LISTING_SECTIONS = {
  basics: createSection(BasicsFields, basicsSchema),
  gymType: createSection(GymTypeFields, basicsSchema.pick({ gymType: true })),
  location: createSection(LocationFields, locationFormSchema, () => ({ currency: null })),
  hours: createSection(HoursFields, openingHoursSchema, (draft, today) => ({
    specialHours: removePastSpecialHours(draft.specialHours, today),
    hoursNote: draft.hoursNote ?? '',
  })),
  amenities: createSection(AmenityFields, amenitiesSchema),
  contact: {
    Fields: ContactFields,
    getSchema: (draft) => createContactSchema(draft.countryCode),
    getValues: ({ phone, showPhone, website, countryCode }) => ({
      phone: phone ? formatPhone(phone, countryCode) : '',
      showPhone,
      website: website ?? '',
    }),
  },
  houseRules: createSection(HouseRulesFields, houseRulesSchema, (draft) => ({
    houseRules: draft.houseRules ?? '',
  })),
};
