// A choice between a few options. `label` names the group for screen readers.
import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import { playSelectionHaptic } from '../services/device/haptics';
import Text from './Text';
import Touchable from './Touchable';

export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            isChecked={isChecked}
            isDisabled={option.isDisabled}
            onPress={() => selectOption(option)}
            style={[styles.segment, isChecked && styles.checked]}
          >
            <Text variant="label" tone={isChecked ? 'onAccent' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  // Segments grow from their content's width, so one long label takes room from the short ones.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md + 1,
  },
  checked: { backgroundColor: palette.accent },
});
