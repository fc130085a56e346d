// A setting that is on or off, as a row for a RowGroup.
import { Platform, Switch } from 'react-native';
import { usePalette } from '../hooks/useTheme';
import ListRow from './ListRow';

export default function SwitchRow({
  label,
  hint,
  error,
  icon,
  tone,
  value,
  onChange,
  onPress,
  isDisabled,
  style,
}) {
  const palette = usePalette();
  const browserProps = { activeThumbColor: palette.onMedia, style: { width: 48, height: 26 } };

  return (
    <ListRow
      title={label}
      hint={error || hint}
      icon={icon}
      tone={tone}
      onPress={onPress}
      style={style}
      control={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={10}
          thumbColor={palette.onMedia}
          trackColor={{ false: palette.lineStrong, true: palette.accent }}
          ios_backgroundColor={palette.lineStrong}
          {...(Platform.OS === 'web' && browserProps)}
        />
      }
    />
  );
}
