// Finds a city or postcode. The keyboard's search key selects the best match.
import { getLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useFetch } from '../../hooks/useFetch';
import { translateCountry } from '../../i18n/translateCountry';
import { getPlaceSearchQuery } from '../../services/backend/discover';
import { formatPlaceName, formatPlaceRegion } from '../../utils/formatPlace';
import { ListRow, Notice, QueryState, RowGroup, SearchField, SectionHeader, SkeletonList, Text } from '..';

const DEBOUNCE_MS = 200;

export function getDeviceCountryCode() {
  // A region can also be a numeric area, such as 419 for Latin America.
  return getLocales().find(({ regionCode }) => regionCode?.length === 2)?.regionCode ?? null;
}

function PlaceList({ places, icon, onSelect }) {
  return (
    <RowGroup>
      {places.map((place) => (
        <ListRow
          key={`${formatPlaceName(place)}:${place.lat}:${place.lng}`}
          icon={icon}
          title={formatPlaceName(place)}
          hint={formatPlaceRegion(place)}
          hasChevron={false}
          isUserText
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}

/** Returns the best of `places`, unless it is a postcode outside `countryCode`, which the user must confirm. */
function findDefaultPlace([place], countryCode) {
  return place?.postcode && place.countryCode !== countryCode ? undefined : place;
}

export function PlaceResults({ text, countryCode, maxCount, isSubmitted = false, onSelect }) {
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

/** `children` and `recentPlaces` show while nothing is typed. `countryCode` is a hint for postcodes. */
export default function PlaceSearch({ countryCode, recentPlaces = [], autoFocus, onSelect, children }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function changeText(newText) {
    setText(newText);
    setIsSubmitted(false);
  }

  return (
    <>
      <SearchField
        label={t('discover.places.field')}
        value={text}
        onChange={changeText}
        onSubmitEditing={() => setIsSubmitted(true)}
        autoFocus={autoFocus}
      />
      {text.trim() ? (
        <PlaceResults
          text={text.trim()}
          countryCode={countryCode ?? getDeviceCountryCode()}
          isSubmitted={isSubmitted}
          onSelect={onSelect}
        />
      ) : (
        <>
          {children}
          {recentPlaces.length > 0 && (
            <>
              <SectionHeader title={t('discover.places.recent')} />
              <PlaceList places={recentPlaces} icon="time-outline" onSelect={onSelect} />
            </>
          )}
          {!children && (
            <Text variant="caption" tone="secondary">
              {t('discover.places.hint')}
            </Text>
          )}
        </>
      )}
    </>
  );
}
