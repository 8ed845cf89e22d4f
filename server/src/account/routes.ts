import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { accountSchema } from './schemas.js';
import { getAccount } from './service.js';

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
];
