import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { dashboardSchema, fleetSchema } from './schemas.js';
import { getDashboard, getFleet } from './service.js';

export const fleetRoutes: Route[] = [
  defineRoute({
    operationId: 'getFleet',
    summary: "List the company's vessels with their current figures",
    method: 'get',
    path: '/vessels',
    access: 'viewer',
    response: defineJsonResponse(200, fleetSchema),
    handle: ({ db, session, now }) => getFleet(db, session.company, now),
  }),
  defineRoute({
    operationId: 'getDashboard',
    summary: "Get a vessel's current tanks, engines and position",
    method: 'get',
    path: '/vessels/{id}/dashboard',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, dashboardSchema),
    handle: ({ db, session, params, now }) => getDashboard(db, session.company, params.id, now),
  }),
];
