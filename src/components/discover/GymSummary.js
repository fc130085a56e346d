// The text of a gym's card: name, distance, type, open status and lowest price.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import { useGymText } from '../../hooks/useGymText';
import { useSearchCentre } from '../../stores/discover';
import { Column, Row, Text } from '..';
import OpenStatusText from './OpenStatusText';

export default function GymSummary({ gym, style }) {
  const { t } = useTranslation();
  const { describeLowestPrice, formatDistance } = useGymText();
  const centre = useSearchCentre();
  const lowest = describeLowestPrice(gym);
  const facts = [centre && formatDistance(getDistanceKm(centre, gym)), t(`listings.gymTypes.${gym.gymType}`)];

  return (
    <Column gap={1} style={style}>
      <Row gap="gap" align="flex-start" justify="space-between">
        <Text variant="heading" isUserText numberOfLines={2} testID="gym-name">
          {gym.name}
        </Text>
        {lowest && (
          <Text variant="heading" tone="accent" align="end" style={styles.prices}>
            {lowest.price}
          </Text>
        )}
      </Row>
      <Row gap="gap" align="flex-start">
        <Column gap={1} isFlexible>
          <Text variant="caption" tone="secondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <OpenStatusText gym={gym} />
        </Column>
        {lowest && (
          <Column gap={1} style={styles.prices}>
            {[lowest.term, lowest.monthly].filter(Boolean).map((line) => (
              <Text key={line} variant="caption" tone="secondary" align="end">
                {line}
              </Text>
            ))}
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ prices: { flexShrink: 0, maxWidth: '45%' } });
