import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useColors } from '@/theme/ThemeContext';
import { createTimeTicks } from '@/utils/charts/timeTicks';
import type { TimeSpan } from '@/utils/time/instants';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { createValueAxis, PLOT_RIGHT_MARGIN } from './chartLayout';
import { GapBand } from './GapBand';
import { ReferenceLine } from './ReferenceLine';
import { SeriesPath, type Series } from './SeriesPath';
import { TimeMarker } from './TimeMarker';

const TIME_TICK_COUNT = 5;

type TimeSeriesChartProps = TimeSpan & {
  /** Spoken in place of the chart. */
  summary: string;
  /** Values are in the displayed unit. The cursor lists the series that have a point at its time. */
  series: Series[];
  formatValue: (value: number) => string;
  /** A value that the axis must include, such as 0 for a flow. */
  baseline?: number;
  gaps?: TimeSpan[];
  referenceLine?: { value: number; label: string };
  timeMarker?: { timestampMs: number; label: string };
  warningMarkers?: { timestampMs: number; value: number }[];
};

export function TimeSeriesChart({
  startMs,
  endMs,
  summary,
  series,
  formatValue,
  baseline,
  gaps = [],
  referenceLine,
  timeMarker,
  warningMarkers = [],
}: TimeSeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);

  const allPoints = series.flatMap(({ points }) => points);
  const values = [...allPoints.map(({ value }) => value), baseline, referenceLine?.value];
  const valueAxis = createValueAxis(
    values.filter((value) => typeof value === 'number'),
    formatter.formatNumber,
  );
  const { scale: valueScale, plotLeft } = valueAxis;
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const timeScale = scaleLinear([startMs, endMs], [plotLeft, plotRight]).clamp(true);
  const timeTicks = createTimeTicks(startMs, endMs, TIME_TICK_COUNT, formatter);

  function renderCursor(touchedX: number): ReactNode {
    const touchedMs = timeScale.invert(touchedX);
    const cursorMs = least(allPoints, (point) =>
      Math.abs(point.timestampMs - touchedMs),
    )?.timestampMs;
    if (cursorMs === undefined) return null;

    const rows = series.flatMap(({ color, points }) => {
      const value = points.find((point) => point.timestampMs === cursorMs)?.value;
      if (value === undefined) return [];
      return { color, text: value === null ? t('common.noData') : formatValue(value) };
    });
    return (
      <ChartCursor
        x={timeScale(cursorMs)}
        chartWidth={width}
        title={formatter.formatDayAndTime(cursorMs)}
        rows={rows}
      />
    );
  }

  return (
    <ChartFrame
      summary={summary}
      width={width}
      valueAxis={valueAxis}
      horizontalTicks={timeTicks.map(({ timestampMs, label }) => ({
        x: timeScale(timestampMs),
        label,
      }))}
      renderCursor={renderCursor}
      onWidthChange={setWidth}
    >
      {gaps.map((gap) => (
        <GapBand key={gap.startMs} left={timeScale(gap.startMs)} right={timeScale(gap.endMs)} />
      ))}
      {series.map((plottedSeries, index) => (
        <SeriesPath
          key={index}
          series={plottedSeries}
          timeScale={timeScale}
          valueScale={valueScale}
        />
      ))}
      {referenceLine && (
        <ReferenceLine
          left={plotLeft}
          right={plotRight}
          y={valueScale(referenceLine.value)}
          label={referenceLine.label}
        />
      )}
      {timeMarker && (
        <TimeMarker
          x={timeScale(timeMarker.timestampMs)}
          chartWidth={width}
          label={timeMarker.label}
        />
      )}
      {warningMarkers.map(({ timestampMs, value }, index) => (
        <Circle
          key={index}
          cx={timeScale(timestampMs)}
          cy={valueScale(value)}
          r={5}
          fill={colors.warning}
          stroke={colors.card}
          strokeWidth={2}
        />
      ))}
    </ChartFrame>
  );
}
