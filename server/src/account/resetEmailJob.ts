import { randomInt } from 'node:crypto';
import { hashPassword } from '../auth/passwords.js';
import type { QueuedJob } from '../jobs/job.js';
import { renderEmail } from '../notifications/emailTemplate.js';
import { MS_PER_MINUTE } from '../utils/time.js';
import { RESET_CODE_LENGTH } from './schemas.js';

const RESET_LIFETIME_MINUTES = 30;

export function getResetExpiry(now: Date): Date {
  return new Date(now.getTime() + RESET_LIFETIME_MINUTES * MS_PER_MINUTE);
}

/**
 * Generates the code, because job payloads are stored in plain text, and restarts its lifetime.
 * Sends nothing when `resetId` is unknown, replaced or expired.
 */
export const sendResetEmailJob: QueuedJob<{ resetId: string }> = {
  name: 'send_reset_email',
  async run({ db, emailSender, now }, { resetId }) {
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    // A fast hash of so few digits could be reversed by enumeration.
    const codeHash = await hashPassword(code);
    const user = await db
      .updateTable('password_resets')
      .from('users')
      .set({ code_hash: codeHash, expires_at: getResetExpiry(now) })
      .whereRef('users.id', '=', 'password_resets.user_id')
      .where('password_resets.id', '=', resetId)
      .where('expires_at', '>', now)
      .returning('users.email')
      .executeTakeFirst();
    if (!user) return;

    const email = renderEmail({
      to: user.email,
      subject: 'Reset your Daytank password',
      paragraphs: [
        "If you didn't ask to reset your password, ignore this email. Nothing has changed.",
        'To choose a new password, enter this code in the Daytank app. ' +
          `It works once and expires in ${RESET_LIFETIME_MINUTES} minutes.`,
      ],
      code,
    });
    await emailSender?.send(email);
  },
};
