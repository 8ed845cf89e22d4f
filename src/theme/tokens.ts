export type ColorScheme = 'light' | 'dark';

const TINT_RATIO = 0.12;

const LIGHT_COLORS = {
  background: '#F2F6F8',
  card: '#FFFFFF',
  inset: '#E6EEF2',
  border: '#D9E3E9',
  foreground: '#0C1F2A',
  muted: '#526672',
  accent: '#086C8F',
  onAccent: '#FFFFFF',
  success: '#14733F',
  warning: '#9A5200',
  danger: '#BF2530',
  series2: '#7651C2',
};

type BaseColors = typeof LIGHT_COLORS;

const DARK_COLORS: BaseColors = {
  background: '#0A141B',
  card: '#14222C',
  inset: '#1F313D',
  border: '#283C49',
  foreground: '#EDF5F9',
  muted: '#9BB0BD',
  accent: '#4CC2E8',
  onAccent: '#06202C',
  success: '#55D38E',
  warning: '#F5B44C',
  danger: '#FF8580',
  series2: '#B79CF5',
};

/** A colour that carries a meaning and has a tint to sit on. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export type ColorRole = keyof BaseColors | `${Tone}Tint`;
export type Colors = Record<ColorRole, string>;

function mixColors(color: string, surface: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const channel = Math.round(readChannel(color) * ratio + readChannel(surface) * (1 - ratio));
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function addTints(colors: BaseColors): Colors {
  const createTint = (tone: Tone): string => mixColors(colors[tone], colors.card, TINT_RATIO);
  return {
    ...colors,
    accentTint: createTint('accent'),
    successTint: createTint('success'),
    warningTint: createTint('warning'),
    dangerTint: createTint('danger'),
    mutedTint: createTint('muted'),
  };
}

export const THEME_COLORS: Record<ColorScheme, Colors> = {
  light: addTints(LIGHT_COLORS),
  dark: addTints(DARK_COLORS),
};

/** Font size and line height. */
export const FONT_SIZES: Record<string, [string, string]> = {
  display: ['34px', '40px'],
  title: ['22px', '28px'],
  figure: ['20px', '26px'],
  headline: ['17px', '22px'],
  body: ['15px', '20px'],
  caption: ['13px', '18px'],
  micro: ['11px', '14px'],
};

export const RADII = { badge: '8px', control: '12px', card: '16px', sheet: '24px' };

export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;

export const FLOATING_TAB_BAR = { height: 60, margin: 14 };
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(6, 20, 28, 0.18)' };

/** Layouts hold up to this system font scale. */
export const MAX_FONT_SCALE = 2;
