import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { newVesselSchema, vesselSchema } from './schemas.js';
import { createVessel, deleteVessel, updateVessel } from './service.js';

export const vesselRoutes: Route[] = [
  defineRoute({
    operationId: 'createVessel',
    summary: 'Add a vessel',
    method: 'post',
    path: '/vessels',
    access: 'owner',
    body: newVesselSchema,
    response: defineJsonResponse(201, vesselSchema),
    handle: ({ db, session, body }) => createVessel(db, session.company.id, body),
  }),
  defineRoute({
    operationId: 'updateVessel',
    summary: 'Change a vessel',
    method: 'patch',
    path: '/vessels/{id}',
    access: 'owner',
    params: idParamsSchema,
    body: newVesselSchema.partial(),
    response: defineJsonResponse(200, vesselSchema),
    handle: ({ db, session, params, body }) =>
      updateVessel(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteVessel',
    summary: 'Delete a vessel and all its records',
    method: 'delete',
    path: '/vessels/{id}',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponse,
    handle: ({ db, session, params }) =>
      db
        .transaction()
        .execute((transaction) => deleteVessel(transaction, session.company.id, params.id)),
  }),
];
