import { THEME_COLORS, type Tone } from '@/theme/tokens';
import { html, type Html } from '@/utils/text/html';
import type { StatementLayout } from './statementLayout';

const COLORS = THEME_COLORS.light;

/** The body's padding is the page margin, because iOS ignores the margins of `@page`. */
export function renderStyles(
  { fontSizePx, sectionGapPx }: StatementLayout,
  verdictTone: Tone,
): Html {
  const stylesheet = `
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { font: ${fontSizePx}px/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { padding: 32px 36px; color: ${COLORS.foreground}; overflow-wrap: anywhere; }
    section { margin-top: ${sectionGapPx}px; break-inside: avoid; }
    h1 { font-size: 2.1rem; letter-spacing: -0.02em; }
    h2 { font-size: 1.1rem; margin-bottom: 0.3rem; }
    small, dt, th, .time { color: ${COLORS.muted}; font-size: 0.9rem; font-weight: 400; }
    ul { padding-left: 1.2rem; }

    header { display: flex; justify-content: space-between; gap: 2rem; }
    .vessel { font-size: 1.25rem; font-weight: 600; }
    .brand { flex: none; text-align: right; }
    .brand p { color: ${COLORS.accent}; font-size: 1.4rem; font-weight: 700; line-height: 2; }
    .brand svg { height: 1.9rem; width: 1.9rem; vertical-align: middle; fill: currentColor; }

    table { border-collapse: collapse; font-variant-numeric: tabular-nums; }
    th, td { text-align: right; white-space: nowrap; }

    .result { display: flex; align-items: center; justify-content: space-between; }
    .result { padding: 1rem 1.3rem; border-radius: 8px; background: ${COLORS[`${verdictTone}Tint`]}; }
    .result h2 { color: ${COLORS[verdictTone]}; font-size: 1.6rem; margin: 0; }
    .result td { padding-left: 2rem; font-size: 1.25rem; font-weight: 600; }

    dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 0.7rem 1rem; }
    dd { font-weight: 600; }

    .tanks { width: 100%; }
    .tanks tr { border-bottom: 1px solid ${COLORS.border}; }
    .tanks th, .tanks td { padding: 0.25rem 0 0.25rem 0.8rem; }
    .tanks .name { padding-left: 0; text-align: left; white-space: normal; }
    .tanks .time { text-align: left; }
    .tanks .total { border-bottom: none; font-weight: 700; }

    figure svg { display: block; width: 100%; }
    text { fill: ${COLORS.muted}; font-size: 9px; }
    .centered { text-anchor: middle; }
    .grid { stroke: ${COLORS.border}; }
    .gap { fill: ${COLORS.background}; }
    .area { fill: ${COLORS.accentTint}; }
    .declared { stroke: ${COLORS.muted}; stroke-dasharray: 4 4; }
    .level { fill: none; stroke: ${COLORS.accent}; stroke-width: 1.6; stroke-linecap: round; }
    .drop { fill: ${COLORS.warning}; stroke: ${COLORS.card}; }

    footer { display: flex; gap: 4rem; margin-top: 5rem; break-inside: avoid; }
    footer p { flex: 1; padding-top: 0.3rem; border-top: 1px solid; }
  `;
  return html`<style>
    ${{ markup: stylesheet }}
  </style>`;
}
