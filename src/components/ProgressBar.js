// A thin bar filled to `value`, from 0 to 1. `label` names it for screen readers.
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { usePalette } from '../hooks/useTheme';

export default function ProgressBar({ value, label, tone = 'accent', height = 6, style }) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const barStyle = { height, borderRadius: RADII.pill };
  const fillColor = tone === 'neutral' ? palette.textFaint : palette[tone];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[barStyle, { backgroundColor: palette.lineStrong }, style]}
    >
      <View style={[barStyle, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}
