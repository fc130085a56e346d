import { getCountryName } from './countries.js';

/** Adds `countryName`, `currency` and `timeZone` to `place`. The lookup tables load on first use. */
export async function addLocalSettings(place) {
  const [{ default: lookUpTimeZone }, { countries }] = await Promise.all([
    import('@photostructure/tz-lookup'),
    import('countries-list'),
  ]);
  const { countryCode, lat, lng } = place;
  return {
    ...place,
    countryName: countryCode && getCountryName(countryCode),
    currency: countries[countryCode]?.currency[0] ?? null,
    timeZone: place.timeZone ?? lookUpTimeZone(lat, lng),
  };
}
