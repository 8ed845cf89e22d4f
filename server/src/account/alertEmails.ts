import { sql } from 'kysely';

/** A member's own choice, or the default: on for owners and operators. */
export const alertEmailsEnabledExpression = sql<boolean>`
  coalesce(members.alert_emails_enabled, members.role <> 'viewer')
`;
