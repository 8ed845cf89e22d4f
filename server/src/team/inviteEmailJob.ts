import type { Role } from '../auth/schemas.js';
import type { QueuedJob } from '../jobs/job.js';
import { renderEmail } from '../notifications/emailTemplate.js';
import { addInviteCode, buildInviteUrl } from './inviteCodes.js';
import { isInviteExpired } from './inviteQueries.js';

const ROLE_LABELS: Record<Role, string> = {
  owner: 'an owner',
  member: 'an operator',
  viewer: 'a viewer',
};

/** Generates its own code, because job payloads are stored in plain text. */
export const sendInviteEmailJob: QueuedJob<{ inviteId: string }> = {
  name: 'send_invite_email',
  async run({ db, config, emailSender, now }, { inviteId }) {
    const invite = await db
      .selectFrom('invites')
      .innerJoin('companies', 'companies.id', 'invites.company_id')
      .select(['email', 'role', 'sent_by_name', 'expires_at'])
      .select(['companies.name as company_name', 'companies.time_zone'])
      .where('invites.id', '=', inviteId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (!emailSender || !invite || isInviteExpired(invite, now)) return;

    const code = await addInviteCode(db, inviteId);
    const expiryTime = invite.expires_at.toLocaleString('en-GB', {
      timeZone: invite.time_zone,
      day: 'numeric',
      month: 'long',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    });
    const email = renderEmail({
      to: invite.email,
      subject: `Join ${invite.company_name} on Daytank`,
      paragraphs: [
        `${invite.sent_by_name} invited you to join ${invite.company_name} as ${ROLE_LABELS[invite.role]}.`,
        'Open the link on your phone, or enter this code in the Daytank app. ' +
          `It works once and expires on ${expiryTime}.`,
      ],
      code,
      link: { label: 'Accept invitation', url: buildInviteUrl(config.PUBLIC_URL, code) },
    });
    await emailSender.send(email);
  },
};
