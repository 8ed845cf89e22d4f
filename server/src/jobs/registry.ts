import { purgeReadingsJob } from '../readings/purgeJob.js';
import type { Job } from './job.js';

export const jobs: Job[] = [purgeReadingsJob];
