// The head of Gym Detail: name, open status, distance, contact buttons and what the gym is known for.
import { useTranslation } from 'react-i18next';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import { AMENITY_ICONS, groupAmenities, GYM_TYPE_ICONS } from '../../../functions/domain/listings/catalogue';
import { hasPin } from '../../../functions/domain/listings/publicListing';
import { useGymText } from '../../hooks/useGymText';
import { useDiscoverStore, useSearchCentre } from '../../stores/discover';
import { formatPlaceName } from '../../utils/formatPlace';
import { Button, Chip, ChipRow, Column, IconButton, Row, Text } from '..';
import OpenStatusText from './OpenStatusText';

const MAX_HEADLINE_LENGTH = 20;

function useDistanceText(gym) {
  const { t } = useTranslation();
  const { formatDistance } = useGymText();
  const centre = useSearchCentre();
  const position = useDiscoverStore((state) => state.position);
  // The middle of a map area is no place that the user would recognise.
  const origin = centre?.name ? centre : position;
  if (!origin || !hasPin(gym)) return null;

  const distance = formatDistance(getDistanceKm(origin, gym));
  return origin.name
    ? t('discover.distanceFrom', { distance, place: formatPlaceName(origin) })
    : t('discover.distanceAway', { distance });
}

export default function GymIntroduction({ gym, actions, isWide }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText(gym);
  const highlightIds = groupAmenities(gym.amenities).map(({ amenityIds }) => amenityIds[0]);

  return (
    <Column>
      <Column gap={2}>
        <Text
          variant={isWide || gym.name.length <= MAX_HEADLINE_LENGTH ? 'headline' : 'title'}
          isHeading
          isUserText
        >
          {gym.name}
        </Text>
        <OpenStatusText gym={gym} suffix={distanceText} />
      </Column>
      <Row>
        <Button
          variant="grey"
          icon="chatbubble-outline"
          label={t('discover.detail.message')}
          isFlexible
          onPress={actions.openThread}
        />
        {gym.phone && (
          <Button
            variant="grey"
            icon="call-outline"
            label={t('discover.detail.call')}
            isFlexible
            onPress={actions.callGym}
          />
        )}
        {hasPin(gym) && (
          <IconButton
            icon="navigate-outline"
            label={t('discover.detail.openInMaps')}
            onPress={actions.openMaps}
          />
        )}
      </Row>
      <ChipRow isWrapping={isWide} isFocusable>
        <Chip icon={GYM_TYPE_ICONS[gym.gymType]} label={t(`listings.gymTypes.${gym.gymType}`)} isSelected />
        {highlightIds.map((id) => (
          <Chip key={id} icon={AMENITY_ICONS[id]} label={t(`listings.amenities.${id}`)} />
        ))}
      </ChipRow>
    </Column>
  );
}
