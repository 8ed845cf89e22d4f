import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { trackQuerySchema, trackSchema } from './schemas.js';
import { getTrack } from './service.js';

export const trackRoutes: Route[] = [
  defineRoute({
    operationId: 'getTrack',
    summary: "Get a vessel's track over a rolling period",
    method: 'get',
    path: '/vessels/{id}/track',
    access: 'viewer',
    params: idParamsSchema,
    query: trackQuerySchema,
    response: defineJsonResponse(200, trackSchema),
    handle: ({ db, session, params, query, now }) =>
      getTrack(db, session.company.id, params.id, query.period, now),
  }),
];
