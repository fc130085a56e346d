// Discover's cards. It scrolls to a gym selected on the map, and selects the gym that is scrolled to or hovered.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDiscoverStore, useSearchCentre } from '../../stores/discover';
import GymCard from './GymCard';
import GymGrid from './GymGrid';
import ResultsOutcome from './ResultsOutcome';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 150 };

/** `saved` comes from useSavedGyms(). `selection` is `{ gymId, source: 'map' | 'list' }`. */
export default function ResultsList({ results, saved, selection, onSelect, onChangePlace, style }) {
  const listRef = useRef(null);
  const isRevealingRef = useRef(false);
  const centre = useSearchCentre();
  const filters = useDiscoverStore((state) => state.filters);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !results.isSearching) setIsRefreshing(false);

  const revealGym = useEffectEvent(async (gymId) => {
    const index = results.data.findIndex((gym) => gym.id === gymId);
    if (index < 0) return;
    isRevealingRef.current = true;
    await listRef.current?.scrollToIndex({ index, animated: true });
    isRevealingRef.current = false;
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [centre, filters]);

  useEffect(() => {
    if (isLoaded && selection.source === 'map') revealGym(selection.gymId);
  }, [isLoaded, selection]);

  function handleViewableItemsChanged({ viewableItems }) {
    const visibleIds = viewableItems.map(({ item }) => item?.id).filter(Boolean);
    if (isRevealingRef.current || visibleIds.length === 0 || visibleIds.includes(selection.gymId)) return;
    onSelect(visibleIds[0]);
  }

  function refreshResults() {
    setIsRefreshing(true);
    results.retry();
  }

  return (
    <GymGrid
      ref={listRef}
      query={results}
      renderItem={({ item: gym }) => (
        <GymCard
          gym={gym}
          isSaved={saved.gymIds.includes(gym.id)}
          isHighlighted={selection.source === 'map' && selection.gymId === gym.id}
          onToggleSaved={saved.toggleSaved}
          onHover={() => onSelect(gym.id)}
        />
      )}
      footer={<ResultsOutcome results={results} onChangePlace={onChangePlace} />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onLoad={() => setIsLoaded(true)}
      refreshing={isRefreshing}
      onRefresh={refreshResults}
      style={style}
    />
  );
}
