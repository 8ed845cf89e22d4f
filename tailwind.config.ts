import type { Config } from 'tailwindcss';
import { FONT_SIZES, RADII, THEME_COLORS } from './src/theme/tokens';

const colorRoles = Object.keys(THEME_COLORS.light);

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset')],
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}', './dev/preview/*.tsx'] },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorRoles.map((role) => [role, `var(--${role})`])),
    },
    fontSize: FONT_SIZES,
    extend: { borderRadius: RADII },
  },
} satisfies Config;
