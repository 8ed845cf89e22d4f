import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '@/theme/markerImages';
import type { MapMarker } from '../mapView';
import { toLatLng } from './googleMapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type GoogleMapMarkerProps = {
  marker: MapMarker;
  zIndex?: number;
  onPress: (vesselId: string) => void;
};

/** An image instead of a child view, which Android clips. */
export function GoogleMapMarker({ marker, zIndex, onPress }: GoogleMapMarkerProps): ReactNode {
  const source = MARKER_IMAGES[marker.imageName];
  // Android ignores `icon`. iOS draws `image` as a view, which needs `tracksViewChanges`.
  const imageProps = Platform.OS === 'ios' ? { icon: source } : { image: source };

  return (
    <Marker
      {...imageProps}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.coordinate)}
      rotation={marker.rotationDeg}
      flat
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      onPress={() => onPress(marker.vesselId)}
    />
  );
}
