import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { loadEfficiencyDrift } from '../../src/consumption/efficiency/service.js';
import { buildPositionAt, postHistory, postRecords } from '../support/consumption.js';
import { buildFlow, buildRecord } from '../support/gateway.js';
import { clock, db } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

/** Posts a passage from 06:00 to 10:00 on `date`. */
function postPassage(vessel, date, options) {
  return postHistory(vessel, { from: `${date}T06:00Z`, to: `${date}T10:00Z`, ...options });
}

async function getSpeedProfile(vessel) {
  return (await vessel.client.get(`${vessel.path}/speed-profile`).expect(200)).body;
}

describe('speed profile', () => {
  it('gives litres per mile by speed and the effect of one knot less', async () => {
    const vessel = await createVessel();

    await postPassage(vessel, '2025-02-27', { speedKn: 11, flowLph: 275 });
    await postPassage(vessel, '2025-02-28', { speedKn: 10, flowLph: 200 });

    expect(await getSpeedProfile(vessel)).toMatchObject({
      bands: [
        { speed_kn: 10, duration_h: 4, l_per_nm: 20 },
        { speed_kn: 11, duration_h: 4, l_per_nm: 25 },
      ],
      one_knot_slower: { saved_fuel_l: 220, added_h: 0.4 },
      unavailable_reason: null,
    });
  });

  it.each([
    ['positions only', { speedKn: 10 }, 'no_flow_data'],
    ['flow only', { flowLph: 200 }, 'no_position_data'],
    ['a vessel at a berth', { speedKn: 0, flowLph: 20 }, 'no_steady_running'],
    ['a vessel under tow', { speedKn: 6, flowLph: 0 }, 'no_steady_running'],
    ['one speed', { speedKn: 10, flowLph: 200 }, 'no_slower_speed'],
  ])('names the reason for having no estimate with %s', async (_data, options, expectedReason) => {
    const vessel = await createVessel();

    await postPassage(vessel, '2025-02-28', options);

    expect(await getSpeedProfile(vessel)).toMatchObject({
      one_knot_slower: null,
      unavailable_reason: expectedReason,
    });
  });

  it('leaves out running at a changing speed', async () => {
    const vessel = await createVessel();
    const records = range(0, 240, 5).map((minute) => {
      const position = buildPositionAt(minute / 6, minute % 10 === 0 ? 8 : 12);
      const readings = [position, buildFlow(vessel.engine, 200)];
      return buildRecord(vessel, readings, clock.getMinutesAgo(240 - minute));
    });

    await postRecords(vessel, records);

    expect((await getSpeedProfile(vessel)).bands).toEqual([]);
  });

  it("leaves out a passage without one engine's meter", async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const passage = { speedKn: 10, flowLph: 100 };

    await postPassage(vessel, '2025-02-27', passage);
    await postPassage(vessel, '2025-02-28', { ...passage, engines: [vessel.engine] });

    expect((await getSpeedProfile(vessel)).bands).toMatchObject([{ duration_h: 4, l_per_nm: 20 }]);
  });
});

describe('loadEfficiencyDrift', () => {
  it('compares the last 14 days with the 60 before', async () => {
    const vessel = await createVessel();

    await postPassage(vessel, '2024-12-18', { speedKn: 10, flowLph: 100 });
    await postPassage(vessel, '2024-12-19', { speedKn: 10, flowLph: 190 });
    await postPassage(vessel, '2025-02-16', { speedKn: 10, flowLph: 210 });
    await postPassage(vessel, '2025-02-17', { speedKn: 10, flowLph: 224 });

    expect(await loadEfficiencyDrift(db, vessel, clock.getTime())).toMatchObject({
      change_pct: 12,
      recent_h: 4,
      baseline_h: 8,
      bands: [{ speed_kn: 10, l_per_nm: 22.4, baseline_l_per_nm: 20 }],
    });
  });

  it('does not take a newly fitted flow meter for drift', async () => {
    const vessel = await createVessel({ engines: [{}, {}] });
    const passage = { speedKn: 10, flowLph: 100 };

    await postPassage(vessel, '2025-02-10', { ...passage, engines: [vessel.engine] });
    await postPassage(vessel, '2025-02-20', passage);

    expect(await loadEfficiencyDrift(db, vessel, clock.getTime())).toBeNull();
  });
});
