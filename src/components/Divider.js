// A horizontal rule.
import { View } from 'react-native';
import { usePalette } from '../hooks/useTheme';

export default function Divider({ style }) {
  const palette = usePalette();
  return <View style={[{ height: 1, backgroundColor: palette.divider }, style]} />;
}
