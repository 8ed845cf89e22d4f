import type { Job } from '../jobs/job.js';
import { dispatchAlertJob, sendAlertEmailJob, sendAlertPushJob } from './notifications.js';

export const alertJobs: Job[] = [dispatchAlertJob, sendAlertPushJob, sendAlertEmailJob];
