// Design tokens. LOOK.md explains how they are used.

const SHARED_COLORS = {
  scrim: 'rgba(0, 0, 0, 0.7)',
  mediaScrim: 'rgba(0, 0, 0, 0.65)',
  mediaBackdrop: '#000000',
  mediaControl: '#242424',
  onMedia: '#FFFFFF',
  accentOnMedia: '#A78BFA',
  mapUser: '#3B82F6',
  shadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
  gradient: ['#7C3AED', '#5B21B6'],
  countBadge: '#DC2626',
  // Scanners need dark modules on a light background in either theme.
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
};

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    isDark: true,
    page: '#000000',
    surface: '#1A1A1A',
    card: '#242424',
    sheet: '#1A1A1A',
    text: '#FFFFFF',
    textSecondary: '#B0B0B0',
    textFaint: '#949494',
    line: '#2A2A2A',
    lineStrong: '#3A3A3A',
    divider: '#333333',
    accent: '#8B5CF6',
    accentText: '#A78BFA',
    chartHighlight: '#C4B5FD',
    onAccent: '#000000',
    success: '#34D399',
    danger: '#F87171',
    warning: '#FBBF24',
    info: '#60A5FA',
    mapLand: '#1B1B20',
    mapStreet: '#2A2A31',
    mapRoad: '#3B3B46',
    mapWater: '#15283F',
    mapPark: '#182A20',
    tints: {
      accent: 'rgba(139, 92, 246, 0.16)',
      success: 'rgba(52, 211, 153, 0.14)',
      danger: 'rgba(248, 113, 113, 0.12)',
      warning: 'rgba(251, 191, 36, 0.14)',
      info: 'rgba(96, 165, 250, 0.14)',
      neutral: 'rgba(176, 176, 176, 0.14)',
    },
  },
  light: {
    ...SHARED_COLORS,
    isDark: false,
    page: '#FFFFFF',
    surface: '#F9FAFB',
    card: '#FFFFFF',
    sheet: '#FFFFFF',
    text: '#111827',
    textSecondary: '#4B5563',
    textFaint: '#6B7280',
    line: '#E5E7EB',
    lineStrong: '#D1D5DB',
    divider: '#E5E7EB',
    accent: '#7C3AED',
    accentText: '#7C3AED',
    chartHighlight: '#4C1D95',
    onAccent: '#FFFFFF',
    success: '#047857',
    danger: '#B91C1C',
    warning: '#B45309',
    info: '#1D4ED8',
    mapLand: '#F1F0EC',
    mapStreet: '#FFFFFF',
    mapRoad: '#DDDAD2',
    mapWater: '#B9D7F2',
    mapPark: '#CFE6C8',
    tints: {
      accent: '#F1EBFE',
      success: '#E1F8EE',
      danger: '#FEECEC',
      warning: '#FEF6DA',
      info: '#E8F0FE',
      neutral: '#F0F1F4',
    },
  },
};

const TONE_COLOR_KEYS = {
  default: 'text',
  secondary: 'textSecondary',
  neutral: 'textSecondary',
  faint: 'textFaint',
  accent: 'accentText',
};

/** Returns the foreground colour of `tone`. Its background is `palette.tints[tone]`. */
export function getToneColor(palette, tone) {
  return palette[TONE_COLOR_KEYS[tone] ?? tone];
}

// `gap` separates the blocks of a page.
export const SPACING = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, pill: 999 };

export const TYPOGRAPHY = {
  display: { fontSize: 48, lineHeight: 54, weight: 'bold' },
  headline: { fontSize: 32, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  smallStrong: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  small: { fontSize: 12, lineHeight: 16, weight: 'regular' },
};

export const MIN_TARGET = 44;
export const TAB_BAR_HEIGHT = 70;
export const WIDE_BREAKPOINT = 900;
export const CONTENT_WIDTHS = { narrow: 480, regular: 720, wide: 1100, full: '100%' };
export const MOTION_DURATION_MS = 250;

export const TONE_ICONS = {
  danger: 'alert-circle',
  warning: 'alert-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
  accent: 'information-circle',
  neutral: 'information-circle',
};

// The logo matches the app icon, so it does not follow the palette.
export const LOGO_COLORS = { gradientStart: '#9F75FF', gradientEnd: '#5B21B6', glyph: '#FFFFFF' };
