// The background of the list row whose detail is open beside the list.
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';

export default function SelectionMark() {
  const styles = useStyles(createStyles);
  return <View style={[StyleSheet.absoluteFill, styles.mark]} />;
}

const createStyles = (palette) => ({
  mark: { backgroundColor: palette.surface, borderStartWidth: 3, borderColor: palette.accent },
});
