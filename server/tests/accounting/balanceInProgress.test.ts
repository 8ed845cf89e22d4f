import { describe, expect, it } from 'vitest';
import {
  createTug,
  getBalanceOf,
  getDailyBalance,
  getLevelsWithLoss,
  postTimeline,
  setClockHour,
} from '../support/accounting.js';
import { endSession, startSession } from '../support/bunkering.js';

describe('stock balance of a period in progress', () => {
  it('closes at its newest readings', async () => {
    setClockHour(0.8);

    const balance = await getBalanceOf({
      toHour: 0.7,
      intervalMinutes: 6,
      getLevels: getLevelsWithLoss,
    });

    expect(balance).toMatchObject({
      closing_at: '2025-02-18T00:42:00.000Z',
      consumed_m3: 0.07,
      unexplained_m3: 0,
    });
  });

  it('closes at the last time that both level and flow cover', async () => {
    setClockHour(2.2);
    const getFlows = (hour) => [hour <= 2 ? 100 : null];

    const balance = await getBalanceOf({ toHour: 2.2, getLevels: getLevelsWithLoss, getFlows });

    expect(balance).toMatchObject({ closing_m3: 79.8, unexplained_m3: 0 });
  });

  it('closes at the newest level of an hourly gauge', async () => {
    setClockHour(2.75);
    const getLevels = (hour) => [hour % 1 === 0 ? 80 - hour / 10 : null];

    const balance = await getBalanceOf({ toHour: 2.75, getLevels });

    expect(balance).toMatchObject({ closing_m3: 79.8, unexplained_m3: 0 });
  });

  it('is unknown when the readings stopped two hours ago', async () => {
    setClockHour(8);

    const balance = await getBalanceOf({ toHour: 6, getLevels: getLevelsWithLoss });

    expect(balance).toMatchObject({ min_coverage_pct: 75, unexplained_m3: null });
  });

  it.each([
    { situation: 'before the next flow reading', endHour: 2.05, flows: [] },
    { situation: 'with a gateway clock that is ahead', endHour: 2.01, flows: [0] },
  ])('includes a bunkering that just ended $situation', async ({ endHour, flows }) => {
    setClockHour(2);
    const vessel = await createTug();
    await postTimeline(vessel, { toHour: 2, getLevels: () => [30], getFlows: () => [0] });
    const session = await startSession(vessel);
    setClockHour(endHour);
    const lastRecord = { fromHour: 2.05, toHour: 2.05, getLevels: () => [80] };
    await postTimeline(vessel, { ...lastRecord, getFlows: () => flows });

    await endSession(session);

    expect(await getDailyBalance(vessel)).toMatchObject({
      received_m3: 50,
      closing_m3: 80,
      unexplained_m3: 0,
    });
  });
});
