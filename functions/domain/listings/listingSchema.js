// The fields of a listing, by editor section. gymDrafts/{gymId} holds the owner's working copy of them.
import { countries } from 'countries-list';
import { z } from 'zod';
import { isValidTimeZone } from '../calendar.js';
import { parsePhone } from '../phone.js';
import { AMENITY_IDS, GYM_TYPES } from './catalogue.js';
import { openingHoursSchema } from './hoursSchema.js';
import { createOptionalTextSchema } from './optionalText.js';

// firestore.rules repeats these limits for the working copy.
export const MAX_LENGTHS = {
  name: 80,
  description: 2000,
  address: 200,
  timeZone: 64,
  phone: 40,
  website: 200,
  houseRules: 2000,
};

export const basicsSchema = z.object({
  name: z.string().trim().min(3, 'gym_name_too_short').max(MAX_LENGTHS.name),
  gymType: z.enum(GYM_TYPES).default('fitness'),
  description: z.string().trim().max(MAX_LENGTHS.description).default(''),
});

export const locationSchema = z.object({
  address: z.string().trim().max(MAX_LENGTHS.address).default(''),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  countryCode: z.string().refine((code) => Object.hasOwn(countries, code), 'invalid_country'),
  timeZone: z.string().max(MAX_LENGTHS.timeZone).refine(isValidTimeZone, 'invalid_time_zone'),
});

export const amenitiesSchema = z.object({
  amenities: z
    .array(z.enum(AMENITY_IDS))
    .max(AMENITY_IDS.length)
    .transform((amenityIds) => AMENITY_IDS.filter((amenityId) => amenityIds.includes(amenityId)))
    .default([]),
});

export const houseRulesSchema = z.object({ houseRules: createOptionalTextSchema(MAX_LENGTHS.houseRules) });

function addUrlScheme(text) {
  const [scheme] = text.match(/^[a-z]+:\/\//i) ?? [];
  return scheme ? text.replace(scheme, scheme.toLowerCase()) : `https://${text}`;
}

const websiteUrlSchema = z
  .httpUrl('invalid_website')
  .max(MAX_LENGTHS.website)
  // An email address parses as a URL with a user name.
  .refine((url) => !/^https?:\/\/[^/]*@|\s/.test(url), 'invalid_website');

/** `countryCode` applies to a phone number without an international prefix. */
export function createContactSchema(countryCode) {
  return z.object({
    phone: createOptionalTextSchema(MAX_LENGTHS.phone)
      .refine((text) => text === null || parsePhone(text, countryCode) !== null, 'invalid_phone')
      .transform((text) => text && parsePhone(text, countryCode)),
    showPhone: z.boolean().default(false),
    website: createOptionalTextSchema(MAX_LENGTHS.website)
      .transform((text) => text && addUrlScheme(text))
      .pipe(websiteUrlSchema.nullable()),
  });
}

export const listingSchema = z.object({
  ...basicsSchema.shape,
  ...locationSchema.shape,
  ...openingHoursSchema.shape,
  ...amenitiesSchema.shape,
  ...createContactSchema().shape,
  ...houseRulesSchema.shape,
});
