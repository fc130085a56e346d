import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { usePreferences } from '../stores/preferences';

/** Gives the system's pickers, share sheets and dialogs the app's theme instead of the device's. */
export function useSystemAppearance() {
  const theme = usePreferences((state) => state.theme);
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme);
  }, [theme]);
}
