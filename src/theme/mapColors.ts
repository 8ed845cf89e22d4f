import type { ColorScheme } from './tokens';

export const MAP_COLORS: Record<ColorScheme, { sea: string; land: string; road: string }> = {
  light: { sea: '#C5E0F0', land: '#F1EFE6', road: '#FFFFFF' },
  dark: { sea: '#06121B', land: '#2A3942', road: '#3A4C57' },
};
