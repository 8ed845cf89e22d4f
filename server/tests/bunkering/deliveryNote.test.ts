import { describe, expect, it } from 'vitest';
import { listAlerts } from '../support/alerts.js';
import {
  createActiveSession,
  createVesselWithLevels,
  endSession,
  getSession,
  postNextLevels,
  requestStart,
  updateNote,
} from '../support/bunkering.js';

/** Table 54B's published example: these tonnes are 161.68 m³. */
const NOTE_IN_TONNES = { declared_t: 157.85, density_15c_kg_m3: 990.3, fuel_temp_c: 34 };

describe('tonnes', () => {
  it('derives the declared volume and keeps the tonnes as entered', async () => {
    const { session } = await createActiveSession(NOTE_IN_TONNES);

    expect(session).toMatchObject({ declared_t: 157.85, declared_m3: expect.closeTo(161.68, 2) });
  });

  it('derives the volume again when the temperature changes', async () => {
    const { session } = await createActiveSession(NOTE_IN_TONNES);

    expect((await updateNote(session, { fuel_temp_c: 15 })).declared_m3).toBe(159.573);
  });

  it('replaces a declared volume', async () => {
    const { session } = await createActiveSession({ declared_m3: 100 });

    expect((await updateNote(session, NOTE_IN_TONNES)).declared_m3).toBeCloseTo(161.68, 2);
  });

  it('are cleared by a corrected volume', async () => {
    const { session } = await createActiveSession(NOTE_IN_TONNES);

    const result = await endSession(session, { declared_m3: 150 });

    expect(result).toMatchObject({ declared_m3: 150, declared_t: null });
  });

  it('stay when the end repeats the derived volume', async () => {
    const { session } = await createActiveSession(NOTE_IN_TONNES);

    const result = await endSession(session, { declared_m3: session.declared_m3 });

    expect(result.declared_t).toBe(157.85);
  });

  it.each([
    ['density_required', { density_15c_kg_m3: null }],
    ['density_out_of_range', { density_15c_kg_m3: 750 }],
    ['temperature_required', { fuel_temp_c: null }],
    ['invalid_value', { declared_m3: 160, declared_t: 150 }],
  ])('refuses with %s the change %j', async (code, changes) => {
    const { session } = await createActiveSession(NOTE_IN_TONNES);

    const response = await session.client.patch(session.path).send(changes);

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it('are refused for LNG', async () => {
    const vessel = await createVesselWithLevels([50], { fuel_type: 'LNG' });

    const response = await requestStart(vessel, NOTE_IN_TONNES);

    expect(response.body).toMatchObject({ status: 422, code: 'tonnes_not_supported' });
  });

  it("keep the vessel's density from the start after the vessel changes fuel", async () => {
    const { vessel, session } = await createActiveSession();

    await vessel.client.patch(vessel.path).send({ fuel_type: 'HFO' }).expect(200);

    expect(await getSession(session)).toMatchObject({ fuel_type: 'MGO', tonnes_per_m3: 0.86 });
  });
});

describe('note fields', () => {
  it('keeps the fields that an update omits', async () => {
    const { session } = await createActiveSession({ supplier: 'Selat Fuels', note_number: 'B-17' });

    expect(await updateNote(session, { sample_seal_number: '004512' })).toMatchObject({
      supplier: 'Selat Fuels',
      note_number: 'B-17',
      sample_seal_number: '004512',
      declared_m3: 100,
    });
  });

  it('clears a field that is left blank', async () => {
    const { session } = await createActiveSession({ supplier: 'Selat Fuels' });

    expect((await updateNote(session, { supplier: ' ' })).supplier).toBeNull();
  });

  it.each([
    [0.5, false],
    [0.51, true],
  ])('flags sulphur_pct %d: %s', async (sulphurPct, expected) => {
    const { session } = await createActiveSession({ sulphur_pct: sulphurPct });

    expect(session.is_sulphur_over_limit).toBe(expected);
  });
});

describe('after the end', () => {
  async function completeFullDelivery() {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });
    await postNextLevels(vessel, 150);
    await endSession(session);
    return { vessel, session };
  }

  it('marks a new declared volume as a revision', async () => {
    const { session } = await completeFullDelivery();

    expect((await updateNote(session, { declared_m3: 125 })).is_revised).toBe(true);
  });

  it('raises the alert for a new declared volume', async () => {
    const { vessel, session } = await completeFullDelivery();

    await updateNote(session, { declared_m3: 125 });

    expect(await listAlerts(vessel, 'bunker_mismatch')).toMatchObject([
      { details: { mismatch_pct: 20 } },
    ]);
  });

  it('does not mark a new supplier as a revision', async () => {
    const { session } = await completeFullDelivery();

    expect((await updateNote(session, { supplier: 'Selat Fuels' })).is_revised).toBe(false);
  });
});

describe('preview', () => {
  async function getPreview(vessel, body) {
    const path = `${vessel.path}/bunker-sessions/preview`;
    return (await vessel.client.post(path).send(body).expect(200)).body;
  }

  it('converts tonnes', async () => {
    expect(await getPreview(await createVesselWithLevels(), NOTE_IN_TONNES)).toEqual({
      declared_m3: expect.closeTo(161.68, 2),
      tonnes_per_m3: expect.closeTo(0.9763, 4),
      volume_correction_factor: expect.closeTo(0.987, 4),
      fit: null,
    });
  });

  it('gives the volume that does not fit', async () => {
    const vessel = await createVesselWithLevels([230]);

    const preview = await getPreview(vessel, { declared_m3: 100, tank_ids: [vessel.tank.id] });

    expect(preview.fit).toEqual({ free_capacity_m3: 70, excess_m3: 30, expected_fill_pct: 110 });
  });
});

describe('preview of a correction', () => {
  async function previewCorrection(session, changes) {
    return (await session.client.post(`${session.path}/preview`).send(changes).expect(200)).body;
  }

  it('gives the result with the corrected quantity', async () => {
    const { vessel, session } = await createActiveSession({ startLevels: [50], declared_m3: 100 });
    await postNextLevels(vessel, 149);

    const preview = await previewCorrection(session, { declared_m3: 99.2 });

    expect(preview).toMatchObject({ shortfall_m3: 0.2, is_short_delivery: false });
  });

  it('stores nothing', async () => {
    const { session } = await createActiveSession({ declared_m3: 100 });

    await previewCorrection(session, { declared_m3: 99.2 });

    expect((await getSession(session)).declared_m3).toBe(100);
  });
});
