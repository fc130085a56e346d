// Discover without a search centre: the user types a city or postcode.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CONTENT_WIDTHS, SPACING } from '../../constants/theme';
import { useDiscoverStore } from '../../stores/discover';
import { Card, Column, IconTile, Row, Text } from '..';
import CurrentLocationRow from './CurrentLocationRow';
import PlaceSearch from './PlaceSearch';

export default function PlacePrompt() {
  const { t } = useTranslation();
  const { locationStatus, recentPlaces, choosePlace } = useDiscoverStore();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card>
        <Row gap="gap">
          <IconTile icon="map-outline" size={52} />
          <Column gap={2} isFlexible>
            <Text variant="heading" isHeading>
              {t('discover.location.title')}
            </Text>
            <Text variant="caption" tone="secondary">
              {locationStatus === 'denied'
                ? t('discover.location.promptDenied')
                : t('discover.location.prompt')}
            </Text>
          </Column>
        </Row>
      </Card>
      <PlaceSearch
        recentPlaces={recentPlaces}
        countryCode={recentPlaces[0]?.countryCode}
        onSelect={choosePlace}
      >
        <CurrentLocationRow />
      </PlaceSearch>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    alignSelf: 'center',
    gap: SPACING.gap,
    padding: SPACING.md,
  },
});
