// One stack whose first screen is the tab set; detail screens slide over it.
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MessagingRuntime from '../components/messaging/MessagingRuntime';
import OfflineSync from '../components/OfflineSync';
import { isTab } from '../constants/tabs';
import { SessionQueriesContext } from '../hooks/useSessionQueries';
import { useSessionSync } from '../hooks/useSessionSync';
import { useDirection, usePalette } from '../hooks/useTheme';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../stores/session';
import { createLinking } from './createLinking';
import RouteScreen from './RouteScreen';
import { ROUTES } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();

// Without flex, a card in a browser grows with its content and pinned footers scroll away.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function resetToWelcome() {
  if (navigationRef.isReady()) navigationRef.resetRoot({ index: 0, routes: [{ name: 'Welcome' }] });
}

function getInitialRouteName() {
  const { userId, isBrowsingAsGuest } = useSession.getState();
  return userId || isBrowsingAsGuest ? 'Tabs' : 'Welcome';
}

function createNavigationTheme(palette) {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page, primary: palette.accent } };
}

export default function RootNavigator() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const palette = usePalette();
  const direction = useDirection();
  const [linking] = useState(() => createLinking(settings.appUrl));
  const [initialRouteName] = useState(getInitialRouteName);
  const sessionQueries = useSessionSync(resetToWelcome);
  const profileId = useSession((state) => state.profile?.id);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      direction={direction}
      theme={createNavigationTheme(palette)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <SessionQueriesContext value={sessionQueries}>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {ROUTES.filter(({ name }) => !isTab(name)).map((definition) => (
            <Stack.Screen key={definition.name} name={definition.name}>
              {(props) => <RouteScreen definition={definition} {...props} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </SessionQueriesContext>
      <MessagingRuntime />
      {profileId && <OfflineSync userId={profileId} />}
    </NavigationContainer>
  );
}
