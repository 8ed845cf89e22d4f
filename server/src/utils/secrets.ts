import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 16;

/** Returns hexadecimal after `prefix`, so that a double tap selects the whole secret. */
export function generateSecret(prefix: string): string {
  return `${prefix}_${randomBytes(SECRET_BYTE_COUNT).toString('hex')}`;
}

/** For random, high-entropy secrets only. Passwords use `hashPassword`. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
