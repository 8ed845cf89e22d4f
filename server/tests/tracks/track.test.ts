import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { buildPosition, buildRecord, postBatch } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel, getDashboard } from '../support/vessels.js';

/** Posts `[minutesAgo, lat]` pairs along one meridian, where 0.1° is 6 nm. */
function postFixes(vessel, fixes) {
  const records = fixes.map(([minutesAgo, lat]) =>
    buildRecord(vessel, [buildPosition({ lat, sog_kn: 9.4 })], clock.getMinutesAgo(minutesAgo)),
  );
  return postBatch(vessel, records).expect(202);
}

async function getTrack(vessel, period = '24h') {
  return (await vessel.client.get(`${vessel.path}/track`).query({ period }).expect(200)).body;
}

async function listTrackLatitudes(vessel, period?) {
  return (await getTrack(vessel, period)).points.map((point) => point.lat);
}

describe('track', () => {
  it('lists fixes in timestamp order, whatever their arrival order', async () => {
    const vessel = await createVessel();
    await postFixes(vessel, [[0, 1.2]]);
    await postFixes(vessel, [[90, 1]]);

    expect((await getTrack(vessel)).points).toEqual([
      { ts: '2025-03-02T10:30:00.000Z', lat: 1, lon: 106.88, sog_kn: 9.4, follows_gap: false },
      { ts: '2025-03-02T12:00:00.000Z', lat: 1.2, lon: 106.88, sog_kn: 9.4, follows_gap: true },
    ]);
  });

  it('is empty, with no distance, for a vessel without fixes', async () => {
    expect(await getTrack(await createVessel())).toEqual({ points: [], distance_nm: null });
  });

  it("gives the period's distance", async () => {
    const vessel = await createVessel();

    await postFixes(
      vessel,
      range(11).map((index) => [index * 60, 1 + index / 10]),
    );

    expect((await getTrack(vessel)).distance_nm).toBeCloseTo(60.04, 2);
  });

  it.each([
    ['6h', 360],
    ['24h', 1440],
    ['7d', 10_080],
  ])('starts %s at the preceding 15-minute boundary', async (period, minutes) => {
    const vessel = await createVessel();
    clock.advanceMinutes(7);

    await postFixes(vessel, [
      [minutes + 8, 1],
      [minutes + 7, 1.001],
    ]);

    expect(await listTrackLatitudes(vessel, period)).toEqual([1.001]);
  });

  it('omits an outlier', async () => {
    const vessel = await createVessel();

    await postFixes(vessel, [
      [20, 40],
      [10, 1],
      [0, 1.02],
    ]);

    expect(await listTrackLatitudes(vessel)).toEqual([1, 1.02]);
  });

  it('includes a fix from a gateway clock that is ahead', async () => {
    const vessel = await createVessel();

    await postFixes(vessel, [[-4, 1]]);

    expect(await listTrackLatitudes(vessel)).toEqual([1]);
  });

  it('keeps the exact ends of a gap when it samples frequent fixes', async () => {
    const vessel = await createVessel();
    const minutesAgo = [...range(0, 5, 1 / 16), ...range(120, 125, 1 / 16)];
    await postFixes(
      vessel,
      minutesAgo.map((minutes) => [minutes, 1]),
    );

    const { points } = await getTrack(vessel, '7d');

    const gapIndex = points.findIndex((point) => point.follows_gap);
    expect(points.slice(gapIndex - 1, gapIndex + 1)).toMatchObject([
      { ts: '2025-03-02T10:00:00.000Z' },
      { ts: '2025-03-02T11:55:03.750Z' },
    ]);
  });

  it('rejects an unknown period', async () => {
    const { client, path } = await createVessel();

    expect((await client.get(`${path}/track?period=30d`)).status).toBe(422);
  });

  it('is hidden from another company', async () => {
    const { path } = await createVessel();
    const { client } = await createOwner();

    expect((await client.get(`${path}/track`)).status).toBe(404);
  });
});

describe('current position', () => {
  /** Posts one fix a minute, ending now. */
  function postLatitudes(vessel, latitudes) {
    return postFixes(vessel, [...latitudes.toReversed().entries()]);
  }

  it.each([
    ['ignores an outlier', [1, 1.001, 40], 1.001],
    ['ignores a run of four outliers', [1, 1, 1, 1, 1, 1.001, 40, 40, 40, 40], 1.001],
    ['takes the newer of two fixes that disagree', [1, 40], 40],
    ['follows five fixes that agree', [...Array(20).fill(1), ...Array(5).fill(40)], 40],
  ])('%s', async (_description, latitudes, expectedLat) => {
    const vessel = await createVessel();

    await postLatitudes(vessel, latitudes);

    expect((await getDashboard(vessel)).position.lat).toBe(expectedLat);
  });

  it("filters each vessel's fixes separately", async () => {
    const tug = await createVessel({ name: 'Kestrel Bay' });
    const supplyVessel = await createVessel({ owner: tug.owner, name: 'Sea Tern' });
    await postLatitudes(tug, [1, 1, 40]);
    await postLatitudes(supplyVessel, [40, 40, 40]);

    const response = await tug.client.get('/vessels');

    expect(response.body.items.map((vessel) => vessel.position.lat)).toEqual([1, 40]);
  });
});
