import { ProblemError } from '../../src/http/problems.js';

/**
 * A `catch` handler for the operator's actions, which a user's edits can make impossible: a tank
 * may be removed or already bunkering. Other errors propagate.
 */
export function ignoreRefusal(error: unknown): null {
  if (error instanceof ProblemError) return null;
  throw error;
}
