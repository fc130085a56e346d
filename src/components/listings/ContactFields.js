// The phone number, whether it is public, and the website.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, RowGroup, SwitchRow } from '..';

export default function ContactFields({ form: { control } }) {
  const { t } = useTranslation();
  const showPhone = useWatch({ control, name: 'showPhone' });

  return (
    <>
      <FormField
        control={control}
        name="phone"
        label={t('listings.contact.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <RowGroup>
        <FormField
          control={control}
          name="showPhone"
          as={SwitchRow}
          label={t('listings.contact.showPhone')}
          hint={showPhone ? t('listings.contact.phoneShownHint') : t('listings.contact.phoneHiddenHint')}
        />
      </RowGroup>
      <FormField
        control={control}
        name="website"
        label={t('listings.contact.website')}
        hint={t('listings.contact.websiteHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
