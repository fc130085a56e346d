// A gym's amenities by group.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AMENITY_ICONS, groupAmenities } from '../../../functions/domain/listings/catalogue';
import { SPACING } from '../../constants/theme';
import { Card, Column, Icon, Row, SectionHeader, Text } from '..';

export default function AmenitiesSection({ amenities }) {
  const { t } = useTranslation();
  if (amenities.length === 0) return null;

  return (
    <Column>
      <SectionHeader title={t('discover.detail.amenities')} />
      <Card gap="gap">
        {groupAmenities(amenities).map(({ groupId, amenityIds }) => (
          <Column key={groupId} gap="xs">
            <Text variant="label" tone="secondary">
              {t(`listings.amenityGroups.${groupId}`)}
            </Text>
            <Row gap={0} isWrapping>
              {amenityIds.map((id) => (
                <Row key={id} style={styles.amenity}>
                  <Icon name={AMENITY_ICONS[id]} size={18} tone="accent" />
                  <Text variant="caption">{t(`listings.amenities.${id}`)}</Text>
                </Row>
              ))}
            </Row>
          </Column>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ amenity: { width: '50%', paddingVertical: 6, paddingEnd: SPACING.sm } });
