// Stacks its children vertically. `gap` is a SPACING key or a number.
import { View } from 'react-native';
import { SPACING } from '../constants/theme';

export default function Column({ gap = 'gap', align, justify, isWrapping, isFlexible, style, ...viewProps }) {
  const layoutStyle = { gap: SPACING[gap] ?? gap, alignItems: align, justifyContent: justify };

  return (
    <View
      style={[layoutStyle, isWrapping && { flexWrap: 'wrap' }, isFlexible && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}
