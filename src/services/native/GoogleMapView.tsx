import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Camera } from 'react-native-maps';
import type { MapViewProps } from '../mapView';
import type { Services } from '../services';
import { GoogleMap } from './GoogleMap';

/** Returns null in a build without a key, where mounting the map crashes the process. */
export function getGoogleMapView(): Services['MapView'] {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] ? GoogleMapView : null;
}

function GoogleMapView({ isScreenFocused, ...props }: MapViewProps): ReactNode {
  const [savedCamera, setSavedCamera] = useState<Camera>();

  // Android detaches a hidden screen, and a reattached map restores outdated markers and lines.
  if (Platform.OS === 'android' && !isScreenFocused) return null;
  return <GoogleMap {...props} savedCamera={savedCamera} onCameraIdle={setSavedCamera} />;
}
