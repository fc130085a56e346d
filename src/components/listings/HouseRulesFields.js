// The gym's house rules, as free text.
import { useTranslation } from 'react-i18next';
import { FormField } from '..';
import { MAX_LENGTHS } from '../../../functions/domain/listings/listingSchema';
import CountedTextField from './CountedTextField';

export default function HouseRulesFields({ form: { control } }) {
  const { t } = useTranslation();

  return (
    <FormField
      control={control}
      name="houseRules"
      as={CountedTextField}
      label={t('listings.houseRules.label')}
      placeholder={t('listings.houseRules.placeholder')}
      maxLength={MAX_LENGTHS.houseRules}
    />
  );
}
