import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { FillColor } from '@/components/ui/colorClasses';
import { useColors } from '@/theme/ThemeContext';
import { findIndexRanges } from '@/utils/charts/indexRanges';
import { buildSeriesPaths, hasValue, type SeriesPoint } from '@/utils/charts/seriesPaths';
import { PLOT_BOTTOM, type LinearScale } from './chartLayout';

const DENSE_POINT_COUNT = 120;
const WIDE_STROKE_RATIO = 2;

export type Series = {
  color: FillColor;
  appearance: 'area' | 'line' | 'dashed';
  points: SeriesPoint[];
  /** Keeps the line visible under a later series with the same values. */
  isWide?: boolean;
};

type SeriesPathProps = { series: Series; timeScale: LinearScale; valueScale: LinearScale };

export function SeriesPath({ series, timeScale, valueScale }: SeriesPathProps): ReactNode {
  const color = useColors()[series.color];
  const gradientId = useId();
  const { linePath, areaPath } = buildSeriesPaths(series.points, {
    timeScale,
    valueScale,
    bottom: PLOT_BOTTOM,
  });
  const strokeWidth = series.points.length > DENSE_POINT_COUNT ? 1.5 : 2;
  // A point without a neighbour has no line segment to show it.
  const isolatedPoints = findIndexRanges(series.points, hasValue)
    .filter(({ startIndex, endIndex }) => endIndex - startIndex === 1)
    .flatMap(({ startIndex, endIndex }) => series.points.slice(startIndex, endIndex));

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {series.appearance === 'area' && <Path d={areaPath} fill={`url(#${gradientId})`} />}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={series.isWide ? strokeWidth * WIDE_STROKE_RATIO : strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={series.appearance === 'dashed' ? '4 5' : undefined}
      />
      {isolatedPoints.map(({ timestampMs, value }) => (
        <Circle
          key={timestampMs}
          cx={timeScale(timestampMs)}
          cy={valueScale(value ?? 0)}
          r={2.5}
          fill={color}
        />
      ))}
    </>
  );
}
