import { createContext, use } from 'react';
import { THEME_COLORS, type Colors, type ColorScheme } from './tokens';

export const ThemeContext = createContext<ColorScheme>('light');

/** For SVG, icons and other props that cannot take a class name. */
export function useColors(): Colors {
  return THEME_COLORS[use(ThemeContext)];
}
