// Its two children side by side on a wide screen, and one above the other on a phone.
import { View } from 'react-native';
import { Column } from '..';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';

export default function TwoColumns({ children: [firstChild, secondChild] }) {
  const isWide = useIsWide();

  return (
    <View style={isWide ? { flexDirection: 'row', gap: SPACING.lg } : { gap: SPACING.gap }}>
      <Column isFlexible={isWide}>{firstChild}</Column>
      <Column isFlexible={isWide}>{secondChild}</Column>
    </View>
  );
}
