// Edits the hours of one date, or of a run of dates such as a holiday closure.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, FormField, Sheet } from '..';
import { createSpecialPeriodSchema } from '../../../functions/domain/listings/hoursSchema';
import { useToday } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useZodForm } from '../../hooks/useZodForm';
import RangesField from './RangesField';

const NEW_PERIOD = { startDate: null, endDate: null, label: null, ranges: [] };

export default function SpecialHoursSheet({ period = NEW_PERIOD, onApply, onClose }) {
  const { t } = useTranslation();
  const today = useToday(useOwnerGym().timeZone);
  const endDate = period.endDate === period.startDate ? null : period.endDate;
  const { control, formState, handleSubmit } = useZodForm(createSpecialPeriodSchema(today), {
    defaultValues: { ...period, endDate, label: period.label ?? '' },
  });
  const startDate = useWatch({ control, name: 'startDate' });

  return (
    <Sheet
      title={t('listings.hours.special')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} size="large" onPress={handleSubmit(onApply)} />}
    >
      <FormField
        control={control}
        name="startDate"
        as={DateField}
        label={t('listings.hours.startDate')}
        minDate={today}
      />
      <FormField
        control={control}
        name="endDate"
        as={DateField}
        label={t('listings.hours.endDate')}
        minDate={startDate ?? today}
        isClearable
      />
      <FormField
        control={control}
        name="label"
        label={t('listings.hours.occasion')}
        placeholder={t('listings.hours.occasionPlaceholder')}
      />
      <FormField control={control} name="ranges" as={RangesField} />
    </Sheet>
  );
}
