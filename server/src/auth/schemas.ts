import { z } from 'zod';
import { idSchema, nameSchema } from '../http/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

export const roleSchema = z.enum(['owner', 'member', 'viewer']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** A password to verify. A short one is wrong rather than invalid. */
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isIanaTimeZone, 'Expected an IANA time zone such as Asia/Jakarta');

function isIanaTimeZone(timeZone: string): boolean {
  try {
    // Node 22 also accepts offsets such as +07:10, which need not align with 15-minute rollups.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema.optional(),
  company_name: nameSchema.default('My company'),
  time_zone: timeZoneSchema.default('UTC'),
});
export type SignUpInput = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInInput = z.output<typeof signInSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.output<typeof sessionTokenSchema>;

export const companySchema = z
  .object({ id: idSchema, name: z.string(), time_zone: z.string() })
  .meta({ id: 'Company' });
export type Company = z.output<typeof companySchema>;
