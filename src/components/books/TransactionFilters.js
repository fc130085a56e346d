import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SelectSheet } from '..';
import { PAYMENT_METHODS, STATES_BY_STATUS_FILTER } from '../../../functions/domain/books/reports';
import DateFilterSheet from './DateFilterSheet';

/** `filters` is `{ dates, method, status }`. The report has no use for the last two, so `isDateOnly` hides them. */
export default function TransactionFilters({ filters, rangeLabel, today, isDateOnly, onChange }) {
  const { t } = useTranslation();
  const [openFilter, setOpenFilter] = useState(null);
  const closeSheet = () => setOpenFilter(null);
  const optionsByFilter = {
    method: PAYMENT_METHODS.map((value) => ({ value, label: t(`books.methods.${value}`) })),
    status: Object.keys(STATES_BY_STATUS_FILTER).map((value) => ({
      value,
      label: t(`books.states.${value}`),
    })),
  };

  function renderChip(name, valueLabel) {
    const filterLabel = t(`books.filters.${name}`);
    return (
      <Chip
        key={name}
        label={valueLabel ?? filterLabel}
        accessibilityLabel={
          valueLabel && t('books.filters.withValue', { filter: filterLabel, value: valueLabel })
        }
        trailingIcon="chevron-down"
        isSelected={Boolean(valueLabel)}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  return (
    <>
      <ChipRow isWrapping>
        {renderChip('dates', filters.dates.preset === 'allTime' ? undefined : rangeLabel)}
        {!isDateOnly &&
          Object.entries(optionsByFilter).map(([name, options]) =>
            renderChip(name, options.find(({ value }) => value === filters[name])?.label),
          )}
      </ChipRow>
      {openFilter === 'dates' && (
        <DateFilterSheet
          dates={filters.dates}
          today={today}
          onChange={(dates) => onChange({ ...filters, dates })}
          onClose={closeSheet}
        />
      )}
      {openFilter in optionsByFilter && (
        <SelectSheet
          title={t(`books.filters.${openFilter}`)}
          options={[{ value: null, label: t('books.filters.any') }, ...optionsByFilter[openFilter]]}
          value={filters[openFilter]}
          onChange={(value) => onChange({ ...filters, [openFilter]: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
