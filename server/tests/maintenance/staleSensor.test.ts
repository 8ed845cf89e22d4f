import { expect, it } from 'vitest';
import { listAnomalies } from '../support/alerts.js';
import { buildLevel, buildPosition, postRecord } from '../support/gateway.js';
import { clock } from '../support/server.js';
import { createVessel } from '../support/vessels.js';

async function createReportingVessel() {
  const vessel = await createVessel();
  await postRecord(vessel, [buildLevel(vessel.tank, 150), buildPosition()]).expect(202);
  return vessel;
}

it('lists a sensor that is 30 minutes behind the others', async () => {
  const vessel = await createReportingVessel();

  clock.advanceMinutes(30);
  await postRecord(vessel, [buildPosition()]).expect(202);

  expect(await listAnomalies(vessel)).toEqual([
    {
      kind: 'stale_sensor',
      ref_id: vessel.tank.id,
      equipment_name: 'Tank 1',
      occurred_at: '2025-03-02T12:00:00.000Z',
      evidence: { sensor_kind: 'tank_level', vessel_last_seen: '2025-03-02T12:30:00.000Z' },
    },
  ]);
});

it.each([
  { minutes: 29, expected: [] },
  { minutes: 30, expected: [{ ref_id: null, evidence: { sensor_kind: 'position' } }] },
])(
  'applies the threshold to a GPS that is $minutes minutes behind',
  async ({ minutes, expected }) => {
    const vessel = await createReportingVessel();

    clock.advanceMinutes(minutes);
    await postRecord(vessel, [buildLevel(vessel.tank, 150)]).expect(202);

    expect(await listAnomalies(vessel)).toMatchObject(expected);
  },
);

it('lists nothing while the whole vessel is offline', async () => {
  const vessel = await createReportingVessel();

  clock.advanceMinutes(120);

  expect(await listAnomalies(vessel)).toEqual([]);
});
