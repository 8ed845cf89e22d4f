import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeContext } from '@/theme/ThemeContext';
import { BOUNDS_MARGIN, type MapViewProps } from '../mapView';
import { listBoundsDiagonal } from './googleMapGeometry';
import { GoogleMapLayers } from './GoogleMapLayers';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';

/** On Android a `mapPadding` update cancels a camera animation, so it must be applied first. */
const FIT_DELAY_MS = 100;

const EDGE_PADDING = {
  top: BOUNDS_MARGIN,
  right: BOUNDS_MARGIN,
  bottom: BOUNDS_MARGIN,
  left: BOUNDS_MARGIN,
};

type GoogleMapProps = Omit<MapViewProps, 'isScreenFocused'> & {
  /** Read once, on mount. */
  savedCamera: Camera | undefined;
  onCameraIdle: (camera: Camera) => void;
};

export function GoogleMap({
  cameraBounds,
  padding: { top, bottom },
  savedCamera,
  onCameraIdle,
  onGestureStart,
  onLoad,
  ...layerProps
}: GoogleMapProps): ReactNode {
  const colorScheme = use(ThemeContext);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [initialCamera] = useState(savedCamera);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    // Android throws when the padding leaves no area, as it does before the first layout.
    const hasVisibleArea = height - top - bottom > 2 * BOUNDS_MARGIN;
    if (!isReady || !hasVisibleArea || !cameraBounds) return;

    const timer = setTimeout(() => {
      mapRef.current?.fitToCoordinates(listBoundsDiagonal(cameraBounds), {
        edgePadding: EDGE_PADDING,
        animated: hasFittedRef.current && !isMotionReduced,
      });
      hasFittedRef.current = true;
    }, FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cameraBounds, isReady, height, top, bottom, isMotionReduced]);

  async function reportCamera(): Promise<void> {
    // The call rejects when the map is unmounted before it answers.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera) onCameraIdle(camera);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // It keeps the Google logo visible. Android crashes on an update before the map is ready.
      mapPadding={isReady ? { top, right: 0, bottom, left: 0 } : undefined}
      // Android reads `userInterfaceStyle` only once, so the theme comes from `customMapStyle`.
      userInterfaceStyle="light"
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart()}
      onRegionChangeComplete={reportCamera}
    >
      <GoogleMapLayers {...layerProps} />
    </MapView>
  );
}
