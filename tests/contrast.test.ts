import { THEME_COLORS } from '@/theme/tokens';

const TONES = ['accent', 'success', 'warning', 'danger', 'muted'];
const SURFACES = ['background', 'card', 'inset'];

const TEXT_ON_SURFACE_PAIRS = [
  ...['foreground', 'series2', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLORS))('%s', (_scheme, colors) => {
  it.each(TEXT_ON_SURFACE_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    const luminances = [calculateLuminance(colors[text]), calculateLuminance(colors[surface])];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
