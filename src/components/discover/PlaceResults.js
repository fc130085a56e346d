// The places that match `text`. `countryCode` is a hint for postcodes.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useFetch } from '../../hooks/useFetch';
import { translateCountry } from '../../i18n/translateCountry';
import { getPlaceSearchQuery } from '../../services/backend/discover';
import { Notice, QueryState, SkeletonList } from '..';
import PlaceList from './PlaceList';

const DEBOUNCE_MS = 200;

/** Returns the best of `places`, unless it is a postcode outside `countryCode`, which the user must confirm. */
function findDefaultPlace([place], countryCode) {
  return place?.postcode && place.countryCode !== countryCode ? undefined : place;
}

export default function PlaceResults({ text, countryCode, maxCount, isSubmitted = false, onSelect }) {
  const { t } = useTranslation();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const query = useFetch(getPlaceSearchQuery(debouncedText, countryCode));
  const hasCurrentResults = text === debouncedText && !query.isFetching && query.data !== null;
  const submittedPlace = isSubmitted && hasCurrentResults && findDefaultPlace(query.data.places, countryCode);

  const selectPlace = useEffectEvent(onSelect);
  useEffect(() => {
    if (submittedPlace) selectPlace(submittedPlace);
  }, [submittedPlace]);

  return (
    <QueryState query={query} skeleton={<SkeletonList rowCount={3} />}>
      {({ places, unsupportedPostcodeCountry: country }) => (
        <>
          {country && (
            <Notice
              tone="info"
              message={t('discover.places.noPostcodes', { country: translateCountry(country) })}
            />
          )}
          {!country && places.length === 0 && (
            <Notice tone="neutral" message={t('discover.places.noMatch')} />
          )}
          {places.length > 0 && (
            <PlaceList places={places.slice(0, maxCount)} icon="location-outline" onSelect={onSelect} />
          )}
        </>
      )}
    </QueryState>
  );
}
