import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { sessionTokenSchema, signInSchema, signUpSchema } from './schemas.js';
import { signIn, signUp } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create a company and its owner',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    body: signUpSchema,
    response: defineJsonResponse(201, sessionTokenSchema),
    handle: (context) => signUp(context, context.body),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Start a session',
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    body: signInSchema,
    response: defineJsonResponse(200, sessionTokenSchema),
    handle: (context) => signIn(context, context.body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session',
    method: 'post',
    path: '/auth/signout',
    access: 'user',
    response: emptyResponse,
    handle: ({ db, session }) => deleteSession(db, session.tokenHash),
  }),
];
