import type { MarkerImageName } from '@/theme/markerImages';
import type { Coordinate, GeoBounds } from '@/utils/map/geoBounds';

/** The space between fitted bounds and the padding, in points. It keeps a marker on an edge whole. */
export const BOUNDS_MARGIN = 36;
export const TRACK_STROKE_WIDTH = 3;

export type MapMarker = {
  vesselId: string;
  label: string;
  coordinate: Coordinate;
  imageName: MarkerImageName;
  /** Clockwise from north. */
  rotationDeg: number;
};

/** At least two coordinates, joined the shorter way around the globe. A gap is dashed. */
export type TrackSegment = { coordinates: Coordinate[]; isGap: boolean };

/** In drawing order. */
export type MapLayers = {
  trackSegments: TrackSegment[];
  vesselMarkers: MapMarker[];
  /** The start of the track and the enlarged marker of the selected vessel. */
  selectionMarkers: MapMarker[];
};

/** A north-up map that fills its parent and only draws what it is given. */
export type MapViewProps = MapLayers & {
  /** Fitted when this object, the padding or the map's size changes. Null leaves the camera alone. */
  cameraBounds: GeoBounds | null;
  /** The heights that controls cover, in points. */
  padding: { top: number; bottom: number };
  /** False while another screen or tab hides the map's screen. */
  isScreenFocused: boolean;
  onMarkerPress: (vesselId: string) => void;
  /** The user began to pan or zoom. */
  onGestureStart: () => void;
  /** The base map is drawn. It can be called repeatedly, late or never. */
  onLoad: () => void;
};
