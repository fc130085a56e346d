// A person's initials on a tint derived from the name. A `source` or child photo covers them.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { usePalette } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

const TONES = ['accent', 'info', 'success', 'warning', 'danger'];

function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

function getNameTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

export default function Avatar({ name, source, size = 44, style, children }) {
  const palette = usePalette();
  const initials = getInitials(name ?? '');
  const tone = initials ? getNameTone(name) : 'neutral';

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: palette.tints[tone] }, style]}
    >
      {initials ? (
        <Text
          weight="bold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} tone={tone} />
      )}
      {source && <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      {children && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, overflow: 'hidden' },
});
