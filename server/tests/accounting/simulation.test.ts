import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { describe, expect, it } from 'vitest';
import {
  createNoise,
  createTug,
  detectLosses,
  getPumpedM3,
  postTimeline,
} from '../support/accounting.js';

/** 0.2% of the vessel's 120 m³. */
const LEVEL_NOISE_M3 = 0.24;

describe('seeded simulation of a 120 m³ vessel', () => {
  it('reports a 2 m³ loss at anchor within 90 minutes in at least 95 of 100 trials', async () => {
    const vessel = await createTug();
    const getNoise = createNoise(LEVEL_NOISE_M3);
    const getFraction = randomLcg(2);
    // Each trial has a day of its own, and its readings end 90 minutes after its loss starts.
    for (const fromHour of range(-100 * 24, 0, 24)) {
      const startHour = fromHour + 2 + getFraction();
      const endHour = startHour + getFraction();
      const getLevels = (hour) => [
        80 - (hour - fromHour) / 10 - getPumpedM3(hour, 2, startHour, endHour) + getNoise(),
      ];
      await postTimeline(vessel, {
        fromHour,
        toHour: startHour + 1.5,
        intervalMinutes: 1,
        getLevels,
      });
    }

    const alerts = await detectLosses(vessel);

    const reportedDays = new Set(alerts.map((alert) => alert.occurred_at.slice(0, 10)));
    expect(reportedDays.size).toBeGreaterThanOrEqual(95);
  });

  it.each([
    { dayCount: 14, intervalMinutes: 1 },
    { dayCount: 84, intervalMinutes: 10 },
  ])(
    'reports only the loss on the last of $dayCount days of $intervalMinutes-minute records',
    async ({ dayCount, intervalMinutes }) => {
      const vessel = await createTug();
      const getNoise = createNoise(LEVEL_NOISE_M3);
      const getSpeedKn = (hour) => (Math.abs(hour) % 24 > 14 ? 9 : 0);
      // Under way the noise is five times as large and trim lowers the level by 1% of capacity.
      const getErrorM3 = (hour) => (getSpeedKn(hour) > 0 ? 5 * getNoise() - 1.2 : getNoise());
      await postTimeline(vessel, {
        fromHour: -dayCount * 24,
        toHour: 0,
        intervalMinutes,
        getSpeedKn,
        // The engine burns 40 L/h and its meter reads 2% low.
        getFlows: () => [39.2],
        getLevels: (hour) => [20 - hour / 25 - getPumpedM3(hour, 2, -5, -4.5) + getErrorM3(hour)],
      });

      const alerts = await detectLosses(vessel);

      expect(alerts.map((alert) => alert.occurred_at.slice(0, 10))).toEqual(['2025-02-17']);
    },
  );
});
