// Renders the full-screen component `name` of deferredComponents.js once its code has loaded.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { QueryState, Screen } from '../components';
import { useDeferredComponent } from '../hooks/useDeferredComponent';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePalette } from '../hooks/useTheme';

export default function DeferredScreen({ name, ...screenProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { Component, error, retry } = useDeferredComponent(name);
  if (Component) return <Component {...screenProps} />;
  if (!error) {
    return <ActivityIndicator aria-label={t('kit.loading')} color={palette.accentText} style={styles.fill} />;
  }
  if (isOnline) throw error;
  return (
    <Screen>
      <QueryState query={{ status: 'offline', retry }} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
