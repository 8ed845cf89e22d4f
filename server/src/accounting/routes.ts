import { pageQuerySchema } from '../http/pagination.js';
import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { fuelLossSchema } from './losses/schemas.js';
import { getFuelLoss } from './losses/service.js';
import { newTransferSchema, transferPageSchema, transferSchema } from './transfers/schemas.js';
import { deleteTransfer, listTransfers, recordTransfer } from './transfers/service.js';

export const accountingRoutes: Route[] = [
  defineRoute({
    operationId: 'listTransfers',
    summary: 'List the transfers of fuel off a vessel',
    method: 'get',
    path: '/vessels/{id}/transfers',
    access: 'viewer',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: defineJsonResponse(200, transferPageSchema),
    handle: ({ db, session, params, query }) =>
      listTransfers(db, session.company.id, params.id, query),
  }),
  defineRoute({
    operationId: 'recordTransfer',
    summary: 'Record a transfer of fuel off a vessel',
    method: 'post',
    path: '/vessels/{id}/transfers',
    access: 'member',
    params: idParamsSchema,
    body: newTransferSchema,
    response: defineJsonResponse(201, transferSchema),
    handle: ({ db, session, params, body, now }) =>
      recordTransfer(db, session, params.id, body, now),
  }),
  defineRoute({
    operationId: 'deleteTransfer',
    summary: 'Delete a transfer',
    method: 'delete',
    path: '/transfers/{id}',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponse,
    handle: ({ db, session, params }) => deleteTransfer(db, session.company.id, params.id),
  }),
  defineRoute({
    operationId: 'getFuelLoss',
    summary: 'Get the unexplained loss whose id is the ref_id of a fuel_loss alert',
    method: 'get',
    path: '/fuel-losses/{id}',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, fuelLossSchema),
    handle: ({ db, session, params, now }) => getFuelLoss(db, session.company.id, params.id, now),
  }),
];
