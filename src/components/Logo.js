// The Gymnook mark: a G whose crossbar is a loaded barbell, on the brand gradient.
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LOGO_COLORS } from '../constants/theme';

export default function Logo({ size = 48 }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={LOGO_COLORS.gradientStart} />
          <Stop offset="1" stopColor={LOGO_COLORS.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="24" fill={`url(#${gradientId})`} />
      <Path
        d="M68 28.55A28 28 0 1 0 78 50H58"
        fill="none"
        stroke={LOGO_COLORS.glyph}
        strokeWidth="9"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="51" y="37" width="7.5" height="26" rx="3" fill={LOGO_COLORS.glyph} />
      <Rect x="43" y="41" width="6" height="18" rx="2.6" fill={LOGO_COLORS.glyph} />
      <Rect x="37" y="46.5" width="4" height="7" rx="1.8" fill={LOGO_COLORS.glyph} />
    </Svg>
  );
}
