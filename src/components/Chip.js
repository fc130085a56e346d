// A filter, tag or choice. Without `onPress` it is a static label.
import { View } from 'react-native';
import { MIN_TARGET, RADII, SPACING } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import { playSelectionHaptic } from '../services/device/haptics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  isSelected,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'accent' : 'default';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </View>
  );

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  if (!onPress) return <View style={[styles.target, style]}>{pill}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={handlePress}
      style={[styles.target, style]}
      {...touchableProps}
    >
      {pill}
    </Touchable>
  );
}

const createStyles = (palette) => ({
  target: { minHeight: MIN_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: RADII.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tints.accent },
});
