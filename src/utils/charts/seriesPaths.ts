import { area, line } from 'd3-shape';

/** A null value breaks the line. */
export type SeriesPoint = { timestampMs: number; value: number | null };

type Plot = {
  timeScale: (timestampMs: number) => number;
  valueScale: (value: number) => number;
  /** The y coordinate down to which the area is filled. */
  bottom: number;
};

export function hasValue(point: SeriesPoint): boolean {
  return point.value !== null;
}

/** Returns the SVG path data of the line through `points` and of the area below it. */
export function buildSeriesPaths(
  points: SeriesPoint[],
  { timeScale, valueScale, bottom }: Plot,
): { linePath: string; areaPath: string } {
  const getX = (point: SeriesPoint): number => timeScale(point.timestampMs);
  const getY = (point: SeriesPoint): number => valueScale(point.value ?? 0);

  return {
    linePath: line(getX, getY).defined(hasValue)(points) ?? '',
    areaPath: area(getX, bottom, getY).defined(hasValue)(points) ?? '',
  };
}
