import { z } from 'zod';
import { addLocalSettings } from './addLocalSettings.js';
import { getCountryName } from './countries.js';
import { describePoint } from './describePoint.js';
import { resolveQuery } from './resolveQuery.js';

const countryCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

async function searchPlaces(_context, { text, countryCode }) {
  const { places, isPostcodeUnsupported } = await resolveQuery(text, countryCode);
  return {
    places: await Promise.all(places.map(addLocalSettings)),
    unsupportedPostcodeCountry: isPostcodeUnsupported
      ? { countryCode, countryName: getCountryName(countryCode) }
      : null,
  };
}

export const endpoints = {
  searchPlaces: {
    access: 'public',
    schema: z.object({ text: z.string().trim().min(1).max(200), countryCode: countryCodeSchema.nullish() }),
    handle: searchPlaces,
  },
  describePoint: {
    access: 'public',
    schema: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
    handle: (_context, point) => describePoint(point),
  },
};
