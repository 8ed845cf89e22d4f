import { expect, it } from 'vitest';
import { listAnomalies } from '../support/alerts.js';
import { postHistory } from '../support/consumption.js';
import { createVessel } from '../support/vessels.js';

/** A 4-hour passage at 10 kn and 200 L/h in the baseline period, and one at `recentFlowLph`. */
async function createVesselWithPassages(recentFlowLph) {
  const vessel = await createVessel();
  const postPassage = (date, flowLph) =>
    postHistory(vessel, { from: `${date}T06:00Z`, to: `${date}T10:00Z`, speedKn: 10, flowLph });
  await postPassage('2025-02-01', 200);
  await postPassage('2025-02-28', recentFlowLph);
  return vessel;
}

it('lists an increase of 10% with its evidence', async () => {
  const vessel = await createVesselWithPassages(220);

  expect(await listAnomalies(vessel)).toEqual([
    {
      kind: 'efficiency_drift',
      occurred_at: '2025-02-28T10:00:00.000Z',
      evidence: {
        change_pct: 10,
        recent_l_per_nm: 22,
        baseline_l_per_nm: 20,
        recent_h: 4,
        baseline_h: 4,
      },
    },
  ]);
});

it.each([219, 150])('lists nothing for a change from 200 to %i L/h', async (recentFlowLph) => {
  const vessel = await createVesselWithPassages(recentFlowLph);

  expect(await listAnomalies(vessel)).toEqual([]);
});
