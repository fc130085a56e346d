// All text in the app: typeface, size, colour and direction come from the theme and the language.
import { Text as NativeText, Platform } from 'react-native';
import { isLeftToRightText } from '../../functions/domain/textDirection';
import { getToneColor } from '../constants/theme';
import { useScriptFonts } from '../hooks/useScriptFonts';
import { useDirection, usePalette, useTextStyle } from '../hooks/useTheme';

// iOS and Android have no 'start' or 'end'; they mirror 'left' and 'right' in a right-to-left layout.
const TEXT_ALIGNMENTS = Platform.select({
  web: { start: 'start', center: 'center', end: 'end' },
  default: { start: 'left', center: 'center', end: 'right', auto: 'auto' },
});
const LARGE_FONT_SIZE = 24;
// Without `minWidth`, a browser would not shrink text below its longest word, as a phone does.
const SHRINK_STYLE = { flexShrink: 1, minWidth: 0 };

/** `isUserText` takes the writing direction from the content; `align="auto"` also aligns by it. */
export default function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align = 'start',
  isUserText = false,
  isHeading = false,
  style,
  ...textProps
}) {
  const palette = usePalette();
  const direction = useDirection();
  // An address or a plan name also reaches the kit's titles and hints, which do not set `isUserText`.
  const hasOwnDirection = isUserText || (direction === 'rtl' && isLeftToRightText(textProps.children));
  const fontStyle = useTextStyle(variant, weight);
  useScriptFonts(textProps.children);
  const textStyle = { color: getToneColor(palette, tone), textAlign: TEXT_ALIGNMENTS[align] };

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      dir={hasOwnDirection ? undefined : direction}
      maxFontSizeMultiplier={fontStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[SHRINK_STYLE, fontStyle, textStyle, !hasOwnDirection && { writingDirection: direction }, style]}
      {...textProps}
    />
  );
}
