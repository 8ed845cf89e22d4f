import { area, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { FillColor } from '@/components/ui/colorClasses';
import { useColors } from '@/theme/ThemeContext';
import { PLOT_BOTTOM, type LinearScale } from './chartLayout';

/** A null value breaks the line. */
export type SeriesPoint = { timestampMs: number; value: number | null };

export type Series = {
  color: FillColor;
  appearance: 'area' | 'line' | 'dashed';
  points: SeriesPoint[];
};

type SeriesPathProps = { series: Series; timeScale: LinearScale; valueScale: LinearScale };

export function SeriesPath({ series, timeScale, valueScale }: SeriesPathProps): ReactNode {
  const color = useColors()[series.color];
  const gradientId = useId();
  const getX = (point: SeriesPoint): number => timeScale(point.timestampMs);
  const getY = (point: SeriesPoint): number => valueScale(point.value ?? 0);
  const hasValue = (point: SeriesPoint): boolean => point.value !== null;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {series.appearance === 'area' && (
        <Path
          d={area(getX, PLOT_BOTTOM, getY).defined(hasValue)(series.points) ?? ''}
          fill={`url(#${gradientId})`}
        />
      )}
      <Path
        d={line(getX, getY).defined(hasValue)(series.points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={series.appearance === 'dashed' ? '4 5' : undefined}
      />
    </>
  );
}
