import { sessionTokenSchema } from '../auth/schemas.js';
import { defineJsonResponse, emptyResponse, htmlResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { acceptInvite } from './inviteAcceptance.js';
import { INVITE_PAGE_PATH } from './inviteCodes.js';
import { renderInvitePage } from './invitePage.js';
import { listPendingInvites } from './inviteQueries.js';
import { createInvite, resendInvite, revokeInvite } from './invites.js';
import { verifyInviteCode } from './inviteVerification.js';
import { listMembers } from './memberQueries.js';
import { changeMemberRole, removeMember } from './members.js';
import {
  acceptInviteSchema,
  invitePageQuerySchema,
  invitePreviewSchema,
  issuedInviteSchema,
  memberParamsSchema,
  memberSchema,
  newInviteSchema,
  previewInviteSchema,
  roleChangeSchema,
  teamSchema,
} from './schemas.js';

export const teamRoutes: Route[] = [
  defineRoute({
    operationId: 'getTeam',
    summary: 'List the members and pending invites',
    method: 'get',
    path: '/team',
    access: 'owner',
    response: defineJsonResponse(200, teamSchema),
    handle: async ({ db, session, now }) => ({
      members: await listMembers(db, session.company.id),
      invites: await listPendingInvites(db, session.company.id, now),
    }),
  }),
  defineRoute({
    operationId: 'changeMemberRole',
    summary: "Change a member's role",
    method: 'patch',
    path: '/team/members/{user_id}',
    access: 'owner',
    params: memberParamsSchema,
    body: roleChangeSchema,
    response: defineJsonResponse(200, memberSchema),
    handle: ({ db, session, params, body }) =>
      changeMemberRole(db, session, params.user_id, body.role),
  }),
  defineRoute({
    operationId: 'removeMember',
    summary: 'Remove a member and end their sessions',
    method: 'delete',
    path: '/team/members/{user_id}',
    access: 'owner',
    params: memberParamsSchema,
    response: emptyResponse,
    handle: ({ db, session, params }) => removeMember(db, session, params.user_id),
  }),
  defineRoute({
    operationId: 'createInvite',
    summary: 'Invite someone by email, replacing their pending invite',
    method: 'post',
    path: '/team/invites',
    access: 'owner',
    body: newInviteSchema,
    response: defineJsonResponse(201, issuedInviteSchema),
    handle: (context) => createInvite(context, context.body),
  }),
  defineRoute({
    operationId: 'resendInvite',
    summary: 'Send an invite again with a new code',
    method: 'post',
    path: '/team/invites/{id}/resend',
    access: 'owner',
    params: idParamsSchema,
    response: defineJsonResponse(200, issuedInviteSchema),
    handle: (context) => resendInvite(context, context.params.id),
  }),
  defineRoute({
    operationId: 'revokeInvite',
    summary: 'Revoke an invite',
    method: 'delete',
    path: '/team/invites/{id}',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponse,
    handle: (context) => revokeInvite(context, context.params.id),
  }),
  defineRoute({
    operationId: 'getInvitePage',
    summary: 'Show an invite code with a link that opens the app',
    method: 'get',
    path: INVITE_PAGE_PATH,
    access: 'public',
    query: invitePageQuerySchema,
    response: htmlResponse,
    handle: ({ query }) => renderInvitePage(query.code),
  }),
  defineRoute({
    operationId: 'previewInvite',
    summary: 'Describe an invite without accepting it',
    method: 'post',
    path: '/auth/preview-invite',
    access: 'public',
    body: previewInviteSchema,
    response: defineJsonResponse(200, invitePreviewSchema),
    handle: (context) => verifyInviteCode(context, context.body.invite_code),
  }),
  defineRoute({
    operationId: 'acceptInvite',
    summary: 'Join a company with a new or existing account and start a session',
    method: 'post',
    path: '/auth/accept-invite',
    access: 'public',
    body: acceptInviteSchema,
    response: defineJsonResponse(200, sessionTokenSchema),
    handle: (context) => acceptInvite(context, context.body),
  }),
];
