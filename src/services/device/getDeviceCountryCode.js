import { getLocales } from 'expo-localization';

export function getDeviceCountryCode() {
  // A region can also be a numeric area, such as 419 for Latin America.
  return getLocales().find(({ regionCode }) => regionCode?.length === 2)?.regionCode ?? null;
}
