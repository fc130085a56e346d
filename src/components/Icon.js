// A decorative Ionicon. Icons that point along the reading direction mirror in right-to-left languages.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { getToneColor } from '../constants/theme';
import { useDirection, usePalette } from '../hooks/useTheme';

const DIRECTIONAL_NAME = /^((arrow|chevron|caret)-(back|forward|undo|redo)|send|log-(in|out)|enter|exit)/;

export default function Icon({ name, size = 20, tone = 'default', color, style }) {
  const palette = usePalette();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_NAME.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(palette, tone)}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
