import { buildMapLayers } from '@/utils/map/mapLayers';
import { getMinutesAgo } from '../../dev/api/fixtures/time';
import { buildTrackPoint } from '../../dev/api/fixtures/tracks';
import { buildVessel } from '../../dev/api/fixtures/vessels';

/** The vessel is at longitude 9. */
function buildLayers({ status = 'online', points = [], ...positionFields }) {
  const position = { ...buildVessel().position, lon: 9, ...positionFields };
  const vessel = buildVessel({ status, position });
  return buildMapLayers([vessel], vessel, points);
}

function listSegments(points) {
  return buildLayers({ points }).trackSegments.map(({ coordinates, isGap }) => ({
    longitudes: coordinates.map(({ lon }) => lon),
    isGap,
  }));
}

it.each([
  ['under way', { sog_kn: 9.4, cog_deg: 153 }, 'underWay', 153],
  ['moored', { sog_kn: 0.2, cog_deg: 153 }, 'online', 0],
  ['without a course', { sog_kn: null, cog_deg: null }, 'online', 0],
  ['stale', { status: 'stale' }, 'stale', 0],
  ['online with a position 11 minutes old', { ts: getMinutesAgo(11) }, 'stale', 0],
  ['offline', { status: 'offline' }, 'offline', 0],
])('marks a vessel that is %s', (_description, fields, imageName, rotationDeg) => {
  expect(buildLayers(fields).vesselMarkers).toMatchObject([{ imageName, rotationDeg }]);
});

it('draws nothing for a vessel without a position', () => {
  const vessel = buildVessel({ position: null });

  expect(buildMapLayers([vessel], vessel, [])).toEqual({
    vesselMarkers: [],
    trackSegments: [],
    selectionMarkers: [],
  });
});

it('draws the selected vessel above the start of its track', () => {
  const { selectionMarkers } = buildLayers({ points: [buildTrackPoint({ lon: 1 })] });

  expect(selectionMarkers).toMatchObject([
    { imageName: 'trackStart', coordinate: { lon: 1 } },
    { imageName: 'underWaySelected', coordinate: { lon: 9 } },
  ]);
});

it('splits the track into connected segments at its gaps', () => {
  const points = [false, false, true, true, false].map((followsGap, lon) =>
    buildTrackPoint({ lon, follows_gap: followsGap }),
  );

  expect(listSegments(points)).toEqual([
    { longitudes: [0, 1], isGap: false },
    { longitudes: [1, 2, 3], isGap: true },
    { longitudes: [3, 4], isGap: false },
  ]);
});

it.each([
  [60, false],
  [61, true],
])('joins a track that is %i minutes old to the marker with isGap %s', (ageMinutes, isGap) => {
  const points = [buildTrackPoint({ lon: 8, ts: getMinutesAgo(ageMinutes) })];

  expect(listSegments(points)).toEqual([{ longitudes: [8, 9], isGap }]);
});

it('draws no line for a single fix', () => {
  expect(listSegments([buildTrackPoint({ lon: 9 })])).toEqual([]);
});
