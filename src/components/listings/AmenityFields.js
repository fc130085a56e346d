// The amenity catalogue as groups of chips.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, SectionHeader } from '..';
import { AMENITY_ICONS, groupAmenities } from '../../../functions/domain/listings/catalogue';
import { toggleItem } from '../../utils/toggleItem';

export default function AmenityFields({ form: { control } }) {
  const { t } = useTranslation();
  const { value: selectedIds, onChange } = useController({ control, name: 'amenities' }).field;

  return groupAmenities().map(({ groupId, amenityIds }) => (
    <Column key={groupId} gap="sm">
      <SectionHeader title={t(`listings.amenityGroups.${groupId}`)} />
      <ChipRow isWrapping>
        {amenityIds.map((amenityId) => (
          <Chip
            key={amenityId}
            label={t(`listings.amenities.${amenityId}`)}
            icon={selectedIds.includes(amenityId) ? 'checkmark-circle' : AMENITY_ICONS[amenityId]}
            isSelected={selectedIds.includes(amenityId)}
            onPress={() => onChange(toggleItem(selectedIds, amenityId))}
          />
        ))}
      </ChipRow>
    </Column>
  ));
}
