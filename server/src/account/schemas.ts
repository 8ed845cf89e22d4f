import { z } from 'zod';
import {
  companySchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  pastedCodeSchema,
  roleSchema,
  timeZoneSchema,
} from '../auth/schemas.js';
import { idSchema, nameSchema } from '../http/schemas.js';

export const RESET_CODE_LENGTH = 8;
const RESET_CODE_PATTERN = new RegExp(`^[0-9]{${RESET_CODE_LENGTH}}$`);

/** Fits an entry of the unique index on `sessions.push_token`. */
const MAX_PUSH_TOKEN_LENGTH = 2048;

export const accountSchema = z
  .object({
    user_id: idSchema,
    email: z.string(),
    name: z.string().nullable(),
    role: roleSchema.nullable(),
    company: companySchema.nullable(),
    alert_emails_enabled: z.boolean(),
    is_push_available: z.boolean().describe('Whether the server has a push sender'),
    is_email_available: z.boolean().describe('Whether the server has an SMTP relay'),
  })
  .meta({ id: 'Account' });
export type Account = z.output<typeof accountSchema>;

export const accountChangesSchema = z.object({
  name: nameSchema.nullable().optional(),
  alert_emails_enabled: z.boolean().optional(),
});
export type AccountChanges = z.output<typeof accountChangesSchema>;

export const deleteAccountSchema = z.object({
  password: passwordSchema,
  delete_company: z
    .boolean()
    .optional()
    .describe("The sole member's confirmation that the company and its vessels are deleted too"),
});
export type DeleteAccountInput = z.output<typeof deleteAccountSchema>;

export const changePasswordSchema = z.object({
  current_password: passwordSchema,
  new_password: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  reset_code: pastedCodeSchema.refine(
    (text) => RESET_CODE_PATTERN.test(text),
    `Expected a code of ${RESET_CODE_LENGTH} digits`,
  ),
  new_password: newPasswordSchema,
});
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;

export const pushTokenSchema = z.object({
  push_token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'Expected printable ASCII without spaces'),
});

export const newCompanySchema = z.object({
  name: nameSchema,
  time_zone: timeZoneSchema.default('UTC'),
});
export type NewCompany = z.output<typeof newCompanySchema>;

export const companyChangesSchema = z.object({
  name: nameSchema.optional(),
  time_zone: timeZoneSchema.optional(),
});

export const timeZoneOptionSchema = z
  .object({
    name: z.string(),
    long_name: z.string().nullable().describe('In English, such as India Standard Time'),
    utc_offset_minutes: z.int().describe('At the time of the request'),
  })
  .meta({ id: 'TimeZone' });
export type TimeZoneOption = z.output<typeof timeZoneOptionSchema>;
