import { geoArea, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import topology from 'world-atlas/land-10m.json';
import { FULL_CIRCLE_DEG } from '@/utils/map/geoBounds';
import { worldProjection, type Size, type Viewport } from './mapViewport';

const WORLD_OFFSETS = [-FULL_CIRCLE_DEG, 0, FULL_CIRCLE_DEG];
const HEMISPHERE_AREA = 2 * Math.PI;

const worldPath = geoPath(worldProjection);

const landmasses = feature(topology, topology.objects.land)
  .features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  )
  .map((coordinates) => ({ type: 'Polygon' as const, coordinates }))
  // Three islets have a reversed winding order and would cover the globe.
  .filter((polygon) => geoArea(polygon) < HEMISPHERE_AREA)
  .map((polygon) => {
    let path: Path2D | undefined;
    return {
      bounds: worldPath.bounds(polygon),
      getPath: () => (path ??= new Path2D(worldPath(polygon) ?? '')),
    };
  });

/** Fills the landmasses that `viewport` shows. Each path is built once, when it is first visible. */
export function drawLand(context: CanvasRenderingContext2D, viewport: Viewport, size: Size): void {
  const { scale, y } = viewport;
  for (const worldOffset of WORLD_OFFSETS) {
    const x = viewport.x + worldOffset * scale;
    context.setTransform(new DOMMatrix().scale(devicePixelRatio).translate(x, y).scale(scale));

    for (const { bounds, getPath } of landmasses) {
      const [[left, top], [right, bottom]] = bounds;
      const overlapsWidth = right * scale + x > 0 && left * scale + x < size.width;
      const overlapsHeight = bottom * scale + y > 0 && top * scale + y < size.height;
      if (overlapsWidth && overlapsHeight) context.fill(getPath());
    }
  }
}
