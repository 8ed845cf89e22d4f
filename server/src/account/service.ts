import type { Session } from '../auth/sessions.js';
import type { Context } from '../dependencies.js';
import { ProblemError } from '../http/problems.js';
import { alertEmailsEnabledExpression } from './alertEmails.js';
import type { Account, AccountChanges } from './schemas.js';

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

export async function updateAccount(
  context: Context,
  session: Session,
  { name, alert_emails_enabled: alertEmailsEnabled }: AccountChanges,
): Promise<Account> {
  if (alertEmailsEnabled !== undefined && !session.company) {
    throw new ProblemError(403, 'no_company', 'alert_emails_enabled requires a company');
  }

  await context.db.transaction().execute(async (transaction) => {
    const userId = session.user.id;
    if (name !== undefined) {
      await transaction.updateTable('users').set({ name }).where('id', '=', userId).execute();
    }
    if (alertEmailsEnabled !== undefined) {
      await transaction
        .updateTable('members')
        .set({ alert_emails_enabled: alertEmailsEnabled })
        .where('user_id', '=', userId)
        .execute();
    }
  });

  const account = await getAccount(context, session);
  return name === undefined ? account : { ...account, name };
}
