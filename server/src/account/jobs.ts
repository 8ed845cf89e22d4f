import type { Job } from '../jobs/job.js';
import { deleteExpiredCredentialsJob } from './cleanupJob.js';
import { sendResetEmailJob } from './resetEmailJob.js';

export const accountJobs: Job[] = [sendResetEmailJob, deleteExpiredCredentialsJob];
