import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createTug,
  getDailyBalance,
  getLevelsWithLoss,
  getPumpedM3,
  postTimeline,
  recordBunkering,
  recordTransfer,
  setClockHour,
} from '../support/accounting.js';
import { startSession } from '../support/bunkering.js';

describe('received volume', () => {
  it('is not increased by consumption from another tank', async () => {
    const vessel = await createTug({ tankCount: 2 });
    const getLevels = (hour) => [10 + getPumpedM3(hour, 30, 2, 8), 50 - hour / 10];
    await postTimeline(vessel, { getLevels });
    await recordBunkering(vessel, 2, 8);

    expect(await getDailyBalance(vessel)).toMatchObject({ received_m3: 30, unexplained_m3: 0 });
  });

  it('counts consumption once while sessions on different tanks overlap', async () => {
    const vessel = await createTug({ tankCount: 2 });
    const getLevels = (hour) => [
      10 - hour / 20 + getPumpedM3(hour, 30, 2, 8),
      10 - hour / 20 + getPumpedM3(hour, 20, 4, 10),
    ];
    await postTimeline(vessel, { getLevels });
    await recordBunkering(vessel, 2, 8, vessel.tanks[0]);
    await recordBunkering(vessel, 4, 10, vessel.tanks[1]);

    expect(await getDailyBalance(vessel)).toMatchObject({ received_m3: 50, unexplained_m3: 0 });
  });

  it('does not absorb a loss from another tank', async () => {
    const vessel = await createTug({ tankCount: 2 });
    const getLevels = (hour) => [10 + getPumpedM3(hour, 30, 2, 8), 50 - getPumpedM3(hour, 5, 3, 4)];
    await postTimeline(vessel, { getLevels, getFlows: () => [0] });
    await recordBunkering(vessel, 2, 8);

    expect(await getDailyBalance(vessel)).toMatchObject({ received_m3: 30, unexplained_m3: 5 });
  });

  it('leaves out a cancelled session', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { getLevels: (hour) => [10 + getPumpedM3(hour, 30, 2, 8)] });
    const session = await recordBunkering(vessel, 2, 8);

    await vessel.client.post(`/bunker-sessions/${session.id}/cancel`).expect(200);

    expect((await getDailyBalance(vessel)).received_m3).toBe(0);
  });

  it('includes an active session up to the newest reading', async () => {
    setClockHour(2);
    const vessel = await createTug();
    const getLevels = (hour) => [10 - hour / 10 + getPumpedM3(hour, 30, 2, 8)];
    await postTimeline(vessel, { toHour: 2, getLevels });
    await startSession(vessel);

    setClockHour(4);
    await postTimeline(vessel, { fromHour: 2, toHour: 4, getLevels });

    expect(await getDailyBalance(vessel)).toMatchObject({ received_m3: 10, unexplained_m3: 0 });
  });
});

