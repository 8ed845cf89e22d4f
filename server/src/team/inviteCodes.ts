import { randomInt } from 'node:crypto';
import { pastedCodeSchema } from '../auth/schemas.js';
import type { Database } from '../db/database.js';
import { hashSecret } from '../utils/secrets.js';

/** Crockford's base 32, which omits I, L, O and U. 16 characters hold 80 bits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const INVITE_PAGE_PATH = '/invite';

/** Parses a typed code, a pasted code or a pasted invite link into `XXXX-XXXX-XXXX-XXXX`. */
export const inviteCodeSchema = pastedCodeSchema
  .overwrite(extractCodeFromLink)
  .overwrite(replaceLookalikeLetters)
  .refine((text) => CODE_PATTERN.test(text), `Expected a code of ${CODE_LENGTH} characters`)
  .transform(groupCharacters);

function extractCodeFromLink(text: string): string {
  return text.match(/[?&]code=(\w+)/i)?.[1] ?? text;
}

function replaceLookalikeLetters(text: string): string {
  return text.replaceAll('O', '0').replaceAll(/[IL]/g, '1');
}

function groupCharacters(characters: string): string {
  return characters.replaceAll(/.{4}(?!$)/g, '$&-');
}

/** Returns a new code for the invite and stores its hash. Earlier codes stay valid. */
export async function addInviteCode(db: Database, inviteId: string): Promise<string> {
  const characters = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  const code = groupCharacters(characters.join(''));
  await db
    .insertInto('invite_codes')
    .values({ code_hash: hashSecret(code), invite_id: inviteId })
    .execute();
  return code;
}

/** The code is in the query string, which the request log omits. */
export function buildInviteUrl(publicUrl: string, code: string): string {
  return `${publicUrl}${INVITE_PAGE_PATH}?code=${code}`;
}
