import { pairs } from 'd3-array';
import type { Schema } from '@/api/types';
import { MS_PER_MINUTE, toEpochMs, type TimeSpan } from '@/utils/time/instants';
import type { SeriesPoint } from './seriesPaths';

/** Gives a session that has just started a time axis with at least two ticks. */
const MIN_SPAN_MS = 2 * MS_PER_MINUTE;

type PlottedCurve = TimeSpan & {
  points: SeriesPoint[];
  gaps: TimeSpan[];
  drops: { timestampMs: number; value: number }[];
};

/** Prepares `curve` for a chart whose values are in the unit that `convertLevel` returns. */
export function plotLevelCurve(
  curve: Schema<'LevelCurvePoint'>[],
  convertLevel: (levelM3: number) => number,
): PlottedCurve {
  const points = curve.map((point) => ({
    ...point,
    timestampMs: toEpochMs(point.ts),
    value: convertLevel(point.level_m3),
  }));
  const startMs = points[0]?.timestampMs ?? 0;

  return {
    startMs,
    endMs: Math.max(startMs + MIN_SPAN_MS, points.at(-1)?.timestampMs ?? 0),
    points: points.flatMap((point): SeriesPoint[] =>
      point.follows_gap ? [{ timestampMs: point.timestampMs - 1, value: null }, point] : [point],
    ),
    gaps: pairs(points)
      .filter(([, point]) => point.follows_gap)
      .map(([before, after]) => ({ startMs: before.timestampMs, endMs: after.timestampMs })),
    drops: points.filter((point) => point.is_drop),
  };
}
