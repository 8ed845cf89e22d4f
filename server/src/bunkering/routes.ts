import { pageQuerySchema } from '../http/pagination.js';
import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { cancelBunkerSession } from './cancellation.js';
import { endBunkerSession } from './completion.js';
import { previewDeliveryNote, updateDeliveryNote } from './deliveryNote.js';
import { getBunkerSession } from './detail.js';
import { recordPastBunkerSession } from './pastSessions.js';
import {
  bunkerPreviewRequestSchema,
  deliveryNoteChangesSchema,
  newBunkerSessionSchema,
  pastBunkerSessionSchema,
} from './requestSchemas.js';
import {
  bunkerPreviewSchema,
  bunkerSessionPageSchema,
  bunkerSessionSchema,
  bunkerSessionSummarySchema,
} from './schemas.js';
import { previewBunkerSession, startBunkerSession } from './start.js';
import { listBunkerSessions } from './summaries.js';

export const bunkeringRoutes: Route[] = [
  defineRoute({
    operationId: 'getBunkerSession',
    summary: 'Get a bunker session with its levels, progress, curve and warnings',
    method: 'get',
    path: '/bunker-sessions/{id}',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, bunkerSessionSchema),
    handle: ({ db, session, params, now }) =>
      getBunkerSession(db, session.company.id, params.id, now),
  }),
  defineRoute({
    operationId: 'listBunkerSessions',
    summary: "List a vessel's bunker sessions, newest first",
    method: 'get',
    path: '/vessels/{id}/bunker-sessions',
    access: 'viewer',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: defineJsonResponse(200, bunkerSessionPageSchema),
    handle: ({ db, session, params, query }) =>
      listBunkerSessions(db, session.company.id, params.id, query),
  }),
  defineRoute({
    operationId: 'startBunkerSession',
    summary: "Start a bunker session at the tanks' current levels",
    method: 'post',
    path: '/vessels/{id}/bunker-sessions',
    access: 'member',
    params: idParamsSchema,
    body: newBunkerSessionSchema,
    response: defineJsonResponse(201, bunkerSessionSchema),
    handle: (context) => startBunkerSession(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: 'previewBunkerSession',
    summary: 'Convert a declared quantity and check that it fits, without storing anything',
    method: 'post',
    path: '/vessels/{id}/bunker-sessions/preview',
    access: 'member',
    params: idParamsSchema,
    body: bunkerPreviewRequestSchema,
    response: defineJsonResponse(200, bunkerPreviewSchema),
    handle: ({ db, session, params, body }) =>
      previewBunkerSession(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'recordPastBunkerSession',
    summary: 'Record a past bunkering, measured from stored readings',
    method: 'post',
    path: '/vessels/{id}/bunker-sessions/past',
    access: 'member',
    params: idParamsSchema,
    body: pastBunkerSessionSchema,
    response: defineJsonResponse(201, bunkerSessionSchema),
    handle: (context) => recordPastBunkerSession(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: 'updateDeliveryNote',
    summary: "Change a bunker session's port, declared quantity or delivery note fields",
    method: 'patch',
    path: '/bunker-sessions/{id}',
    access: 'member',
    params: idParamsSchema,
    body: deliveryNoteChangesSchema,
    response: defineJsonResponse(200, bunkerSessionSchema),
    handle: (context) => updateDeliveryNote(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: 'previewDeliveryNote',
    summary: "Get a bunker session's result with a corrected note, without storing anything",
    method: 'post',
    path: '/bunker-sessions/{id}/preview',
    access: 'member',
    params: idParamsSchema,
    body: deliveryNoteChangesSchema,
    response: defineJsonResponse(200, bunkerSessionSummarySchema),
    handle: ({ db, session, params, body }) =>
      previewDeliveryNote(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'endBunkerSession',
    summary: 'Complete a bunker session, optionally correcting its delivery note',
    method: 'post',
    path: '/bunker-sessions/{id}/end',
    access: 'member',
    params: idParamsSchema,
    body: deliveryNoteChangesSchema,
    response: defineJsonResponse(200, bunkerSessionSchema),
    handle: (context) => endBunkerSession(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: 'cancelBunkerSession',
    summary: 'Cancel an active bunker session or a recorded past bunkering',
    method: 'post',
    path: '/bunker-sessions/{id}/cancel',
    access: 'member',
    params: idParamsSchema,
    response: defineJsonResponse(200, bunkerSessionSchema),
    handle: (context) => cancelBunkerSession(context, context.params.id),
  }),
];
