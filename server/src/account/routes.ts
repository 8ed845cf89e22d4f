import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { companyRoutes } from './companyRoutes.js';
import { deleteAccount } from './deletion.js';
import { passwordRoutes } from './passwordRoutes.js';
import { deletePushToken, registerPushToken } from './pushTokens.js';
import {
  accountChangesSchema,
  accountSchema,
  deleteAccountSchema,
  pushTokenSchema,
} from './schemas.js';
import { getAccount, updateAccount } from './service.js';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'getAccount',
    summary: 'Get the signed-in user, their role and their company',
    method: 'get',
    path: '/me',
    access: 'user',
    response: defineJsonResponse(200, accountSchema),
    handle: (context) => getAccount(context, context.session),
  }),
  defineRoute({
    operationId: 'updateAccount',
    summary: "Change the user's name or alert email setting",
    method: 'patch',
    path: '/me',
    access: 'user',
    body: accountChangesSchema,
    response: defineJsonResponse(200, accountSchema),
    handle: (context) => updateAccount(context, context.session, context.body),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account, and the company if the user is its sole member',
    // Not DELETE, whose body some clients and proxies drop.
    method: 'post',
    path: '/me/delete',
    access: 'user',
    body: deleteAccountSchema,
    response: emptyResponse,
    handle: (context) => deleteAccount(context, context.session, context.body),
  }),
  defineRoute({
    operationId: 'registerPushToken',
    summary: "Store the phone's push token with the session",
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    body: pushTokenSchema,
    response: emptyResponse,
    handle: ({ db, session, body }) => registerPushToken(db, session, body.push_token),
  }),
  defineRoute({
    operationId: 'deletePushToken',
    summary: "Delete the session's push token",
    method: 'delete',
    path: '/me/push-token',
    access: 'user',
    response: emptyResponse,
    handle: ({ db, session }) => deletePushToken(db, session),
  }),
  ...passwordRoutes,
  ...companyRoutes,
];
