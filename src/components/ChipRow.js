// A line of chips that scrolls to the edges of a padded page, or wraps.
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

/** `isFocusable` lets a keyboard scroll a row of static chips. */
export default function ChipRow({ isWrapping = false, isFocusable = false, style, children }) {
  if (isWrapping) return <View style={[styles.wrapping, style]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      tabIndex={isFocusable ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
