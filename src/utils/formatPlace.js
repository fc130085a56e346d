import { translateCountry } from '../i18n/translateCountry';

/** "Austin" or "Austin 78701" */
export function formatPlaceName({ name, postcode }) {
  return [name, postcode].filter(Boolean).join(' ');
}

/** "Texas, United States" */
export function formatPlaceRegion(place) {
  return [place.region, translateCountry(place)].filter(Boolean).join(', ');
}
