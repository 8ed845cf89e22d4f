import {
  emitLayout,
  emitMapEvent,
  getNativeProps,
  listFitCommands,
  listNativeViews,
  renderMap,
  renderReadyMap,
  updateMap,
} from '../support/googleMap';

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getGoogleMapView } from '@/services/native/GoogleMapView';

const cameraBounds = { south: -18, north: 22, west: 178, east: 202 };

describe('availability', () => {
  it('offers no map when only the other platform has a key', () => {
    const hasGoogleMapsKey = { ios: true, android: true, [Platform.OS]: false };
    const extra = jest.replaceProperty(Constants.expoConfig, 'extra', { hasGoogleMapsKey });

    const MapView = getGoogleMapView();
    extra.restore();

    expect(MapView).toBeNull();
  });

  it('reports a load when the tiles are drawn, not when the map is ready', async () => {
    const onLoad = jest.fn();
    await renderReadyMap({ onLoad });
    expect(onLoad).not.toHaveBeenCalled();

    await emitMapEvent('onMapLoaded');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('does not fit before the map is ready', async () => {
    renderMap({ cameraBounds });

    await emitLayout();

    expect(listFitCommands()).toEqual([]);
  });

  it('does not fit before layout', async () => {
    renderMap({ cameraBounds });

    await emitMapEvent('onMapReady');

    expect(listFitCommands()).toEqual([]);
  });

  it('does not fit when the padding covers the map', async () => {
    await renderReadyMap({ cameraBounds, padding: { top: 300, bottom: 500 } });

    expect(listFitCommands()).toEqual([]);
  });

  it('does not fit without bounds', async () => {
    await renderReadyMap({ cameraBounds: null });

    expect(listFitCommands()).toEqual([]);
  });

  it('fits eastwards across the antimeridian', async () => {
    await renderReadyMap({ cameraBounds });

    expect(listFitCommands()).toEqual([
      [
        { latitude: -18, longitude: 178 },
        { latitude: -8, longitude: -176 },
        { latitude: 2, longitude: -170 },
        { latitude: 12, longitude: -164 },
        { latitude: 22, longitude: -158 },
      ],
    ]);
  });

  it.each([
    ['unchanged', 140, 1],
    ['larger', 400, 2],
  ])(
    'after a render with %s padding (%i) has fitted %i times',
    async (_description, bottom, fitCount) => {
      await renderReadyMap({ cameraBounds, padding: { top: 100, bottom: 140 } });
      expect(listFitCommands()).toHaveLength(1);

      updateMap({ cameraBounds, padding: { top: 100, bottom } });

      expect(listFitCommands()).toHaveLength(fitCount);
    },
  );

  it.each([
    [true, 1],
    [false, 0],
  ])('reports a move with isGesture %s as %i gestures', async (isGesture, callCount) => {
    const onGestureStart = jest.fn();
    await renderReadyMap({ onGestureStart });

    await emitMapEvent('onRegionChangeStart', { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(callCount);
  });
});

describe('appearance', () => {
  it('withholds the padding until the map is ready', () => {
    renderMap();

    expect(getNativeProps('map').mapPadding).toBeUndefined();
  });

  it('keeps the Google logo above the covered area', async () => {
    await renderReadyMap({ padding: { top: 100, bottom: 140 } });

    expect(getNativeProps('map').mapPadding).toEqual({ top: 100, right: 0, bottom: 140, left: 0 });
  });

  it('hides the directions toolbar', () => {
    renderMap();

    expect(getNativeProps('map').toolbarEnabled).toBe(false);
  });

  it('changes the theme without relying on userInterfaceStyle', async () => {
    await renderReadyMap({ colorScheme: 'light' });

    updateMap({ colorScheme: 'dark' });

    expect(getNativeProps('map').userInterfaceStyle).toBe('light');
    expect(getNativeProps('map').customMapStyleString).toContain('#06121B');
  });
});

describe('on a hidden screen', () => {
  it('is unmounted only on Android', async () => {
    await renderReadyMap();

    updateMap({ isScreenFocused: false });

    expect(listNativeViews('map').length).toBe(Platform.select({ android: 0, ios: 1 }));
  });

  it('passes the last camera only to a remounted map', async () => {
    await renderReadyMap();
    await emitMapEvent('onRegionChangeComplete');

    updateMap({ isScreenFocused: false });
    updateMap({ isScreenFocused: true });

    expect(getNativeProps('map').initialCamera).toEqual(
      Platform.select({ android: { zoom: 12 }, ios: undefined }),
    );
  });
});
