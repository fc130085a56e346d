// All filters, or the one named by `section`. Changes apply at once, so the button counts real results.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_FILTERS, RADIUS_OPTIONS_KM } from '../../../functions/domain/discover/gymFilters';
import {
  AMENITY_ICONS,
  groupAmenities,
  GYM_TYPE_ICONS,
  GYM_TYPES,
} from '../../../functions/domain/listings/catalogue';
import { useGymText } from '../../hooks/useGymText';
import { useDiscoverStore } from '../../stores/discover';
import { toggleItem } from '../../utils/toggleItem';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  RowGroup,
  SectionHeader,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from '..';
import PriceFilter from './PriceFilter';

function ChoiceChips({ ids, icons, getLabel, value, onChange }) {
  return (
    <ChipRow isWrapping>
      {ids.map((id) => (
        <Chip
          key={id}
          icon={icons[id]}
          label={getLabel(id)}
          isSelected={value.includes(id)}
          onPress={() => onChange(toggleItem(value, id))}
        />
      ))}
    </ChipRow>
  );
}

function getButtonLabel(t, { data, stopReason }) {
  if (data.length === 0)
    return stopReason === 'exhausted' ? t('discover.filters.showNone') : t('common.done');
  const values = { count: data.length };
  const hasMore = stopReason === 'pageFull' || stopReason === 'readLimit';
  return hasMore ? t('discover.filters.showAtLeast', values) : t('discover.filters.show', values);
}

export default function FilterSheet({ section, results, onClose }) {
  const { t } = useTranslation();
  const { formatDistance } = useGymText();
  const { radiusKm, filters, setRadiusKm, updateFilters } = useDiscoverStore();
  const [resetCount, setResetCount] = useState(0);
  const currency = results.gymsInRadius[0]?.currency ?? filters.maxPrice?.currency;

  function resetFilters() {
    updateFilters(section ? { [section]: NO_FILTERS[section] } : NO_FILTERS);
    setResetCount(resetCount + 1);
  }

  function selectRadius(newRadiusKm) {
    setRadiusKm(newRadiusKm);
    if (section) onClose();
  }

  const sections = {
    radius: (
      <SegmentedControl
        label={t('discover.filters.radius')}
        options={RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value) }))}
        value={radiusKm}
        onChange={selectRadius}
      />
    ),
    maxPrice: currency ? (
      <PriceFilter
        key={`${currency}:${resetCount}`}
        gyms={results.gymsInRadius}
        currency={currency}
        value={filters.maxPrice?.currency === currency ? filters.maxPrice : null}
        onChange={(maxPrice) => updateFilters({ maxPrice })}
      />
    ) : (
      <Text tone="secondary">{t('discover.filters.noPrices')}</Text>
    ),
    gymTypes: (
      <ChoiceChips
        ids={GYM_TYPES}
        icons={GYM_TYPE_ICONS}
        getLabel={(id) => t(`listings.gymTypes.${id}`)}
        value={filters.gymTypes}
        onChange={(gymTypes) => updateFilters({ gymTypes })}
      />
    ),
    amenities: groupAmenities().map(({ groupId, amenityIds }) => (
      <Column key={groupId} gap="xs">
        <Text variant="label" tone="secondary">
          {t(`listings.amenityGroups.${groupId}`)}
        </Text>
        <ChoiceChips
          ids={amenityIds}
          icons={AMENITY_ICONS}
          getLabel={(id) => t(`listings.amenities.${id}`)}
          value={filters.amenities}
          onChange={(amenities) => updateFilters({ amenities })}
        />
      </Column>
    )),
  };

  if (section === 'radius') {
    return (
      <Sheet title={t('discover.filters.radius')} onClose={onClose}>
        {sections.radius}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(`discover.filters.${section ?? 'title'}`)}
      action={{ label: t('discover.filters.reset'), onPress: resetFilters }}
      footer={<Button size="large" label={getButtonLabel(t, results)} onPress={onClose} />}
      onClose={onClose}
    >
      {section ? (
        sections[section]
      ) : (
        <>
          <RowGroup>
            <SwitchRow
              icon="time-outline"
              label={t('discover.filters.isOpenNow')}
              hint={t('discover.filters.openNowHint')}
              value={filters.isOpenNow}
              onChange={(isOpenNow) => updateFilters({ isOpenNow })}
            />
          </RowGroup>
          {Object.entries(sections).map(([name, content]) => (
            <Column key={name} gap="sm">
              <SectionHeader title={t(`discover.filters.${name}`)} />
              {content}
            </Column>
          ))}
        </>
      )}
    </Sheet>
  );
}
