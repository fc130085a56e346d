// The address and its pin. Geocoding knows towns and postcodes but no streets, so the owner confirms the spot.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, FormField, Notice, Row, Text } from '..';
import { MAX_LENGTHS } from '../../../functions/domain/listings/listingSchema';
import { useFetch } from '../../hooks/useFetch';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { usePinPlacement } from '../../hooks/usePinPlacement';
import { getCurrencyChangeQuery } from '../../services/backend/listings';
import { getCountryCurrency } from '../../utils/regionOptions';
import PlaceResults from '../discover/PlaceResults';
import PlaceSearchSheet from '../discover/PlaceSearchSheet';
import GymMap from '../map/GymMap';
import RegionFields from './RegionFields';

const MIN_SEARCH_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 3;
const MAP_RADIUS_KM = 0.8;

export default function LocationFields({ form }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const { control, formState } = form;
  const { address, lat, lng, countryCode } = useWatch({ control });
  const [pinnedAddress, setPinnedAddress] = useState(lat === null ? '' : address);
  const [isSearching, setIsSearching] = useState(false);
  const { data: currencyChange } = useFetch(getCurrencyChangeQuery(gym.id));
  // Once there are prices, a new currency needs new ones, which GymCurrencyScreen asks for.
  const isCurrencyEditable = currencyChange?.isLocked === false && currencyChange.plans.length === 0;
  const pin = usePinPlacement(form, setFields);
  const searchText = address.trim().slice(0, MAX_LENGTHS.address);

  function setFields(values) {
    const currency = isCurrencyEditable && getCountryCurrency(values.countryCode);
    for (const [name, value] of Object.entries({ ...values, ...(currency && { currency }) })) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (!('lat' in values)) return;
    form.clearErrors('lat');
    setPinnedAddress(form.getValues('address'));
    Keyboard.dismiss();
  }

  return (
    <>
      <FormField
        control={control}
        name="address"
        label={t('listings.location.address')}
        placeholder={t('listings.location.addressPlaceholder')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      {address !== pinnedAddress && searchText.length >= MIN_SEARCH_LENGTH && (
        <>
          <Text variant="label" tone="secondary">
            {pin.mapCentre ? t('listings.location.movePinNear') : t('listings.location.placePinNear')}
          </Text>
          <PlaceResults
            text={searchText}
            countryCode={countryCode}
            maxCount={MAX_SUGGESTION_COUNT}
            onSelect={pin.selectPlace}
          />
        </>
      )}
      {pin.mapCentre && (
        <>
          <GymMap
            centre={pin.mapCentre}
            viewRadiusKm={MAP_RADIUS_KM}
            marker={{ lat, lng }}
            onMarkerMove={pin.movePin}
            hasZoomButtons
            style={styles.map}
          />
          <Notice isPlain tone="neutral" icon="move-outline" message={t('listings.location.dragHint')} />
        </>
      )}
      <Notice message={pin.errorMessage ?? formState.errors.lat?.message} />
      <Row isWrapping>
        <Button
          variant="grey"
          size="small"
          icon="navigate-outline"
          label={t('listings.location.useMyLocation')}
          isBusy={pin.isLocating}
          onPress={pin.locateDevice}
          style={styles.button}
        />
        <Button
          variant="grey"
          size="small"
          icon="search"
          label={t('listings.location.findPlace')}
          onPress={() => setIsSearching(true)}
          style={styles.button}
        />
      </Row>
      {pin.mapCentre && (
        <RegionFields
          control={control}
          isCurrencyEditable={isCurrencyEditable}
          onCountryChange={(value) => setFields({ countryCode: value })}
        />
      )}
      <PlaceSearchSheet
        isVisible={isSearching}
        countryCode={countryCode}
        onSelect={pin.selectPlace}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 260 }, button: { flexGrow: 1 } });
