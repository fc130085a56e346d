// A rounded container. With `onPress` the whole card is one button, so it must hold no other control.
import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import Touchable from './Touchable';

export default function Card({
  variant = 'default',
  isPadded = true,
  gap = isPadded ? 'sm' : 0,
  onPress,
  style,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    styles[variant],
    isPadded && styles.padded,
    { gap: SPACING[gap] ?? gap },
    style,
  ];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const createStyles = (palette) => ({
  card: { borderRadius: RADII.lg, borderWidth: 1, overflow: 'hidden' },
  default: { backgroundColor: palette.card, borderColor: palette.line },
  outlined: { borderColor: palette.lineStrong },
  selected: { backgroundColor: palette.tints.accent, borderColor: palette.accent },
  padded: { padding: SPACING.md },
});
