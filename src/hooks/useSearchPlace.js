import { useTranslation } from 'react-i18next';
import { getNearestTownQuery } from '../services/backend/discover';
import { useDiscoverStore } from '../stores/discover';
import { formatPlaceName } from '../utils/formatPlace';
import { useFetch } from './useFetch';

/** Returns the `name` and `countryCode` of the search centre. `name` is null while there is no centre. */
export function useSearchPlace() {
  const { t } = useTranslation();
  const place = useDiscoverStore((state) => state.place);
  const position = useDiscoverStore((state) => state.position);
  const unnamedCentre = place?.name ? null : (place ?? position);
  const { data: town } = useFetch(unnamedCentre && getNearestTownQuery(unnamedCentre));

  if (place?.name) return { name: formatPlaceName(place), countryCode: place.countryCode };
  if (place) return { name: t('discover.mapArea'), countryCode: town?.countryCode };
  return { name: position && (town?.name ?? t('discover.yourLocation')), countryCode: town?.countryCode };
}
