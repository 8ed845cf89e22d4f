import type { Context } from '../dependencies.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { hashSecret } from '../utils/secrets.js';

export type ClientContext = Context & { clientAddress: string };

/**
 * Runs `checkCredential`, which throws on a wrong password or code, under the sign-in limit for
 * `email` and the client's address. The attempt is counted first, so concurrent guesses cannot
 * exceed the limit. Success refunds that attempt only: anyone can hold a valid invite code for
 * another person's email, so clearing the count would allow unlimited password guesses.
 */
export async function runWithSignInLimit<Result>(
  { rateLimiters, clientAddress }: ClientContext,
  email: string,
  checkCredential: () => Promise<Result>,
): Promise<Result> {
  // Hashed to fit the key column for any address length.
  const key = hashSecret(`${email} ${clientAddress}`);
  await consumeRateLimit(rateLimiters.failedSignIns, key);
  const result = await checkCredential();
  await rateLimiters.failedSignIns.reward(key);
  return result;
}
