declare module 'world-atlas/land-10m.json' {
  import type { feature } from 'topojson-client';

  type GeometryCollection = Extract<Parameters<typeof feature>[1], { type: 'GeometryCollection' }>;

  const topology: Parameters<typeof feature>[0] & { objects: { land: GeometryCollection } };
  export default topology;
}
