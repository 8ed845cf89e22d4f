// Draws assets/markers. The white ring lets one set serve the light and the dark map.
import { THEME_COLORS } from '../src/theme/tokens';
import { renderSvgFiles } from './renderSvg';

const IMAGE_SIZE = 48;
const SCALES_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };
const SELECTED_SCALE = 1.3;

const { accent, card, foreground, muted, success, warning } = THEME_COLORS.light;

/** Centred on the origin. The arrow points north. */
const GLYPHS = {
  arrow: `<path d="M0-7.5 5.2 5.8 0 3-5.2 5.8Z" fill="${card}" stroke-width="1"/>`,
  dot: `<circle r="3.5" fill="${card}"/>`,
  clock: '<circle r="7"/><path d="M0-4V0l2.8 1.6"/>',
  noSignal: `<path d="M-7.2-2.4a10.8 10.8 0 0 1 14.4 0M-4.8.6a7.2 7.2 0 0 1 9.6 0M-2.3 3.4a3.4 3.4 0 0 1 4.6 0M0 6h0M-6.5-6.5l13 13" stroke-width="1.4"/>`,
};

function drawDisc(color: string, glyph: string): string {
  return `<circle r="14" fill="${color}" stroke="${card}" stroke-width="2" style="filter: drop-shadow(0 0 1.5px ${foreground}66)"/>
    <g fill="none" stroke="${card}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">${glyph}</g>`;
}

function drawSelectedDisc(color: string, glyph: string): string {
  return `<circle r="${IMAGE_SIZE / 2}" fill="${THEME_COLORS.dark.accent}" opacity="0.4"/>
    <g transform="scale(${SELECTED_SCALE})">${drawDisc(color, glyph)}</g>`;
}

const DRAWINGS_BY_NAME = {
  'under-way': drawDisc(success, GLYPHS.arrow),
  'under-way-selected': drawSelectedDisc(accent, GLYPHS.arrow),
  online: drawDisc(success, GLYPHS.dot),
  'online-selected': drawSelectedDisc(accent, GLYPHS.dot),
  stale: drawDisc(warning, GLYPHS.clock),
  'stale-selected': drawSelectedDisc(warning, GLYPHS.clock),
  offline: drawDisc(muted, GLYPHS.noSignal),
  'offline-selected': drawSelectedDisc(muted, GLYPHS.noSignal),
  'track-start': `<circle r="5" fill="${card}" stroke="${accent}" stroke-width="3"/>`,
};

const viewBox = [-IMAGE_SIZE / 2, -IMAGE_SIZE / 2, IMAGE_SIZE, IMAGE_SIZE].join(' ');

void renderSvgFiles(
  Object.entries(DRAWINGS_BY_NAME).flatMap(([name, drawing]) =>
    Object.entries(SCALES_BY_SUFFIX).map(([suffix, scale]) => ({
      path: `assets/markers/${name}${suffix}.png`,
      svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`,
      size: IMAGE_SIZE * scale,
    })),
  ),
);
