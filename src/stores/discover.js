// Where and what the user searches for. It survives a restart, for guests too, and signing out clears it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDistanceKm } from '../../functions/domain/discover/distance';
import { DEFAULT_RADIUS_KM, NO_FILTERS } from '../../functions/domain/discover/gymFilters';

const MAX_RECENT_PLACES = 4;
// A smaller move is GPS noise, which must not restart the search.
const MIN_MOVE_KM = 0.03;

const isSameSpot = (first, second) => Boolean(first && second) && getDistanceKm(first, second) < MIN_MOVE_KM;

export const useDiscoverStore = create(
  persist(
    (set) => ({
      isRestored: false,
      locationStatus: 'pending',
      position: null,
      // The chosen search centre. While it is null, the search follows `position`.
      place: null,
      recentPlaces: [],
      radiusKm: DEFAULT_RADIUS_KM,
      filters: NO_FILTERS,

      setLocation: ({ status, position }) =>
        set((state) => ({
          locationStatus: status,
          position:
            status === 'unavailable' || isSameSpot(state.position, position) ? state.position : position,
        })),
      followPosition: () => set({ place: null }),
      choosePlace: (place) =>
        set(({ recentPlaces, filters }) => ({
          place,
          recentPlaces: [place, ...recentPlaces.filter((recent) => !isSameSpot(recent, place))].slice(
            0,
            MAX_RECENT_PLACES,
          ),
          // A limit in dollars says nothing about prices in yen.
          filters: filters.maxPrice?.currency === place.currency ? filters : { ...filters, maxPrice: null },
        })),
      chooseMapArea: (centre, radiusKm) => set({ place: { ...centre, name: null }, radiusKm }),
      setRadiusKm: (radiusKm) => set({ radiusKm }),
      updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
    }),
    {
      name: 'gymnook.discover',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ position, place, recentPlaces, radiusKm, filters }) => ({
        position,
        place,
        recentPlaces,
        radiusKm,
        filters,
      }),
      onRehydrateStorage: () => () => useDiscoverStore.setState({ isRestored: true }),
    },
  ),
);

export function clearSearchState() {
  useDiscoverStore.setState({ ...useDiscoverStore.getInitialState(), isRestored: true });
}

/** Returns the position that distances are measured from, or null. */
export function useSearchCentre() {
  return useDiscoverStore((state) => state.place ?? state.position);
}
