import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getVessel } from '../vessels/queries.js';
import { speedProfileSchema } from './efficiency/schemas.js';
import { getSpeedProfile } from './efficiency/service.js';
import { consumptionQuerySchema, consumptionSchema } from './schemas.js';
import { getConsumption } from './service.js';

export const consumptionRoutes: Route[] = [
  defineRoute({
    operationId: 'getConsumption',
    summary: "Get a vessel's totals and each engine's flow over a rolling period",
    method: 'get',
    path: '/vessels/{id}/consumption',
    access: 'viewer',
    params: idParamsSchema,
    query: consumptionQuerySchema,
    response: defineJsonResponse(200, consumptionSchema),
    handle: async ({ db, session, params, query, now }) => {
      const vessel = await getVessel(db, session.company.id, params.id);
      return getConsumption(db, vessel, query.period, now);
    },
  }),
  defineRoute({
    operationId: 'getSpeedProfile',
    summary: "Get a vessel's litres per mile by speed over the last 30 days",
    method: 'get',
    path: '/vessels/{id}/speed-profile',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, speedProfileSchema),
    handle: async ({ db, session, params, now }) => {
      const vessel = await getVessel(db, session.company.id, params.id);
      return getSpeedProfile(db, vessel, now);
    },
  }),
];
