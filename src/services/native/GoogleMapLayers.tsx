import { Fragment, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import { useColors } from '@/theme/ThemeContext';
import { TRACK_STROKE_WIDTH, type MapLayers, type MapViewProps } from '../mapView';
import { getDashPattern, toLatLng } from './googleMapGeometry';
import { GoogleMapMarker } from './GoogleMapMarker';

type GoogleMapLayersProps = MapLayers & Pick<MapViewProps, 'onMarkerPress'>;

/**
 * On Android a child inserted before a sibling overwrites that sibling's native entry, which then
 * stays on the map. The fragment keys turn every insertion into a remount of the trailing children.
 * `zIndex` ascends for the same reason: React Native orders children by it.
 */
export function GoogleMapLayers({
  vesselMarkers,
  trackSegments,
  selectionMarkers,
  onMarkerPress,
}: GoogleMapLayersProps): ReactNode {
  const colors = useColors();
  const vesselsKey = vesselMarkers.map(({ vesselId }) => vesselId).join();
  const selectionKey = [selectionMarkers.length, ...trackSegments.map(({ isGap }) => isGap)].join();

  return (
    <Fragment key={vesselsKey}>
      {vesselMarkers.map((marker) => (
        <GoogleMapMarker key={marker.vesselId} marker={marker} onPress={onMarkerPress} />
      ))}
      <Fragment key={selectionKey}>
        {trackSegments.map(({ coordinates, isGap }, index) => (
          <Polyline
            key={index}
            coordinates={coordinates.map(toLatLng)}
            strokeColor={colors.accent}
            strokeWidth={TRACK_STROKE_WIDTH}
            // With a round cap Android draws dots instead of dashes.
            lineCap="butt"
            lineDashPattern={isGap ? getDashPattern(coordinates) : undefined}
          />
        ))}
        {selectionMarkers.map((marker, index) => (
          <GoogleMapMarker key={index} marker={marker} zIndex={index + 1} onPress={onMarkerPress} />
        ))}
      </Fragment>
    </Fragment>
  );
}
