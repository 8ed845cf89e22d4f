import { z } from 'zod';
import { isIanaTimeZone, normalizeTimeZone } from '../account/timeZones.js';
import { idSchema, nameSchema } from '../http/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_PASTED_CODE_LENGTH = 500;
const MAX_TIME_ZONE_LENGTH = 64;

export const roleSchema = z.enum(['owner', 'member', 'viewer']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** A password to verify. A short one is wrong rather than invalid. */
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Upper-cases a code and removes the spaces, dashes and invisible characters of a paste. */
export const pastedCodeSchema = z
  .string()
  .max(MAX_PASTED_CODE_LENGTH)
  .normalize('NFKC')
  .toUpperCase()
  .overwrite((text) => text.replaceAll(/[\s\p{Dash}\p{Cf}]/gu, ''));

export const timeZoneSchema = z
  .string()
  .trim()
  .max(MAX_TIME_ZONE_LENGTH)
  .refine(isIanaTimeZone, 'Expected an IANA time zone such as Asia/Jakarta')
  .transform(normalizeTimeZone);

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
