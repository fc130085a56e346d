// Gyms near the user or a chosen place, on a map and in a list.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Column, Screen } from '../../components';
import CurrentLocationRow from '../../components/discover/CurrentLocationRow';
import DiscoverHeader from '../../components/discover/DiscoverHeader';
import FilterChips from '../../components/discover/FilterChips';
import FilterSheet from '../../components/discover/FilterSheet';
import GymCardSkeleton from '../../components/discover/GymCardSkeleton';
import NameSearchSheet from '../../components/discover/NameSearchSheet';
import PlacePrompt from '../../components/discover/PlacePrompt';
import PlaceSearchSheet from '../../components/discover/PlaceSearchSheet';
import ResultsView from '../../components/discover/ResultsView';
import { SPACING } from '../../constants/theme';
import { useFullScreenMode } from '../../hooks/useFullScreenMode';
import { useLocationUpdates } from '../../hooks/useLocationUpdates';
import { useNearbyGyms } from '../../hooks/useNearbyGyms';
import { useSearchPlace } from '../../hooks/useSearchPlace';
import { useDiscoverStore, useSearchCentre } from '../../stores/discover';

// A permission dialog may never be answered, so typing a place is offered after this long.
const LOCATION_TIMEOUT_MS = 3000;

export default function DiscoverScreen() {
  const { isRestored, locationStatus, radiusKm, filters, recentPlaces, choosePlace } = useDiscoverStore();
  const centre = useSearchCentre();
  const place = useSearchPlace();
  const results = useNearbyGyms({ centre, radiusKm, filters });
  const [hasLocationTimedOut] = useDebounce(isRestored, LOCATION_TIMEOUT_MS);
  const [sheet, setSheet] = useState(null);
  const [isMapExpanded, setIsMapExpanded] = useFullScreenMode();
  useLocationUpdates();

  const closeSheet = () => setSheet(null);
  const openPlaces = () => setSheet({ name: 'places' });
  const isLocating = locationStatus === 'pending' && !hasLocationTimedOut;
  const header = (
    <Column gap={6} style={styles.header}>
      <DiscoverHeader
        placeName={place.name}
        onOpenPlaces={openPlaces}
        onOpenNames={() => setSheet({ name: 'names' })}
        onOpenFilters={() => setSheet({ name: 'filters' })}
      />
      {centre && <FilterChips onOpenSection={(section) => setSheet({ name: 'filters', section })} />}
    </Column>
  );

  return (
    <Screen header={header} width="full" isScrollable={false}>
      {centre && (
        <ResultsView
          results={results}
          isMapExpanded={isMapExpanded}
          onToggleMap={() => setIsMapExpanded(!isMapExpanded)}
          onChangePlace={openPlaces}
        />
      )}
      {!centre && isLocating && (
        <View style={styles.skeleton}>
          <GymCardSkeleton />
        </View>
      )}
      {!centre && !isLocating && <PlacePrompt />}

      {sheet?.name === 'filters' && (
        <FilterSheet section={sheet.section} results={results} onClose={closeSheet} />
      )}
      {sheet?.name === 'names' && <NameSearchSheet onClose={closeSheet} />}
      {sheet?.name === 'places' && (
        <PlaceSearchSheet
          countryCode={place.countryCode}
          recentPlaces={recentPlaces}
          onSelect={choosePlace}
          onClose={closeSheet}
        >
          <CurrentLocationRow onLocated={closeSheet} />
        </PlaceSearchSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.gap, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  skeleton: { paddingHorizontal: SPACING.md },
});
