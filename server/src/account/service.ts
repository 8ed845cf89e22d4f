import type { Session } from '../auth/sessions.js';
import type { Context } from '../dependencies.js';
import { alertEmailsEnabledExpression } from './alertEmails.js';
import type { Account } from './schemas.js';

export async function getAccount(context: Context, session: Session): Promise<Account> {
  const { user, role, company } = session;
  const member = await context.db
    .selectFrom('members')
    .select(alertEmailsEnabledExpression.as('alert_emails_enabled'))
    .where('user_id', '=', user.id)
    .executeTakeFirst();

  return {
    user_id: user.id,
    email: user.email,
    name: user.name,
    role,
    company,
    alert_emails_enabled: member?.alert_emails_enabled ?? false,
    is_push_available: context.pushSender !== null,
    is_email_available: context.emailSender !== null,
  };
}
