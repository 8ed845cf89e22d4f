import { Platform } from 'react-native';
import { getNativeProps, listNativeViews, renderReadyMap, updateMap } from '../support/googleMap';

function buildMarker(vesselId, overrides = {}) {
  const coordinate = { lat: -5.8, lon: 106.84 };
  return {
    vesselId,
    label: vesselId,
    coordinate,
    imageName: 'underWay',
    rotationDeg: 153,
    ...overrides,
  };
}

/** 111 km along the equator, across the antimeridian. */
const solidSegment = {
  coordinates: [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ],
  isGap: false,
};
const gapSegment = { ...solidSegment, isGap: true };

const isMounted = (marker) => listNativeViews('marker').includes(marker);

it('draws a marker as a flat, centred, rotated image without a child view', async () => {
  await renderReadyMap({ vesselMarkers: [buildMarker('a')] });

  const { children, ref: _ref, ...props } = getNativeProps('marker');
  expect(children).toBeUndefined();
  expect(props).toMatchObject({
    [Platform.select({ ios: 'icon', android: 'image' })]: expect.anything(),
    coordinate: { latitude: -5.8, longitude: 106.84 },
    rotation: 153,
    flat: true,
    anchor: { x: 0.5, y: 0.5 },
  });
});

it('reports the vessel of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await renderReadyMap({ vesselMarkers: [buildMarker('a'), buildMarker('b')], onMarkerPress });

  listNativeViews('marker')[1].props.onPress({ nativeEvent: {} });

  expect(onMarkerPress.mock.calls).toEqual([['b']]);
});

it('keeps a marker mounted when its vessel moves', async () => {
  await renderReadyMap({ vesselMarkers: [buildMarker('a')] });
  const [marker] = listNativeViews('marker');

  updateMap({ vesselMarkers: [buildMarker('a', { coordinate: { lat: 1, lon: 2 } })] });

  expect(isMounted(marker)).toBe(true);
});

it('never inserts a vessel before a mounted marker', async () => {
  await renderReadyMap({ vesselMarkers: [buildMarker('b')] });
  const [marker] = listNativeViews('marker');

  updateMap({ vesselMarkers: [buildMarker('a'), buildMarker('b')] });

  expect(isMounted(marker)).toBe(false);
});

it('never inserts a track segment before a mounted marker', async () => {
  const selectionMarkers = [buildMarker('a')];
  await renderReadyMap({ selectionMarkers, trackSegments: [solidSegment] });
  const [marker] = listNativeViews('marker');

  updateMap({ selectionMarkers, trackSegments: [solidSegment, gapSegment] });

  expect(isMounted(marker)).toBe(false);
});

it('dashes only a gap, in metres on iOS and in pixels on Android', async () => {
  await renderReadyMap({ trackSegments: [solidSegment, gapSegment] });

  expect(listNativeViews('polyline').map(({ props }) => props.lineDashPattern)).toEqual([
    undefined,
    Platform.select({ ios: [9266, 9266], android: [12, 12] }),
  ]);
});

it('gives a gap without movement a positive dash length', async () => {
  const berth = { lat: -6.1, lon: 106.88 };

  await renderReadyMap({ trackSegments: [{ coordinates: [berth, berth], isGap: true }] });

  expect(getNativeProps('polyline').lineDashPattern[0]).toBeGreaterThan(0);
});

it('unmounts the polyline of an empty track', async () => {
  await renderReadyMap({ trackSegments: [solidSegment] });

  updateMap({ trackSegments: [] });

  expect(listNativeViews('polyline').length).toBe(0);
});
