// The outlined box shared by text, select, date and time inputs.
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';

export default function InputBox({ isFocused, hasError, isDisabled, children }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = (palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.danger },
  disabled: { borderColor: palette.line, backgroundColor: 'transparent' },
});
