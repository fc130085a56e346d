// The weekly hours, the dated exceptions and a note. The wizard leaves the exceptions for later.
import { useTranslation } from 'react-i18next';
import { FormField } from '..';
import SpecialHoursField from './SpecialHoursField';
import WeeklyHoursField from './WeeklyHoursField';

export default function HoursFields({ form: { control }, isWizard }) {
  const { t } = useTranslation();

  return (
    <>
      <FormField control={control} name="hours" as={WeeklyHoursField} />
      {!isWizard && <FormField control={control} name="specialHours" as={SpecialHoursField} />}
      <FormField
        control={control}
        name="hoursNote"
        label={t('listings.hours.note')}
        hint={t('listings.hours.noteHint')}
      />
    </>
  );
}
