import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useDiscoverStore } from '../stores/discover';

/** Reads the position at start and on each return to the foreground. Only the first read may prompt. */
export function useLocationUpdates() {
  const { location } = useServices();
  const isRestored = useDiscoverStore((state) => state.isRestored);

  useEffect(() => {
    if (!isRestored) return undefined;
    const { place, setLocation } = useDiscoverStore.getState();
    location.getPosition({ canPrompt: place === null }).then(setLocation);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') location.getPosition({ canPrompt: false }).then(setLocation);
    });
    return () => subscription.remove();
  }, [isRestored, location]);
}
