// The country, time zone and currency that follow from the pin, for the owner to correct.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, Notice, SelectField } from '..';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import {
  getCountryCurrency,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../utils/regionOptions';

export default function RegionFields({ control, isCurrencyEditable, onCountryChange }) {
  const { t, i18n } = useTranslation();
  const gym = useOwnerGym();
  const [countryCode, timeZone, currency] = useWatch({
    control,
    name: ['countryCode', 'timeZone', 'currency'],
  });
  const countryOptions = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(countryCode, timeZone), [countryCode, timeZone]);
  const hasForeignCurrency =
    countryCode !== gym.countryCode && getCountryCurrency(countryCode) !== gym.currency;

  return (
    <>
      <SelectField
        label={t('listings.location.country')}
        options={countryOptions}
        value={countryCode}
        onChange={onCountryChange}
      />
      <FormField
        control={control}
        name="timeZone"
        as={SelectField}
        label={t('listings.location.timeZone')}
        hint={t('listings.location.timeZoneHint')}
        options={timeZoneOptions}
      />
      {isCurrencyEditable && (
        <FormField
          control={control}
          name="currency"
          as={SelectField}
          label={t('listings.sections.currency')}
          options={listCurrencyOptions()}
          value={currency ?? gym.currency}
        />
      )}
      {!isCurrencyEditable && hasForeignCurrency && (
        <Notice tone="info" message={t('listings.location.currencyUnchanged', { currency: gym.currency })} />
      )}
    </>
  );
}
