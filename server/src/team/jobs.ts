import type { Job } from '../jobs/job.js';
import { sendInviteEmailJob } from './inviteEmailJob.js';

export const teamJobs: Job[] = [sendInviteEmailJob];
