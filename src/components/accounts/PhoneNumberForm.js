// Asks for a country and a number as people type it, and submits the number in E.164.
import { getCountryCallingCode } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceCountryCode } from '../../services/device/getDeviceCountryCode';
import { Column, SelectField, SubmitButton, TextField } from '..';
import { parsePhone } from '../../../functions/domain/phone';
import { useCapabilities } from '../../hooks/useCapabilities';
import { listCountryOptions } from '../../utils/regionOptions';

function listPhoneCountryOptions(countryCodes, language) {
  return listCountryOptions(language)
    .filter(({ value }) => countryCodes.includes(value))
    .map((option) => ({ ...option, hint: `\u200e+${getCountryCallingCode(option.value)}` }));
}

export default function PhoneNumberForm({ action, onSubmit }) {
  const { t, i18n } = useTranslation();
  const { phoneCountries } = useCapabilities();
  const [chosenCountry, setChosenCountry] = useState(getDeviceCountryCode);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const countryCode = phoneCountries.includes(chosenCountry) ? chosenCountry : phoneCountries[0];

  function submitNumber() {
    const phone = parsePhone(text, countryCode);
    setIsInvalid(!phone);
    if (phone) onSubmit(phone);
  }

  return (
    <Column>
      <SelectField
        label={t('accounts.fields.country')}
        options={listPhoneCountryOptions(phoneCountries, i18n.language)}
        value={countryCode}
        onChange={setChosenCountry}
      />
      <TextField
        label={t('accounts.fields.phone')}
        hint={t('accounts.phone.hint')}
        error={isInvalid ? t('errors.invalid_phone') : undefined}
        value={text}
        inputMode="tel"
        autoComplete="tel"
        onChange={setText}
        onSubmitEditing={submitNumber}
      />
      <SubmitButton action={action} label={t('accounts.phone.sendCode')} onPress={submitNumber} />
    </Column>
  );
}
