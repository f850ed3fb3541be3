import { BINDER_COLOURS } from '@/models/binder';
import { getBinderDotColor, getBinderForeground } from './binderColors';
import { DARK_COLORS, FIXED_COLORS, getToneColors, LIGHT_COLORS } from './colors';

/** The minimum ratios of WCAG 2.2, level AA. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each([
    ['secondaryText', 'background'],
    ['secondaryText', 'card'],
    ['accent', 'inset'],
    ['accent', 'selectedSegment'],
    ['onAccent', 'accent'],
    ['danger', 'card'],
  ] as const)('%s on %s has text contrast', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['neutral', 'accent', 'warning', 'danger'] as const)('the %s tone has text contrast', (tone) => {
    const { foreground, background } = getToneColors(colors, tone);
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the lighter end of the header has text contrast', () => {
    expect(getContrast(FIXED_COLORS.white, colors.headerEnd)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe.each(Object.entries(BINDER_COLOURS))('%s binder', (_, colour) => {
  test('its foreground has text contrast', () => {
    expect(getContrast(getBinderForeground(colour), colour)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('its dot has graphic contrast on a selected day in the dark theme', () => {
    const dotColor = getBinderDotColor(colour, true);
    expect(getContrast(dotColor, DARK_COLORS.accentTint)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
