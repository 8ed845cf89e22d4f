import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { alertPageSchema, alertQuerySchema, alertSchema } from './schemas.js';
import { acknowledgeAlert, getAlert, listAlerts } from './service.js';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'listAlerts',
    summary: 'List the alerts of the fleet or of one vessel',
    method: 'get',
    path: '/alerts',
    access: 'viewer',
    query: alertQuerySchema,
    response: defineJsonResponse(200, alertPageSchema),
    handle: ({ db, session, query }) => listAlerts(db, session.company.id, query),
  }),
  defineRoute({
    operationId: 'getAlert',
    summary: 'Get an alert',
    method: 'get',
    path: '/alerts/{id}',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, alertSchema),
    handle: ({ db, session, params }) => getAlert(db, session.company.id, params.id),
  }),
  defineRoute({
    operationId: 'acknowledgeAlert',
    summary: 'Acknowledge an alert',
    method: 'post',
    path: '/alerts/{id}/acknowledge',
    access: 'member',
    params: idParamsSchema,
    response: defineJsonResponse(200, alertSchema),
    handle: ({ db, session, params, now }) => acknowledgeAlert(db, session, params.id, now),
  }),
];
