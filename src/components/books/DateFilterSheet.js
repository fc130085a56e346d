import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, DateField, SectionHeader, Sheet } from '..';
import { RANGE_PRESETS } from '../../../functions/domain/books/reports';

export default function DateFilterSheet({ dates, today, onChange, onClose }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(dates.customRange ?? RANGE_PRESETS.lastSevenDays(today));
  const isComplete = Boolean(range.startDate && range.endDate);
  const isReversed = isComplete && range.endDate < range.startDate;

  function applyFilter(selectedDates) {
    onClose();
    onChange(selectedDates);
  }

  return (
    <Sheet
      title={t('books.filters.dates')}
      onClose={onClose}
      footer={
        <Button
          label={t('books.filters.apply')}
          size="large"
          isDisabled={!isComplete || isReversed}
          onPress={() => applyFilter({ customRange: range })}
        />
      }
    >
      <ChipRow isWrapping>
        {Object.keys(RANGE_PRESETS).map((preset) => (
          <Chip
            key={preset}
            label={t(`books.ranges.${preset}`)}
            isSelected={dates.preset === preset}
            onPress={() => applyFilter({ preset })}
          />
        ))}
      </ChipRow>
      <SectionHeader title={t('books.filters.custom')} />
      <DateField
        label={t('books.filters.startDate')}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateField
        label={t('books.filters.endDate')}
        value={range.endDate}
        error={isReversed ? t('books.filters.reversed') : null}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
    </Sheet>
  );
}
