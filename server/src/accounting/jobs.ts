import type { Job, ScheduledJob } from '../jobs/job.js';
import { detectFuelLosses } from './losses/detection.js';

export const detectFuelLossesJob: ScheduledJob = {
  name: 'detect_fuel_losses',
  cronExpression: '* * * * *',
  run: ({ db, now }) => detectFuelLosses(db, now),
};

export const accountingJobs: Job[] = [detectFuelLossesJob];
