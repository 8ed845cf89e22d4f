import { createWrongPasswordError, runWithVerifiedPassword } from '../auth/passwordCheck.js';
import { hashPassword } from '../auth/passwords.js';
import { deleteOtherSessions, type Session } from '../auth/sessions.js';
import type { ClientContext } from '../auth/signInLimit.js';
import type { Database } from '../db/database.js';
import type { ChangePasswordInput } from './schemas.js';

/** Also ends the user's other sessions and cancels a pending password reset. */
export function changePassword(
  context: ClientContext,
  session: Session,
  input: ChangePasswordInput,
): Promise<void> {
  const passwordCheck = {
    email: session.user.email,
    password: input.current_password,
    createError: () => createWrongPasswordError('current_password'),
  };

  return runWithVerifiedPassword(context, passwordCheck, async (transaction, userId) => {
    await storePassword(transaction, userId, input.new_password);
    await transaction.deleteFrom('password_resets').where('user_id', '=', userId).execute();
    await deleteOtherSessions(transaction, session);
  });
}

export async function storePassword(db: Database, userId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', userId)
    .execute();
}
