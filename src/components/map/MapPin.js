// The content of a map marker. `kind` is 'price', 'cluster', 'place' or 'user'.
import { View } from 'react-native';
import { MIN_TARGET, RADII, SPACING } from '../../constants/theme';
import { usePalette, useStyles } from '../../hooks/useTheme';
import { Icon, Text } from '..';

export default function MapPin({ kind, label, isSelected = false }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);

  if (kind === 'place') return <Icon name="location" size={MIN_TARGET} color={palette.accent} />;
  if (kind === 'user') {
    return (
      <View style={styles.target}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    );
  }

  const isCount = kind === 'cluster' && !isSelected;
  return (
    <View style={styles.target}>
      <View style={[styles.pill, isCount && styles.count, isSelected && styles.selected]}>
        <Text
          variant="label"
          weight="bold"
          tone={isSelected ? 'onAccent' : 'default'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={!isCount && !isSelected && styles.priceText}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const createStyles = (palette) => ({
  target: { minWidth: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingVertical: 5,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.pill,
    backgroundColor: palette.text,
  },
  priceText: { color: palette.page },
  selected: { backgroundColor: palette.accent },
  count: {
    minWidth: 33,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.card,
  },
  halo: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    opacity: 0.25,
    backgroundColor: palette.mapUser,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: palette.onMedia,
    backgroundColor: palette.mapUser,
  },
});
