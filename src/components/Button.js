// A pill button. While busy it shows a spinner and ignores presses.
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { getToneColor, RADII, SPACING } from '../constants/theme';
import { usePalette, useStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANT_TONES = {
  filled: 'onAccent',
  grey: 'default',
  outlined: 'accent',
  danger: 'danger',
  disabled: 'faint',
};
const SIZE_TEXT_VARIANTS = { small: 'label', medium: 'bodyStrong', large: 'heading' };
const CHARACTER_WIDTH = 9;
const ICON_AND_PADDING_WIDTH = 52;

export default function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'filled',
  size = 'medium',
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const shownVariant = isDisabled && !isBusy ? 'disabled' : variant;
  const tone = VARIANT_TONES[shownVariant];
  // A button that shares a row omits its icon when a long translation needs the room.
  const [width, setWidth] = useState(Infinity);
  const isIconVisible = icon && width >= label.length * CHARACTER_WIDTH + ICON_AND_PADDING_WIDTH;

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      onLayout={isFlexible ? (event) => setWidth(event.nativeEvent.layout.width) : undefined}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[shownVariant],
        styles[size],
        isFlexible && styles.flexible,
        isBusy && styles.busy,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={getToneColor(palette, tone)} />}
      {!isBusy && isIconVisible && <Icon name={icon} tone={tone} size={size === 'small' ? 16 : 20} />}
      <Text
        variant={SIZE_TEXT_VARIANTS[size]}
        weight={variant === 'filled' ? 'bold' : 'semibold'}
        tone={tone}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.xxl,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: palette.accent },
  grey: { backgroundColor: palette.surface, borderColor: palette.lineStrong },
  outlined: { borderColor: palette.accent },
  danger: { backgroundColor: palette.tints.danger },
  // Opaque, because the label of a disabled button often says what is missing.
  disabled: { opacity: 1, backgroundColor: palette.tints.neutral },
  small: { paddingHorizontal: SPACING.md },
  medium: { minHeight: 48, paddingHorizontal: 20 },
  large: { minHeight: 56, paddingHorizontal: SPACING.lg },
  flexible: { flex: 1, paddingHorizontal: SPACING.gap },
  busy: { opacity: 0.8 },
});
