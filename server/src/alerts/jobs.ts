import type { Job, ScheduledJob } from '../jobs/job.js';
import { refreshFlowMedians } from './flowMedians.js';
import { dispatchAlertJob, sendAlertEmailJob, sendAlertPushJob } from './notifications.js';
import { raiseOfflineAlerts } from './offlineDetection.js';

const raiseOfflineAlertsJob: ScheduledJob = {
  name: 'raise_offline_alerts',
  cronExpression: '* * * * *',
  run: ({ db, now }) => raiseOfflineAlerts(db, now),
};

const refreshFlowMediansJob: ScheduledJob = {
  name: 'refresh_flow_medians',
  cronExpression: '* * * * *',
  run: ({ db, now }) => refreshFlowMedians(db, now),
};

export const alertJobs: Job[] = [
  raiseOfflineAlertsJob,
  refreshFlowMediansJob,
  dispatchAlertJob,
  sendAlertPushJob,
  sendAlertEmailJob,
];
