import { expect, it } from 'vitest';
import { createTug, postTimeline, setClockHour } from '../support/accounting.js';
import { runAllScheduledJobs } from '../support/populatedCompany.js';

it.each([
  ['flow', { getFlows: () => [1e-321] }],
  ['speed', { getSpeedKn: () => 5e-324 }],
])('runs every scheduled job after a %s that would underflow in PostgreSQL', async (_, options) => {
  setClockHour(4);
  await postTimeline(await createTug(), { toHour: 4, getLevels: () => [80], ...options });

  await expect(runAllScheduledJobs()).resolves.toBeUndefined();
});
