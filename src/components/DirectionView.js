// Sets the layout direction of a subtree without a restart. It defaults to the interface language's.
import { Platform, View } from 'react-native';
import { useDirection } from '../hooks/useTheme';

export default function DirectionView({ direction, style, ...viewProps }) {
  const interfaceDirection = useDirection();
  const layoutDirection = direction ?? interfaceDirection;

  if (Platform.OS === 'web') return <View dir={layoutDirection} style={style} {...viewProps} />;
  return <View style={[{ direction: layoutDirection }, style]} {...viewProps} />;
}
