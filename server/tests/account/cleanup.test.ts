import { expect, it } from 'vitest';
import { deleteExpiredCredentialsJob } from '../../src/account/cleanupJob.js';
import { createOwner } from '../support/accounts.js';
import { clock, db, runScheduledJob } from '../support/server.js';
import { createInvite, requestPasswordReset } from '../support/team.js';

const MINUTES_PER_DAY = 24 * 60;

function runCleanupAfter(minutes) {
  clock.advanceMinutes(minutes);
  return runScheduledJob(deleteExpiredCredentialsJob);
}

function listRows(table, column, value) {
  return db.selectFrom(table).selectAll().where(column, '=', value).execute();
}

it.each([
  ['keeps', 29, 1],
  ['deletes', 30, 0],
])('%s a session that was idle for %i days', async (_verb, days, expectedRowCount) => {
  const user = await createOwner();

  await runCleanupAfter(days * MINUTES_PER_DAY);

  expect(await listRows('sessions', 'user_id', user.user_id)).toHaveLength(expectedRowCount);
});

it.each([
  ['keeps', 29, 1],
  ['deletes', 30, 0],
])('%s a password reset after %i minutes', async (_verb, minutes, expectedRowCount) => {
  const user = await createOwner();
  await requestPasswordReset(user.email);

  await runCleanupAfter(minutes);

  expect(await listRows('password_resets', 'user_id', user.user_id)).toHaveLength(expectedRowCount);
});

it.each([
  ['keeps', 36, 1],
  ['deletes', 37, 0],
])('%s an invite and its code after %i days', async (_verb, days, expectedRowCount) => {
  const invite = await createInvite(await createOwner());

  await runCleanupAfter(days * MINUTES_PER_DAY);

  expect(await listRows('invites', 'id', invite.id)).toHaveLength(expectedRowCount);
  expect(await listRows('invite_codes', 'invite_id', invite.id)).toHaveLength(expectedRowCount);
});
