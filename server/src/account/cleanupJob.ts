import { deleteExpiredSessions } from '../auth/sessions.js';
import type { ScheduledJob } from '../jobs/job.js';
import { deleteExpiredInvites } from '../team/inviteQueries.js';

export const deleteExpiredCredentialsJob: ScheduledJob = {
  name: 'delete_expired_credentials',
  cronExpression: '20 * * * *',
  async run({ db, now }) {
    await deleteExpiredSessions(db, now);
    await deleteExpiredInvites(db, now);
    await db.deleteFrom('password_resets').where('expires_at', '<=', now).execute();
  },
};
