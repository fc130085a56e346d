// A red count of unread items. It renders nothing at zero.
import { View } from 'react-native';
import { RADII } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import Text from './Text';

const MAX_COUNT = 99;

export default function CountBadge({ count, style }) {
  const styles = useStyles(createStyles);
  if (!count) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="smallStrong" tone="onMedia" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = (palette) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.countBadge,
  },
});
