// One chip for each filter and tag, with its count. `onChange` receives `{ filter }` or `{ tag }`.
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '..';
import { CUSTOMER_FILTERS } from '../../../functions/domain/customers/listOptions';
import { useFormat } from '../../hooks/useFormat';

export default function CustomerFilterChips({
  filter: selectedFilter,
  tag: selectedTag,
  filterCounts,
  tagCounts,
  isWrapping,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function formatLabel(label, count) {
    return count === undefined ? label : t('customers.chip', { label, number: formatNumber(count) });
  }

  return (
    <ChipRow isWrapping={isWrapping}>
      {CUSTOMER_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={formatLabel(t(`customers.standings.${filter}`), filterCounts?.[filter])}
          isSelected={filter === selectedFilter}
          onPress={() => onChange({ filter })}
        />
      ))}
      {tagCounts.map(({ tag, count }) => (
        <Chip
          key={tag}
          icon="pricetag-outline"
          label={formatLabel(tag, count)}
          isSelected={tag === selectedTag}
          onPress={() => onChange({ tag })}
        />
      ))}
    </ChipRow>
  );
}
