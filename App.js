// The providers around the root navigator. The entry point supplies `services`.
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionView, FeedbackHost } from './src/components';
import CrashBoundary from './src/components/CrashBoundary';
import GestureRoot from './src/components/GestureRoot';
import { KeyboardProvider } from './src/components/keyboardViews';
import { useStartup } from './src/hooks/useStartup';
import { useSystemAppearance } from './src/hooks/useSystemAppearance';
import { usePalette, useStyles } from './src/hooks/useTheme';
import RootNavigator from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import { queryClient } from './src/stores/queryCache';

export default function App({ services }) {
  const isReady = useStartup();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  useSystemAppearance();
  if (!isReady) return null;

  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style={palette.isDark ? 'light' : 'dark'} />
              <DirectionView style={styles.root}>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
                <FeedbackHost />
              </DirectionView>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const createStyles = (palette) => ({ root: { flex: 1, backgroundColor: palette.page } });
