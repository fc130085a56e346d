// A short status on a tinted pill. The 'onMedia' tone is for photos and gradients.
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, tone = 'neutral', icon, iconTone = tone, style }) {
  const palette = usePalette();
  const backgroundColor = tone === 'onMedia' ? palette.mediaScrim : palette.tints[tone];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} tone={iconTone} />}
      <Text variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
});
