// Renders one entry of the route table: checks its access, loads its code and contains its crashes.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import CrashBoundary from '../components/CrashBoundary';
import { ScreenFocusContext } from '../components/ScreenFocusContext';
import { isTab } from '../constants/tabs';
import { useGoBack } from '../hooks/useGoBack';
import AccessGate from './AccessGate';
import DeferredScreen from './DeferredScreen';

export default function RouteScreen({ definition, ...screenProps }) {
  const isFocused = useIsFocused();
  const goBack = useGoBack();

  return (
    <ScreenFocusContext value={isFocused}>
      {/* An inactive tab stays mounted, and a browser's Tab key would reach its controls. */}
      <View inert={!isFocused} style={styles.fill}>
        <CrashBoundary onBack={isTab(definition.name) ? undefined : goBack}>
          <AccessGate
            routeName={definition.name}
            access={definition.access}
            readsOwnerGym={definition.readsOwnerGym}
          >
            {definition.component ? (
              <definition.component {...screenProps} />
            ) : (
              <DeferredScreen name={definition.name} {...screenProps} />
            )}
          </AccessGate>
        </CrashBoundary>
      </View>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
