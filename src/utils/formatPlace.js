/** "Austin" or "Austin 78701" */
export function formatPlaceName({ name, postcode }) {
  return [name, postcode].filter(Boolean).join(' ');
}

/** "Texas, United States" */
export function formatPlaceRegion({ region, countryName }) {
  return [region, countryName].filter(Boolean).join(', ');
}
