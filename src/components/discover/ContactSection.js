// Where a gym is and how to reach it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasPin } from '../../../functions/domain/listings/publicListing';
import { formatPhone } from '../../../functions/domain/phone';
import { Column, ListRow, RowGroup, SectionHeader } from '..';
import GymMap from '../map/GymMap';

const VIEW_RADIUS_KM = 0.6;
const URL_DECORATION = /^https?:\/\/(www\.)?|\/$/g;

export default function ContactSection({ gym, actions }) {
  const { t } = useTranslation();
  if (!hasPin(gym) && !gym.phone && !gym.website) return null;

  return (
    <Column>
      <SectionHeader title={t('discover.detail.location')} />
      {hasPin(gym) && (
        <GymMap centre={gym} viewRadiusKm={VIEW_RADIUS_KM} marker={gym} isStatic style={styles.map} />
      )}
      <RowGroup>
        {hasPin(gym) && (
          <ListRow
            icon="location-outline"
            title={gym.address}
            hint={t('discover.detail.openInMaps')}
            isUserText
            onPress={actions.openMaps}
          />
        )}
        {gym.phone && (
          <ListRow
            icon="call-outline"
            title={formatPhone(gym.phone)}
            hint={t('discover.detail.call')}
            isUserText
            onPress={actions.callGym}
          />
        )}
        {gym.website && (
          <ListRow
            icon="globe-outline"
            title={gym.website.replace(URL_DECORATION, '')}
            hint={t('discover.detail.website')}
            maxLines={1}
            isUserText
            onPress={actions.openWebsite}
          />
        )}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 190 } });
