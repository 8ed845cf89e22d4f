import { accountingJobs } from '../accounting/jobs.js';
import { alertJobs } from '../alerts/jobs.js';
import { bunkeringJobs } from '../bunkering/jobs.js';
import { consumptionJobs } from '../consumption/jobs.js';
import { accountJobs } from '../account/jobs.js';
import { teamJobs } from '../team/jobs.js';
import { purgeReadingsJob } from '../readings/purgeJob.js';
import type { Job } from './job.js';

export const jobs: Job[] = [
  purgeReadingsJob,
  ...alertJobs,
  ...bunkeringJobs,
  ...consumptionJobs,
  ...accountingJobs,
  ...accountJobs,
  ...teamJobs,
];
