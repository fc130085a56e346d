import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getToneColor, PALETTES } from '../../../src/constants/theme.js';

const MIN_CONTRAST = 4.5;
const BACKGROUND_KEYS = ['page', 'surface', 'card', 'sheet'];

function parseColor(color) {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

/** Returns the WCAG relative luminance of `color` composited over `backdrop`. */
function getLuminance(color, backdrop) {
  const [channels, backdropChannels] = [parseColor(color), parseColor(backdrop)];
  const alpha = channels[3];
  const [red, green, blue] = [0, 1, 2]
    .map((index) => (channels[index] * alpha + backdropChannels[index] * (1 - alpha)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertReadable(foreground, background, backdrop = background) {
  const luminances = [foreground, background].map((color) => getLuminance(color, backdrop) + 0.05);
  const contrast = Math.max(...luminances) / Math.min(...luminances);
  assert.ok(
    contrast >= MIN_CONTRAST,
    `${foreground} on ${background} over ${backdrop} has contrast ${contrast}`,
  );
}

for (const [theme, palette] of Object.entries(PALETTES)) {
  describe(`${theme} palette`, () => {
    it('keeps every text tone readable on every background', () => {
      for (const tone of ['default', 'secondary', 'faint', ...Object.keys(palette.tints)]) {
        for (const key of BACKGROUND_KEYS) assertReadable(getToneColor(palette, tone), palette[key]);
      }
    });

    it('keeps every tone readable on its own tint', () => {
      for (const [tone, tint] of Object.entries(palette.tints)) {
        for (const key of BACKGROUND_KEYS) assertReadable(getToneColor(palette, tone), tint, palette[key]);
      }
    });

    it('keeps labels readable on solid fills', () => {
      assertReadable(palette.onAccent, palette.accent);
      for (const fill of [...palette.gradient, palette.countBadge]) assertReadable(palette.onMedia, fill);
    });
  });
}
