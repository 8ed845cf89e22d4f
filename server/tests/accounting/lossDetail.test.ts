import { describe, expect, it } from 'vitest';
import {
  createVesselWithLoss,
  detectLosses,
  getDailyBalance,
  getLevelsWithLoss,
  getLoss,
  getPumpedM3,
  postTimeline,
  recordBunkering,
  recordTransfer,
  setClockHour,
} from '../support/accounting.js';
import { createOwner } from '../support/accounts.js';

describe('fuel loss detail', () => {
  it('has the unexplained amount and its alert', async () => {
    const { vessel, alert } = await createVesselWithLoss();

    expect(await getLoss(vessel, alert)).toMatchObject({
      unexplained_m3: alert.details.loss_m3,
      is_explained: false,
      is_ongoing: false,
      alert: { id: alert.id },
    });
  });

  it('charts measured against expected stock from before the loss until after it', async () => {
    const { vessel, alert } = await createVesselWithLoss({ intervalMinutes: 15 });

    const { chart } = await getLoss(vessel, alert);

    expect([chart.at(0), chart.at(-1)]).toMatchObject([
      { ts: '2025-02-18T08:00:00.000Z', measured_m3: 79.2, expected_m3: 79.2 },
      { ts: '2025-02-18T12:45:00.000Z', measured_m3: 73.725, expected_m3: 78.725 },
    ]);
  });

  it('marks the chart point after missing levels', async () => {
    const getLevels = (hour) => (hour > 9 && hour < 12 ? [null] : getLevelsWithLoss(hour));
    const { vessel, alert } = await createVesselWithLoss({ intervalMinutes: 15, getLevels });

    const { chart } = await getLoss(vessel, alert);

    expect(chart.filter((point) => point.follows_gap)).toMatchObject([
      { ts: '2025-02-18T12:00:00.000Z' },
    ]);
  });

  it('is ongoing while the newest readings still fall', async () => {
    setClockHour(11);
    const { vessel, alert } = await createVesselWithLoss({ toHour: 11 });

    expect((await getLoss(vessel, alert)).is_ongoing).toBe(true);
  });

  it('is hidden from another company', async () => {
    const { alert } = await createVesselWithLoss();
    const { client } = await createOwner();

    expect((await client.get(`/fuel-losses/${alert.ref_id}`)).status).toBe(404);
  });

  it('is deleted with its vessel', async () => {
    const { vessel, alert } = await createVesselWithLoss();
    await recordTransfer(vessel, 5, 10, 11);

    await vessel.client.delete(vessel.path).expect(204);

    expect((await vessel.client.get(`/fuel-losses/${alert.ref_id}`)).status).toBe(404);
  });

  it("is listed in its period's stock balance until it is explained", async () => {
    const { vessel, alert } = await createVesselWithLoss();
    expect((await getDailyBalance(vessel)).losses).toMatchObject([{ id: alert.ref_id }]);

    await recordTransfer(vessel, 5, 10, 11);

    expect((await getDailyBalance(vessel)).losses).toEqual([]);
  });
});

describe('a record that is added after the alert', () => {
  const createLoss = (options = {}) => createVesselWithLoss({ intervalMinutes: 15, ...options });

  it('explains the loss when it is a transfer of about that volume', async () => {
    const { vessel, alert } = await createLoss();

    await recordTransfer(vessel, 4.8, 10, 11);

    expect(await getLoss(vessel, alert)).toMatchObject({
      is_explained: true,
      transfers: [{ recipient: 'Platform B' }],
    });
  });

  it('leaves the rest unexplained when it is a smaller transfer', async () => {
    const { vessel, alert } = await createLoss();

    await recordTransfer(vessel, 3, 10, 11);

    expect(await getLoss(vessel, alert)).toMatchObject({
      outflow_m3: 5,
      transferred_m3: 3,
      unexplained_m3: 2,
      is_explained: false,
    });
  });

  it('does not change the measured loss when the hours are evaluated again', async () => {
    const { vessel, alert } = await createLoss();
    await recordTransfer(vessel, 3, 10, 11);
    const lossBefore = await getLoss(vessel, alert);

    await postTimeline(vessel, { fromHour: 24, toHour: 25, getLevels: getLevelsWithLoss });
    await detectLosses(vessel);

    expect(await getLoss(vessel, alert)).toEqual(lossBefore);
  });

  it('lowers the expected stock in the chart', async () => {
    const { vessel, alert } = await createLoss();

    await recordTransfer(vessel, 3, 10, 11);

    expect((await getLoss(vessel, alert)).chart.at(-1).expected_m3).toBe(75.725);
  });

  it('explains nothing when it is from another time', async () => {
    const { vessel, alert } = await createLoss();

    await recordTransfer(vessel, 5, 12, 13);

    expect(await getLoss(vessel, alert)).toMatchObject({ unexplained_m3: 5, transfers: [] });
  });

  it('is divided between two losses that it covers', async () => {
    const getLevels = (hour) => [getLevelsWithLoss(hour)[0] - getPumpedM3(hour, 5, 19, 20)];
    const { vessel, alert } = await createLoss({ getLevels });

    await recordTransfer(vessel, 5, 10, 20);

    expect((await getLoss(vessel, alert)).unexplained_m3).toBe(2.5);
  });

  it('explains the loss when it is a bunkering during which the level fell', async () => {
    const { vessel, alert } = await createLoss();

    const session = await recordBunkering(vessel, 8, 12);

    expect(await getLoss(vessel, alert)).toMatchObject({
      during_bunkering_m3: 5,
      is_explained: true,
      bunker_sessions: [{ id: session.id }],
    });
  });
});
