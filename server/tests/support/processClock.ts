// Preloaded into a server process. Date stops just before a minute boundary, so scheduled jobs run
// only when the parent process advances it. Timers stay real.
import { mock } from 'node:test';

const CRON_TIMER_DELAY_MS = 100;

mock.timers.enable({
  apis: ['Date'],
  now: Date.parse('2025-03-02T12:20:00Z') - CRON_TIMER_DELAY_MS,
});

process.on('message', () => {
  mock.timers.tick(60_000);
  // Timers fire in order, so the reply follows the cron timer.
  setTimeout(() => process.send('advanced'), 2 * CRON_TIMER_DELAY_MS);
});
process.on('disconnect', () => process.exit(1));
process.channel?.unref();