describe('movements across a boundary', () => {
  const getTwoDays = (vessel) => Promise.all([0, 1].map((day) => getDailyBalance(vessel, day)));

  it('divides a bunker session at the boundary level', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [10 - hour / 10 + getPumpedM3(hour, 40, 23, 27)];
    await postTimeline(vessel, { toHour: 48, getLevels });
    await recordBunkering(vessel, 20, 27);

    expect(await getTwoDays(vessel)).toMatchObject([{ received_m3: 10 }, { received_m3: 30 }]);
  });

  it('divides a transfer by when the fuel left, not by its recorded times', async () => {
    const vessel = await createTug();
    const getLevels = (hour) => [80 - hour / 10 - getPumpedM3(hour, 40, 23.5, 25.5)];
    await postTimeline(vessel, { toHour: 48, getLevels });
    await recordTransfer(vessel, 40, 22, 26);

    expect(await getTwoDays(vessel)).toMatchObject([
      { transferred_m3: 10 },
      { transferred_m3: 30 },
    ]);
  });

  it('divides a transfer by time when there are no levels', async () => {
    const vessel = await createTug();
    await recordTransfer(vessel, 40, 21, 25);

    expect(await getTwoDays(vessel)).toMatchObject([
      { transferred_m3: 30 },
      { transferred_m3: 10 },
    ]);
  });

  it.each([
    ['bunkering', 30, (vessel) => recordBunkering(vessel, 24.05, 24.9)],
    ['transfer', -30, (vessel) => recordTransfer(vessel, 30, 24.05, 24.5)],
  ])(
    'balances a %s that starts between the boundary and the next reading',
    async (_, changeM3, record) => {
      const vessel = await createTug();
      const getLevels = (hour) => [60 - hour / 10 + getPumpedM3(hour, changeM3, 24.05, 24.5)];
      await postTimeline(vessel, { fromHour: -0.1, toHour: 49, intervalMinutes: 15, getLevels });
      await record(vessel);

      expect(await getTwoDays(vessel)).toMatchObject([
        { unexplained_m3: 0 },
        { unexplained_m3: 0 },
      ]);
    },
  );

  it('chains and balances consecutive days wherever a movement falls', async () => {
    const movement = fc.record({
      startMinute: fc.integer({ min: 22 * 60, max: 24 * 60 }),
      durationMinutes: fc.integer({ min: 1, max: 180 }),
      changeM3: fc.constantFrom(-30, 30),
    });
    const property = fc.asyncProperty(
      movement,
      async ({ startMinute, durationMinutes, changeM3 }) => {
        const [fromHour, toHour] = [startMinute / 60, (startMinute + durationMinutes) / 60];
        const vessel = await createTug();
        const getLevels = (hour) => [
          60 - hour / 10 + getPumpedM3(hour, changeM3, fromHour, toHour),
        ];
        await postTimeline(vessel, { toHour: 49, intervalMinutes: 7, getLevels });
        if (changeM3 > 0) await recordBunkering(vessel, fromHour, toHour + 0.2);
        else await recordTransfer(vessel, 30, fromHour, toHour);

        const [first, second] = await getTwoDays(vessel);

        expect(second.opening_m3).toBe(first.closing_m3);
        expect([first.unexplained_m3, second.unexplained_m3]).toEqual([
          expect.closeTo(0, 1),
          expect.closeTo(0, 1),
        ]);
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

describe('equipment changes', () => {
  it('counts the fuel in an added tank as tank_change_m3', async () => {
    const vessel = await createTug({ tankCount: 2 });
    await postTimeline(vessel, { getLevels: (hour) => [50 - hour / 10, hour < 12 ? null : 35] });

    expect(await getDailyBalance(vessel)).toMatchObject({
      opening_m3: 50,
      tank_change_m3: 35,
      closing_m3: 82.6,
      unexplained_m3: 0,
    });
  });

  it('counts the fuel in a removed tank as tank_change_m3', async () => {
    const vessel = await createTug({ tankCount: 2 });
    await postTimeline(vessel, { getLevels: (hour) => [50 - hour / 10, hour < 12 ? 35 : null] });
    setClockHour(12);
    await vessel.client.delete(`/tanks/${vessel.tanks[1].id}`).expect(204);
    setClockHour(30);

    expect(await getDailyBalance(vessel)).toMatchObject({
      opening_m3: 85,
      tank_change_m3: -35,
      closing_m3: 47.6,
      unexplained_m3: 0,
    });
  });

  it('keeps a past balance when its tank and engine are removed', async () => {
    const vessel = await createTug();
    await postTimeline(vessel, { getLevels: getLevelsWithLoss });

    await vessel.client.delete(`/tanks/${vessel.tank.id}`).expect(204);
    await vessel.client.delete(`/engines/${vessel.engine.id}`).expect(204);

    expect((await getDailyBalance(vessel)).unexplained_m3).toBe(5);
  });

  it('does not report the fuel used before a flow meter was added as missing', async () => {
    const vessel = await createTug({ engines: [{}, {}] });
    const getFlows = (hour) => [0, hour < 12 ? null : 100];
    await postTimeline(vessel, { getLevels: (hour) => [80 - hour / 10], getFlows });

    expect((await getDailyBalance(vessel)).unexplained_m3).toBeNull();
  });
});
