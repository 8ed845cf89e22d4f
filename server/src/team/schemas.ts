import { z } from 'zod';
import { emailSchema, passwordSchema, roleSchema } from '../auth/schemas.js';
import { idSchema, nameSchema } from '../http/schemas.js';
import { inviteCodeSchema } from './inviteCodes.js';

export const memberSchema = z
  .object({ user_id: idSchema, email: z.string(), name: z.string().nullable(), role: roleSchema })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

export const memberParamsSchema = z.object({ user_id: idSchema });
export const roleChangeSchema = z.object({ role: roleSchema });

const inviteSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: roleSchema,
    status: z.enum(['pending', 'accepted', 'revoked']),
    sent_by_name: z.string(),
    sent_at: z.date(),
    expires_at: z.date(),
    is_expired: z.boolean(),
  })
  .meta({ id: 'Invite' });
export type Invite = z.output<typeof inviteSchema>;

export const teamSchema = z
  .object({
    members: z.array(memberSchema),
    invites: z.array(inviteSchema).describe('Pending invites, newest first'),
  })
  .meta({ id: 'Team' });

export const newInviteSchema = z.object({ email: emailSchema, role: roleSchema });
export type NewInvite = z.output<typeof newInviteSchema>;

export const issuedInviteSchema = z
  .object({
    ...inviteSchema.shape,
    invite_code: z.string().describe('Shown once. The email carries another code for the invite'),
    invite_url: z.string().describe('The page that opens the app with invite_code'),
  })
  .meta({ id: 'IssuedInvite' });
export type IssuedInvite = z.output<typeof issuedInviteSchema>;

/** The page validates `code` itself, so that a truncated link gets HTML, not a problem document. */
export const invitePageQuerySchema = z.object({ code: z.string().optional() });

export const previewInviteSchema = z.object({ invite_code: inviteCodeSchema });

export const invitePreviewSchema = z
  .object({
    company_name: z.string(),
    email: z.string(),
    role: roleSchema,
    sent_by_name: z.string(),
    has_account: z.boolean().describe('Whether accepting takes an existing password or a new one'),
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.output<typeof invitePreviewSchema>;

export const acceptInviteSchema = z.object({
  invite_code: inviteCodeSchema,
  password: passwordSchema.describe('The existing password, or a new one of at least 8 characters'),
  name: nameSchema.optional().describe('Used only for a new account'),
});
export type AcceptInviteInput = z.output<typeof acceptInviteSchema>;
