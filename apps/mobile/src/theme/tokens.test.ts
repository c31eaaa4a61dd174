import { palettes, tones, type ColorName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Computes the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const textColors = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'error',
] as const;
const surfaces = ['background', 'surface', 'surfaceMuted'] as const;
const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  ...textColors.flatMap((foreground) => surfaces.map((background) => ({ foreground, background }))),
  ...Object.values(tones),
];

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  test.each(colorPairs)('$foreground is readable on $background', ({ foreground, background }) => {
    const luminances = [foreground, background].map(
      (name) => computeLuminance(palettes[scheme][name]) + 0.05
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST
    );
  });
});
