import { z } from 'zod';
import { companySchema, roleSchema } from '../auth/schemas.js';
import { idSchema } from '../http/schemas.js';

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
