import { geoMercator } from 'd3-geo';
import { BOUNDS_MARGIN, type MapViewProps } from '@/services/mapView';
import type { Coordinate, GeoBounds } from '@/utils/map/geoBounds';

export type Size = { width: number; height: number };

/** Converts world units to pixels: multiply by `scale`, then add `x` and `y`. */
export type Viewport = { scale: number; x: number; y: number };

/** One world unit is one degree of longitude. */
export const worldProjection = geoMercator()
  .scale(180 / Math.PI)
  .translate([0, 0])
  .precision(0);

function projectLatitude(lat: number): number {
  return worldProjection([0, lat])?.[1] ?? 0;
}

/** A longitude beyond ±180 lands on the neighbouring copy of the world. */
export function projectToPixels({ lat, lon }: Coordinate, viewport: Viewport): [number, number] {
  return [lon * viewport.scale + viewport.x, projectLatitude(lat) * viewport.scale + viewport.y];
}

export function fitViewport(
  { south, north, west, east }: GeoBounds,
  size: Size,
  padding: MapViewProps['padding'],
): Viewport {
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  const visibleHeight = size.height - padding.top - padding.bottom;
  const scale = Math.min(
    Math.max(1, size.width - 2 * BOUNDS_MARGIN) / (east - west),
    Math.max(1, visibleHeight - 2 * BOUNDS_MARGIN) / (bottom - top),
  );
  return {
    scale,
    x: (size.width - (west + east) * scale) / 2,
    y: padding.top + (visibleHeight - (top + bottom) * scale) / 2,
  };
}

export function zoomViewport(
  { scale, x, y }: Viewport,
  factor: number,
  [originX, originY]: [number, number],
): Viewport {
  return {
    scale: scale * factor,
    x: originX + (x - originX) * factor,
    y: originY + (y - originY) * factor,
  };
}
