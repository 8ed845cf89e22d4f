// Renders the real react-native-maps components. Only their native modules and commands are mocked.
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getGoogleMapView } from '@/services/native/GoogleMapView';
import { ThemeContext } from '@/theme/ThemeContext';

const mockFitToCoordinates = jest.fn();

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: true } } },
}));
jest.mock('react-native', () => {
  const ReactNative = jest.requireActual('react-native');
  ReactNative.UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
  ReactNative.NativeModules.RNMapsAirModule = { getCamera: async () => ({ zoom: 12 }) };
  return ReactNative;
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  dispatchCommand(_view, command, [coordinatesJson]) {
    if (command === 'fitToCoordinates') mockFitToCoordinates(JSON.parse(coordinatesJson));
  },
}));

const NATIVE_NAMES = Platform.select({
  ios: {
    map: 'RNMapsGoogleMapView',
    marker: 'AIRGoogleMapMarker',
    polyline: 'AIRGoogleMapPolyline',
  },
  android: { map: 'RNMapsMapView', marker: 'RNMapsMarker', polyline: 'RNMapsPolyline' },
});

beforeEach(() => {
  jest.useFakeTimers();
  mockFitToCoordinates.mockClear();
});

function createMapElement({ colorScheme = 'light', ...props } = {}) {
  const MapView = getGoogleMapView();
  return (
    <ThemeContext value={colorScheme}>
      <MapView
        vesselMarkers={[]}
        trackSegments={[]}
        selectionMarkers={[]}
        cameraBounds={null}
        padding={{ top: 100, bottom: 140 }}
        isScreenFocused
        {...props}
      />
    </ThemeContext>
  );
}

export function renderMap(props?) {
  render(createMapElement(props), { createNodeMock: () => ({}) });
}

export function updateMap(props?) {
  screen.rerender(createMapElement(props));
}

export function listNativeViews(kind) {
  return screen.UNSAFE_root.findAll((node) => node.type === NATIVE_NAMES[kind]);
}

export function getNativeProps(kind) {
  return listNativeViews(kind)[0].props;
}

export function emitMapEvent(name, nativeEvent = {}) {
  return act(async () => getNativeProps('map')[name]({ nativeEvent }));
}

export function emitLayout(height = 800) {
  return emitMapEvent('onLayout', { layout: { width: 390, height } });
}

export async function renderReadyMap(props?) {
  renderMap(props);
  await emitLayout();
  await emitMapEvent('onMapReady');
}

/** Returns the coordinates of each native `fitToCoordinates` command, delayed ones included. */
export function listFitCommands() {
  act(() => jest.runOnlyPendingTimers());
  return mockFitToCoordinates.mock.calls.map(([coordinates]) => coordinates);
}
