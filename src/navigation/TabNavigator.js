// Holds the tabs of both roles, so any link opens; TabBar shows only the current role's.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { HOME_TABS, isTab } from '../constants/tabs';
import { useIsWide } from '../hooks/useIsWide';
import { useSession } from '../stores/session';
import RouteScreen from './RouteScreen';
import { ROUTES } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const isWide = useIsWide();
  const [initialRouteName] = useState(() => HOME_TABS[useSession.getState().role]);
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
    >
      {ROUTES.filter(({ name }) => isTab(name)).map((definition) => (
        <Tab.Screen key={definition.name} name={definition.name}>
          {(props) => <RouteScreen definition={definition} {...props} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
