import { sessionTokenSchema } from '../auth/schemas.js';
import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { changePassword } from './passwordChange.js';
import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePasswordSchema, forgotPasswordSchema, resetPasswordSchema } from './schemas.js';

export const passwordRoutes: Route[] = [
  defineRoute({
    operationId: 'changePassword',
    summary: 'Change the password and end the other sessions',
    method: 'post',
    path: '/me/password',
    access: 'user',
    body: changePasswordSchema,
    response: emptyResponse,
    handle: (context) => changePassword(context, context.session, context.body),
  }),
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Email a reset code if the account exists',
    method: 'post',
    path: '/auth/forgot-password',
    access: 'public',
    body: forgotPasswordSchema,
    response: emptyResponse,
    handle: (context) => requestPasswordReset(context, context.body.email),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a password with a reset code, end all sessions and start a new one',
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    body: resetPasswordSchema,
    response: defineJsonResponse(200, sessionTokenSchema),
    handle: (context) => resetPassword(context, context.body),
  }),
];
