import { pageQuerySchema } from '../http/pagination.js';
import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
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
];
