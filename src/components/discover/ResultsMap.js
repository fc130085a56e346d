// Discover's gyms as price pins. After the user moves the map, it offers to search there.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import { selectRadiusKm } from '../../../functions/domain/discover/gymFilters';
import { MIN_TARGET, SPACING } from '../../constants/theme';
import { useGymText } from '../../hooks/useGymText';
import { useDiscoverStore, useSearchCentre } from '../../stores/discover';
import { Button, Column } from '..';
import GymMap from '../map/GymMap';

const MIN_VIEW_RADIUS_KM = 0.4;
// How many of the nearest gyms the map fits at first, and the margin that it leaves around them.
const SMALL_FRAMING = { gymCount: 3, marginFactor: 1.25 };
const LARGE_FRAMING = { gymCount: 10, marginFactor: 1.15 };

function getViewRadiusKm(gyms, centre, radiusKm, { gymCount, marginFactor }) {
  const farthestGym = gyms.slice(0, gymCount).at(-1);
  const distanceKm = farthestGym ? getDistanceKm(centre, farthestGym) : radiusKm;
  return Math.max(distanceKm * marginFactor, MIN_VIEW_RADIUS_KM);
}

export default function ResultsMap({ results, selectedGymId, isLarge, onSelect, children, ...mapProps }) {
  const { t } = useTranslation();
  const { describeLowestPrice } = useGymText();
  const centre = useSearchCentre();
  const { position, radiusKm, chooseMapArea } = useDiscoverStore();
  const [region, setRegion] = useState(null);
  const [fixedView, setFixedView] = useState(null);

  const isFixed = fixedView?.centre.lat === centre.lat && fixedView?.centre.lng === centre.lng;
  const viewRadiusKm = isFixed
    ? fixedView.viewRadiusKm
    : getViewRadiusKm(results.data, centre, radiusKm, isLarge ? LARGE_FRAMING : SMALL_FRAMING);

  const pins = results.data.map((gym) => {
    const price = describeLowestPrice(gym)?.price ?? t('discover.plans.trial');
    const accessibilityLabel = t('discover.map.pin', { name: gym.name, price });
    return { id: gym.id, lat: gym.lat, lng: gym.lng, label: price, accessibilityLabel };
  });

  function handleRegionChange(newRegion) {
    setRegion(newRegion);
    // New results must not refit a map that the user has moved.
    if (newRegion) setFixedView({ centre, viewRadiusKm });
  }

  function searchRegion() {
    setRegion(null);
    setFixedView(region);
    // The map's corners lie about twice as far out as its nearer edges.
    chooseMapArea(region.centre, selectRadiusKm(2 * region.viewRadiusKm));
  }

  return (
    <GymMap
      centre={centre}
      viewRadiusKm={viewRadiusKm}
      circle={{ centre: { lat: centre.lat, lng: centre.lng }, radiusKm }}
      userPosition={position}
      pins={pins}
      selectedPinId={selectedGymId}
      hasZoomButtons={isLarge}
      onSelectPin={onSelect}
      onRegionChange={handleRegionChange}
      {...mapProps}
    >
      <Column align="center" style={styles.actions}>
        {region && (
          <Button size="small" icon="search" label={t('discover.map.searchArea')} onPress={searchRegion} />
        )}
        {!region && isLarge && results.stopReason === 'pageFull' && (
          <Button size="small" variant="grey" label={t('discover.map.showMore')} onPress={results.loadMore} />
        )}
      </Column>
      {children}
    </GymMap>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: SPACING.gap,
    start: MIN_TARGET + SPACING.md,
    end: MIN_TARGET + SPACING.md,
    pointerEvents: 'box-none',
  },
});
