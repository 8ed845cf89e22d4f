import { memo, useState, type CSSProperties, type ReactNode } from 'react';
import { Image, View, type LayoutChangeEvent } from 'react-native';
import { TRACK_STROKE_WIDTH, type MapMarker, type MapViewProps } from '@/services/mapView';
import { MARKER_IMAGE_SIZE, MARKER_IMAGES } from '@/theme/markerImages';
import { useColors } from '@/theme/ThemeContext';
import { wrapLongitude, type Coordinate } from '@/utils/map/geoBounds';
import { LandCanvas } from './LandCanvas';
import { projectToPixels, type Size } from './mapViewport';
import { useViewport } from './useViewport';

const MARKER_SIZE: Size = { width: MARKER_IMAGE_SIZE, height: MARKER_IMAGE_SIZE };
const MarkerImage = memo(Image);

/** Stands in for Google Maps with Natural Earth's coastline. */
export function CoastlineMapView(props: MapViewProps): ReactNode {
  const { trackSegments, vesselMarkers, selectionMarkers, onMarkerPress, onLoad } = props;
  const colors = useColors();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { viewport, gestureHandlers } = useViewport(props, size);
  const centerLon = (size.width / 2 - viewport.x) / viewport.scale;

  function storeSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }

  function projectLine(coordinates: Coordinate[]): string {
    let lon = centerLon;
    const points = coordinates.map((coordinate) => {
      lon = wrapLongitude(coordinate.lon, lon);
      return projectToPixels({ lat: coordinate.lat, lon }, viewport);
    });
    return points.join(' ');
  }

  function getMarkerStyle({ coordinate: { lat, lon }, rotationDeg }: MapMarker): CSSProperties {
    const [left, top] = projectToPixels({ lat, lon: wrapLongitude(lon, centerLon) }, viewport);
    return { position: 'absolute', left, top, translate: '-50% -50%', rotate: `${rotationDeg}deg` };
  }

  return (
    <View className="absolute inset-0 select-none overflow-clip" onLayout={storeSize}>
      {size.width > 0 && <LandCanvas viewport={viewport} size={size} onLoad={onLoad} />}
      <svg {...gestureHandlers} className="absolute size-full cursor-grab touch-none">
        {trackSegments.map(({ coordinates, isGap }, index) => (
          <polyline
            key={index}
            data-testid="track-segment"
            points={projectLine(coordinates)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={TRACK_STROKE_WIDTH}
            strokeLinejoin="round"
            strokeDasharray={isGap ? 4 : undefined}
          />
        ))}
      </svg>
      {vesselMarkers.map((marker) => (
        <button
          key={marker.vesselId}
          aria-label={marker.label}
          style={getMarkerStyle(marker)}
          onClick={() => onMarkerPress(marker.vesselId)}
        >
          <MarkerImage source={MARKER_IMAGES[marker.imageName]} style={MARKER_SIZE} />
        </button>
      ))}
      {selectionMarkers.map((marker) => (
        <div key={marker.imageName} className="pointer-events-none" style={getMarkerStyle(marker)}>
          <MarkerImage source={MARKER_IMAGES[marker.imageName]} style={MARKER_SIZE} />
        </div>
      ))}
    </View>
  );
}
