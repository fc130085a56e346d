// The radius and each filter as a chip. `onOpenSection(name)` opens that part of the filter sheet.
import { useTranslation } from 'react-i18next';
import { listActiveFilterNames } from '../../../functions/domain/discover/gymFilters';
import { useFilterLabels } from '../../hooks/useFilterLabels';
import { useGymText } from '../../hooks/useGymText';
import { useDiscoverStore } from '../../stores/discover';
import { Chip, ChipRow } from '..';

const SHEET_FILTER_NAMES = ['maxPrice', 'amenities', 'gymTypes'];

export default function FilterChips({ onOpenSection }) {
  const { t } = useTranslation();
  const { formatDistance } = useGymText();
  const { radiusKm, filters, updateFilters } = useDiscoverStore();
  const labels = useFilterLabels(filters);
  const activeNames = listActiveFilterNames(filters);

  return (
    <ChipRow>
      <Chip
        icon="navigate"
        label={formatDistance(radiusKm)}
        accessibilityLabel={t('discover.filters.radiusChip', { distance: formatDistance(radiusKm) })}
        isSelected
        onPress={() => onOpenSection('radius')}
      />
      <Chip
        label={labels.isOpenNow}
        isSelected={filters.isOpenNow}
        onPress={() => updateFilters({ isOpenNow: !filters.isOpenNow })}
      />
      {SHEET_FILTER_NAMES.map((name) => (
        <Chip
          key={name}
          label={labels[name]}
          isSelected={activeNames.includes(name)}
          onPress={() => onOpenSection(name)}
        />
      ))}
    </ChipRow>
  );
}
