import { sql } from 'kysely';
import { vi } from 'vitest';
import { db, dependencies, runQueuedJobs, smtpSink } from './server.js';

const UNLOCK_TIMEOUT_MS = 30_000;

/** Runs the queued jobs and returns the emails that `address` has received, oldest first. */
export async function receiveEmails(address) {
  await runQueuedJobs();
  return smtpSink.emails.filter(({ to }) => to === address);
}

export async function receiveInviteCode(address) {
  return (await receiveEmails(address)).at(-1).text.match(/^\w{4}(-\w{4}){3}$/m)[0];
}

export async function receiveResetCode(address) {
  return (await receiveEmails(address)).at(-1).text.match(/^\d{8}$/m)[0];
}

/** Runs the queued jobs while every send fails, then makes their retries due. */
export async function runQueuedJobsWithSmtpDown() {
  const sendSpy = vi.spyOn(dependencies.emailSender, 'send');
  sendSpy.mockRejectedValue(new Error('421 Service not available'));
  await runQueuedJobs();
  sendSpy.mockRestore();
  // The worker can return before it has recorded a failure, and a locked job is not rescheduled.
  await vi.waitUntil(areAllJobsUnlocked, { timeout: UNLOCK_TIMEOUT_MS });
  await sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())
  `.execute(db);
}

async function areAllJobsUnlocked() {
  const query = sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`;
  return (await query.execute(db)).rows.length === 0;
}

/** Returns every row of the application's tables and of the job queue as one string. */
export async function dumpDatabase() {
  const { rows } = await sql`
    SELECT schema_to_xml('public', false, false, '')::text
      || schema_to_xml('graphile_worker', false, false, '')::text AS content
  `.execute(db);
  return rows[0].content;
}
