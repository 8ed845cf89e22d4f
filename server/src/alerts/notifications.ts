import type { NotNull } from 'kysely';
import { alertEmailsEnabledExpression } from '../account/alertEmails.js';
import type { Database } from '../db/database.js';
import { enqueueJob, type QueuedJob } from '../jobs/job.js';
import { renderEmail } from '../notifications/emailTemplate.js';
import { ALERT_TITLES } from './messages.js';

const SEND_TIMEOUT_MS = 20_000;

type Notification = { companyId: string; title: string; message: string; localTime: string };

/** Queues one job per recipient and channel, so that a retry repeats nothing to anyone else. */
export const dispatchAlertJob: QueuedJob<{ alertId: string }> = {
  name: 'dispatch_alert',
  run: ({ db, emailSender, pushSender }, { alertId }) =>
    db.transaction().execute(async (transaction) => {
      const alert = await transaction
        .updateTable('alerts')
        .set({ notifications_queued: true })
        .where('id', '=', alertId)
        .where('notifications_queued', '=', false)
        .returning('company_id')
        .executeTakeFirst();
      if (!alert) return;

      if (pushSender) {
        for (const { pushToken } of await listPushRecipients(transaction, alert.company_id)) {
          await enqueueJob(transaction, sendAlertPushJob, { alertId, pushToken });
        }
      }
      if (emailSender) {
        for (const { userId } of await listEmailRecipients(transaction, alert.company_id)) {
          await enqueueJob(transaction, sendAlertEmailJob, { alertId, userId });
        }
      }
    }),
};

export const sendAlertPushJob: QueuedJob<{ alertId: string; pushToken: string }> = {
  name: 'send_alert_push',
  async run({ db, pushSender }, { alertId, pushToken }) {
    const notification = await loadNotification(db, alertId);
    if (!notification || !pushSender) return;

    const recipients = await listPushRecipients(db, notification.companyId);
    if (!recipients.some((recipient) => recipient.pushToken === pushToken)) return;

    await applySendTimeout(pushSender.send(pushToken, notification.title, notification.message));
  },
};

export const sendAlertEmailJob: QueuedJob<{ alertId: string; userId: string }> = {
  name: 'send_alert_email',
  async run({ db, emailSender }, { alertId, userId }) {
    const notification = await loadNotification(db, alertId);
    if (!notification || !emailSender) return;

    const recipients = await listEmailRecipients(db, notification.companyId);
    const recipient = recipients.find((candidate) => candidate.userId === userId);
    if (!recipient) return;

    const email = renderEmail({
      to: recipient.email,
      subject: notification.title,
      paragraphs: [
        notification.message,
        notification.localTime,
        'Open Daytank to acknowledge this alert. You can turn these emails off in Settings.',
      ],
    });
    await applySendTimeout(emailSender.send(email));
  },
};

/** Returns null when the alert was deleted. */
async function loadNotification(db: Database, alertId: string): Promise<Notification | null> {
  const alert = await db
    .selectFrom('alerts')
    .innerJoin('vessels', 'vessels.id', 'alerts.vessel_id')
    .innerJoin('companies', 'companies.id', 'alerts.company_id')
    .select(['alerts.company_id', 'kind', 'message', 'occurred_at'])
    .select(['vessels.name as vessel_name', 'time_zone'])
    .where('alerts.id', '=', alertId)
    .executeTakeFirst();
  if (!alert) return null;

  const time = alert.occurred_at.toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: alert.time_zone,
  });
  return {
    companyId: alert.company_id,
    title: `${ALERT_TITLES[alert.kind]}: ${alert.vessel_name}`,
    message: alert.message,
    localTime: `${time} (${alert.time_zone})`,
  };
}

function listPushRecipients(db: Database, companyId: string): Promise<{ pushToken: string }[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('members', 'members.user_id', 'sessions.user_id')
    .select('push_token as pushToken')
    .where('company_id', '=', companyId)
    .where('push_token', 'is not', null)
    .$narrowType<{ pushToken: NotNull }>()
    .execute();
}

function listEmailRecipients(
  db: Database,
  companyId: string,
): Promise<{ userId: string; email: string }[]> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['users.id as userId', 'email'])
    .where('company_id', '=', companyId)
    .where(alertEmailsEnabledExpression)
    .execute();
}

/** Rejects when `sendResult` is still pending after SEND_TIMEOUT_MS, which frees the worker. */
function applySendTimeout(sendResult: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The sender did not respond within ${SEND_TIMEOUT_MS} ms`)),
      SEND_TIMEOUT_MS,
    );
    sendResult.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
