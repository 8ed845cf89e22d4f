import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  createNoise,
  createTug,
  createVesselWithLoss,
  detectLosses,
  getLevelsWithLoss,
  getPumpedM3,
  postTimeline,
  recordBunkering,
  recordTransfer,
} from '../support/accounting.js';

const listAmounts = (alerts) => alerts.map(({ details }) => Number(details.loss_m3.toFixed(1)));

/** Posts `stepHours` of the timeline at a time and runs the job after each step. */
async function replayTimeline(vessel, { toHour, ...timeline }, stepHours) {
  for (const fromHour of range(0, toHour, stepHours)) {
    await postTimeline(vessel, { ...timeline, fromHour, toHour: fromHour + stepHours });
    await detectLosses(vessel);
  }
  return detectLosses(vessel);
}

describe('fuel_loss alert', () => {
  it('has the amount, the time span to a quarter of an hour and the position', async () => {
    const { alert } = await createVesselWithLoss({ intervalMinutes: 1 });

    expect(alert.details).toEqual({
      loss_m3: expect.closeTo(5, 1),
      started_at: '2025-02-18T09:52:00.000Z',
      ended_at: '2025-02-18T11:07:00.000Z',
      lat: 0,
      lon: 65,
    });
  });

  it.each([10, 15])('is raised from a record every %i minutes', async (intervalMinutes) => {
    const { alert } = await createVesselWithLoss({ intervalMinutes });

    expect(listAmounts([alert])).toEqual([5]);
  });

  it('is raised after six readings of an hourly gauge', async () => {
    const getLevels = (hour) => (hour % 1 === 0 ? getLevelsWithLoss(hour) : [null]);

    const { alert } = await createVesselWithLoss({ toHour: 16.25, getLevels });

    expect(listAmounts([alert])).toEqual([5]);
  });

  it('has the whole amount of a loss that lasts five hours', async () => {
    const getLevels = (hour) => [80 - hour / 10 - getPumpedM3(hour, 5, 7.05, 12.05)];

    expect(listAmounts([(await createVesselWithLoss({ getLevels })).alert])).toEqual([5]);
  });

  it('is raised under way', async () => {
    const { alert } = await createVesselWithLoss({ getSpeedKn: () => 9 });

    expect(listAmounts([alert])).toEqual([5]);
  });

  it('is raised once and follows the amount while readings arrive', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [80 - hour / 10 - getPumpedM3(hour, 6, 2, 5)];

    expect(listAmounts(await replayTimeline(vessel, { toHour: 9, getLevels }, 0.5))).toEqual([6]);
  });

  it('is raised once for a leak of 50 L/h that lasts five days', async () => {
    const vessel = await createTug();
    const getNoise = createNoise(0.24);
    const getLevels = (hour) => [80 - hour / 10 - getPumpedM3(hour, 6, 6, 126) + getNoise()];

    const alerts = await replayTimeline(vessel, { toHour: 144, getLevels }, 8);

    expect(alerts).toHaveLength(1);
    expect(alerts[0].details.loss_m3).toSatisfy((lossM3) => lossM3 > 5 && lossM3 < 6.5);
  });

  it('is raised again for a second loss eight hours later', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [getLevelsWithLoss(hour)[0] - getPumpedM3(hour, 2, 19, 19.5)];

    expect(listAmounts(await replayTimeline(vessel, { toHour: 24, getLevels }, 2))).toEqual([2, 5]);
  });

  it('is raised when the hours of the loss are backfilled days later', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { toHour: 9, getLevels: getLevelsWithLoss });
    await postTimeline(vessel, { fromHour: 12, toHour: 120, getLevels: getLevelsWithLoss });
    expect(await detectLosses(vessel)).toEqual([]);

    await postTimeline(vessel, { fromHour: 9, toHour: 12, getLevels: getLevelsWithLoss });

    expect(listAmounts(await detectLosses(vessel))).toEqual([5]);
  });

  it('is raised when only the levels are missing during the loss', async () => {
    const getLevels = (hour) => (hour > 9 && hour < 12 ? [null] : getLevelsWithLoss(hour));

    expect(listAmounts([(await createVesselWithLoss({ getLevels })).alert])).toEqual([5]);
  });

  it('is raised after another tank was pumped empty', async () => {
    const vessel = await createTug({ tankCount: 2 });
    const getLevels = (hour) => [
      20 - hour / 10 + getPumpedM3(hour, 30, 1, 2) - getPumpedM3(hour, 5, 10, 11),
      30 - getPumpedM3(hour, 30, 1, 2),
    ];
    await postTimeline(vessel, { intervalMinutes: 10, getLevels });

    expect(listAmounts(await detectLosses(vessel))).toEqual([5]);
  });

  it('is raised for the fuel that left beyond a recorded transfer', async () => {
    const vessel = await createTug();
    await recordTransfer(vessel, 3, 10, 11);
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    expect(listAmounts(await detectLosses(vessel))).toEqual([2]);
  });

  it('is raised when the transfer that covered the loss is deleted', async () => {
    const vessel = await createTug();
    const transfer = await recordTransfer(vessel, 5, 10, 11);
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });
    await detectLosses(vessel);

    await vessel.client.delete(`/transfers/${transfer.id}`).expect(204);

    expect(listAmounts(await detectLosses(vessel))).toEqual([5]);
  });

  it('is raised when the bunkering that covered the loss is cancelled', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });
    const session = await recordBunkering(vessel, 10, 11);
    expect(await detectLosses(vessel)).toEqual([]);

    await vessel.client.post(`/bunker-sessions/${session.id}/cancel`).expect(200);

    expect(listAmounts(await detectLosses(vessel))).toEqual([5]);
  });

  it('is raised once by two jobs at the same time', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    await Promise.all([detectLosses(vessel), detectLosses(vessel)]);

    expect(await detectLosses(vessel)).toHaveLength(1);
  });
});
