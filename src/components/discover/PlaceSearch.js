// Finds a city or postcode. The keyboard's search key selects the best match.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceCountryCode } from '../../services/device/getDeviceCountryCode';
import { SearchField, SectionHeader, Text } from '..';
import PlaceList from './PlaceList';
import PlaceResults from './PlaceResults';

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
