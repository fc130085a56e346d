// An icon on a tinted, rounded square.
import { View } from 'react-native';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 40, style }) {
  const palette = usePalette();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tints[tone],
  };

  return (
    <View style={[tileStyle, style]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
