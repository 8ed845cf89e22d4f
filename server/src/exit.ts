import { DatabaseUnavailableError } from './db/errors.js';

/** Ends the process with exit code 1 and one message for the operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

function describeError(error: unknown): string {
  if (error instanceof DatabaseUnavailableError) {
    return `The database at DATABASE_URL is unavailable: ${describeError(error.cause)}`;
  }
  // A connection to a host name with several addresses fails with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}
