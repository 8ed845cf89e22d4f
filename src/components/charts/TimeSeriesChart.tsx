import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Text as SvgText } from 'react-native-svg';
import { useFormatter } from '@/hooks/useFormatter';
import { useColors } from '@/theme/ThemeContext';
import { createTimeTicks } from '@/utils/timeTicks';
import { ChartFrame } from './ChartFrame';
import { AXIS_FONT_SIZE, createValueAxis, PLOT_BOTTOM, PLOT_TOP } from './chartLayout';
import { ChartTooltip } from './ChartTooltip';
import { GapBand } from './GapBand';
import { SeriesPath, type Series } from './SeriesPath';

const MIN_TICK_SPACING = 56;

type TimeSpan = { startMs: number; endMs: number };

type TimeSeriesChartProps = TimeSpan & {
  /** Spoken in place of the chart. */
  summary: string;
  /** Values are in the displayed unit. Several series share their timestamps. */
  series: Series[];
  formatValue: (value: number) => string;
  /** A value that the axis must include, such as 0 for a flow. */
  baseline?: number;
  gaps?: TimeSpan[];
  referenceLine?: { value: number; label: string };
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
  warningMarkers = [],
}: TimeSeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number | null>(null);

  const allPoints = series.flatMap(({ points }) => points);
  const values = [...allPoints.map(({ value }) => value), baseline, referenceLine?.value];
  const valueAxis = createValueAxis(
    values.filter((value) => typeof value === 'number'),
    formatter.formatNumber,
  );
  const { scale: valueScale, plotLeft } = valueAxis;
  const timeScale = scaleLinear([startMs, endMs], [plotLeft, width - 1]).clamp(true);
  const maxTickCount = Math.max(2, Math.floor((width - plotLeft) / MIN_TICK_SPACING));
  const timeTicks = createTimeTicks(startMs, endMs, maxTickCount, formatter);

  const cursorMs =
    touchedX === null
      ? undefined
      : least(allPoints, (point) => Math.abs(timeScale(point.timestampMs) - touchedX))?.timestampMs;
  const tooltip = cursorMs !== undefined && (
    <ChartTooltip
      x={timeScale(cursorMs)}
      chartWidth={width}
      title={formatter.formatDayAndTime(cursorMs)}
      rows={series.map(({ color, points }) => {
        const value = points.find((point) => point.timestampMs === cursorMs)?.value ?? null;
        return { color, text: value === null ? t('common.noData') : formatValue(value) };
      })}
    />
  );

  return (
    <ChartFrame
      summary={summary}
      width={width}
      valueAxis={valueAxis}
      horizontalTicks={timeTicks.map(({ timestampMs, label }) => ({
        x: timeScale(timestampMs),
        label,
      }))}
      tooltip={tooltip}
      onWidthChange={setWidth}
      onTouch={setTouchedX}
    >
      {gaps.map((gap) => (
        <GapBand key={gap.startMs} left={timeScale(gap.startMs)} right={timeScale(gap.endMs)} />
      ))}
      {series.map((oneSeries, index) => (
        <SeriesPath key={index} series={oneSeries} timeScale={timeScale} valueScale={valueScale} />
      ))}
      {referenceLine && (
        <>
          <Line
            x1={plotLeft}
            x2={width}
            y1={valueScale(referenceLine.value)}
            y2={valueScale(referenceLine.value)}
            stroke={colors.muted}
            strokeDasharray="4 4"
          />
          <SvgText
            x={plotLeft + 2}
            y={valueScale(referenceLine.value) + 14}
            fontSize={AXIS_FONT_SIZE}
            fill={colors.muted}
          >
            {referenceLine.label}
          </SvgText>
        </>
      )}
      {warningMarkers.map(({ timestampMs, value }, index) => (
        <Circle
          key={index}
          cx={timeScale(timestampMs)}
          cy={valueScale(value)}
          r={5.5}
          fill={colors.warning}
          stroke={colors.card}
          strokeWidth={2}
        />
      ))}
      {cursorMs !== undefined && (
        <Line
          x1={timeScale(cursorMs)}
          x2={timeScale(cursorMs)}
          y1={PLOT_TOP}
          y2={PLOT_BOTTOM}
          stroke={colors.foreground}
        />
      )}
    </ChartFrame>
  );
}
