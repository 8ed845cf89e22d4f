import { scaleLinear } from 'd3-scale';
import { createValueAxis } from '@/components/charts/chartLayout';
import { plotLevelCurve } from '@/utils/charts/levelCurve';
import { buildSeriesPaths } from '@/utils/charts/seriesPaths';
import { createTimeTicks } from '@/utils/charts/timeTicks';
import { html, type Html } from '@/utils/text/html';
import type { StatementContext } from './statementContext';

const WIDTH = 700;
const MARGINS = { top: 8, right: 16, bottom: 18 };
const MAX_TIME_TICK_COUNT = 8;

/** The level curve in m³ as an SVG that is `height` units high. */
export function renderLevelChart(
  { session, formatter, t }: StatementContext,
  height: number,
): Html {
  const curve = plotLevelCurve(session.level_curve, (levelM3) => levelM3);
  const levels = [...session.level_curve.map((point) => point.level_m3), session.declared_level_m3];
  const { scale, ticks, plotLeft: left } = createValueAxis(levels, formatter.formatNumber);
  const [top, right, bottom] = [MARGINS.top, WIDTH - MARGINS.right, height - MARGINS.bottom];
  const levelScale = scale.range([bottom, top]);
  const timeScale = scaleLinear([curve.startMs, curve.endMs], [left, right]);

  const { linePath, areaPath } = buildSeriesPaths(curve.points, {
    timeScale,
    valueScale: levelScale,
    bottom,
  });
  const declaredY = levelScale(session.declared_level_m3);

  const levelTicks = ticks.map(
    ({ value, label }) =>
      html`<path class="grid" d="M${left} ${levelScale(value)}H${right}" />
        <text x="${left - 6}" y="${levelScale(value) + 3}" text-anchor="end">${label}</text>`,
  );
  const timeTicks = createTimeTicks(curve.startMs, curve.endMs, MAX_TIME_TICK_COUNT, formatter).map(
    ({ timestampMs, label }) =>
      html`<text x="${timeScale(timestampMs)}" y="${height - 4}" class="centered">${label}</text>`,
  );
  const gapBands = curve.gaps.map(({ startMs, endMs }) => {
    const [gapLeft, gapRight] = [timeScale(startMs), timeScale(endMs)];
    return html`<path class="gap" d="M${gapLeft} ${top}H${gapRight}V${bottom}H${gapLeft}Z" />`;
  });
  const dropMarkers = curve.drops.map(
    ({ timestampMs, value }) =>
      html`<circle
        class="drop"
        cx="${timeScale(timestampMs)}"
        cy="${levelScale(value)}"
        r="3.5"
      />`,
  );

  return html`<svg viewBox="0 0 ${WIDTH} ${height}">
    ${gapBands}
    <path class="area" d="${areaPath}" />
    ${levelTicks} ${timeTicks}
    <path class="declared" d="M${left} ${declaredY}H${right}" />
    <text x="${left + 4}" y="${declaredY + 11}">${t('bunkering.declared')}</text>
    <path class="level" d="${linePath}" />
    ${dropMarkers}
  </svg>`;
}
