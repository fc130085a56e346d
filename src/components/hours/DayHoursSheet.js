// Edits one set of hours and the weekdays that it applies to, which is also how hours are copied.
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Field, FormField, Sheet } from '..';
import { DEFAULT_RANGE, WEEKDAYS_FROM_MONDAY } from '../../../functions/domain/listings/hoursEditing';
import { dayHoursFormSchema } from '../../../functions/domain/listings/hoursSchema';
import { useHoursText } from '../../hooks/useHoursText';
import { useZodForm } from '../../hooks/useZodForm';
import { toggleItem } from '../../utils/toggleItem';
import RangesField from './RangesField';

function WeekdaysField({ label, value: days, onChange, error }) {
  const { formatWeekday } = useHoursText();

  return (
    <Field label={label} error={error}>
      <ChipRow isWrapping>
        {WEEKDAYS_FROM_MONDAY.map((day) => (
          <Chip
            key={day}
            label={formatWeekday(day, 'shortWeekday')}
            accessibilityLabel={formatWeekday(day)}
            isSelected={days.includes(day)}
            onPress={() => onChange(toggleItem(days, day))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export default function DayHoursSheet({ initialDays, initialRanges = [DEFAULT_RANGE], onApply, onClose }) {
  const { t } = useTranslation();
  const { formatWeekday } = useHoursText();
  const { control, formState, handleSubmit } = useZodForm(dayHoursFormSchema, {
    defaultValues: { days: initialDays, ranges: initialRanges },
  });

  function applyHours(values) {
    onApply(values);
    onClose();
  }

  return (
    <Sheet
      title={initialDays.length === 1 ? formatWeekday(initialDays[0]) : t('listings.sections.hours')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} size="large" onPress={handleSubmit(applyHours)} />}
    >
      <FormField control={control} name="ranges" as={RangesField} />
      <FormField control={control} name="days" as={WeekdaysField} label={t('listings.hours.applyTo')} />
    </Sheet>
  );
}
