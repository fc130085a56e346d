// A gradient page header that extends under the status bar. Use it as the `header` of an edge-to-edge Screen.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { usePalette } from '../hooks/useTheme';
import LightStatusBar from './LightStatusBar';
import Text from './Text';

const PADDING = 20;

export default function Banner({ eyebrow, title }) {
  const palette = usePalette();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={palette.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, { paddingTop: insets.top + PADDING }]}
    >
      {!isWide && <LightStatusBar />}
      {Boolean(eyebrow) && <Text tone="onMedia">{eyebrow}</Text>}
      <Text variant="title" tone="onMedia" isHeading numberOfLines={2}>
        {title}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: SPACING.sm,
    padding: PADDING,
    borderBottomStartRadius: RADII.xl,
    borderBottomEndRadius: RADII.xl,
  },
});
