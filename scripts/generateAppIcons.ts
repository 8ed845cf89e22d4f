import { BRAND_MARK_PATHS } from '@/theme/brandMark';
import { THEME_COLORS } from '@/theme/tokens';
import { renderSvgFiles } from './renderSvg';

const { light, dark } = THEME_COLORS;

/** `scale` is the mark's share of the image. */
function drawMark(color: string, scale: number, background = 'none'): string {
  return `<svg viewBox="0 0 48 48">
    <rect width="48" height="48" fill="${background}" />
    <g transform="translate(24 24) scale(${scale}) translate(-24 -24)">
      <path d="${BRAND_MARK_PATHS.outline}" fill="none" stroke="${color}" stroke-width="2.6" stroke-linejoin="round" />
      <path d="${BRAND_MARK_PATHS.fill}" fill="${color}" />
    </g>
  </svg>`;
}

// Android masks an adaptive icon to its central two thirds, and uses only the alpha channel of the
// monochrome and notification icons.
void renderSvgFiles([
  { path: 'assets/icon.png', size: 1024, svg: drawMark(light.onAccent, 0.76, light.accent) },
  { path: 'assets/adaptive-icon.png', size: 1024, svg: drawMark(light.onAccent, 0.52) },
  { path: 'assets/monochrome-icon.png', size: 1024, svg: drawMark('black', 0.52) },
  { path: 'assets/notification-icon.png', size: 96, svg: drawMark('white', 1.1) },
  { path: 'assets/splash-light.png', size: 512, svg: drawMark(light.accent, 1) },
  { path: 'assets/splash-dark.png', size: 512, svg: drawMark(dark.accent, 1) },
]);
