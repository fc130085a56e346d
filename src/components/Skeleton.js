// A grey block in the shape of content that is still loading.
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { usePalette } from '../hooks/useTheme';

export default function Skeleton({ width = '100%', height = 16, radius = RADII.sm, style }) {
  const palette = usePalette();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: palette.tints.neutral }, style]} />
  );
}
