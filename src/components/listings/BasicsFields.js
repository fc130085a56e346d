// The gym's name, type and description. The wizard asks for the type in a step of its own.
import { useTranslation } from 'react-i18next';
import { FormField, SelectField } from '..';
import { GYM_TYPE_ICONS, GYM_TYPES } from '../../../functions/domain/listings/catalogue';
import { MAX_LENGTHS } from '../../../functions/domain/listings/listingSchema';
import CountedTextField from './CountedTextField';

export default function BasicsFields({ form: { control }, isWizard }) {
  const { t } = useTranslation();
  const typeOptions = GYM_TYPES.map((gymType) => ({
    value: gymType,
    label: t(`listings.gymTypes.${gymType}`),
    icon: GYM_TYPE_ICONS[gymType],
  }));

  return (
    <>
      <FormField control={control} name="name" label={t('listings.basics.name')} autoCapitalize="words" />
      {!isWizard && (
        <FormField
          control={control}
          name="gymType"
          as={SelectField}
          label={t('listings.sections.gymType')}
          options={typeOptions}
        />
      )}
      <FormField
        control={control}
        name="description"
        as={CountedTextField}
        label={t('listings.basics.description')}
        placeholder={t('listings.basics.descriptionPlaceholder')}
        maxLength={MAX_LENGTHS.description}
      />
    </>
  );
}
