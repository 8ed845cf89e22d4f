import { defineJsonResponse, emptyResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { createNote, deleteNote, getNote, listNotes, updateNote } from './notes.js';
import {
  maintenanceSchema,
  newNoteSchema,
  newServiceRecordSchema,
  noteChangesSchema,
  notePageSchema,
  noteQuerySchema,
  noteSchema,
  serviceRecordSchema,
} from './schemas.js';
import { getMaintenance } from './service.js';
import { recordService } from './serviceRecords.js';

export const maintenanceRoutes: Route[] = [
  defineRoute({
    operationId: 'getMaintenance',
    summary: "Get a vessel's service schedule and anomalies",
    method: 'get',
    path: '/vessels/{id}/maintenance',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, maintenanceSchema),
    handle: ({ db, session, params, now }) =>
      getMaintenance(db, session.company.id, params.id, now),
  }),
  defineRoute({
    operationId: 'recordService',
    summary: "Record an engine's service",
    method: 'post',
    path: '/engines/{id}/service-records',
    access: 'member',
    params: idParamsSchema,
    body: newServiceRecordSchema,
    response: defineJsonResponse(201, serviceRecordSchema),
    handle: ({ db, session, params, body, now }) =>
      recordService(db, session, params.id, body, now),
  }),
  defineRoute({
    operationId: 'listNotes',
    summary: "List a vessel's maintenance notes",
    method: 'get',
    path: '/vessels/{id}/notes',
    access: 'viewer',
    params: idParamsSchema,
    query: noteQuerySchema,
    response: defineJsonResponse(200, notePageSchema),
    handle: ({ db, session, params, query }) => listNotes(db, session.company.id, params.id, query),
  }),
  defineRoute({
    operationId: 'createNote',
    summary: 'Add a maintenance note',
    method: 'post',
    path: '/vessels/{id}/notes',
    access: 'member',
    params: idParamsSchema,
    body: newNoteSchema,
    response: defineJsonResponse(201, noteSchema),
    handle: ({ db, session, params, body, now }) => createNote(db, session, params.id, body, now),
  }),
  defineRoute({
    operationId: 'getNote',
    summary: 'Get a maintenance note',
    method: 'get',
    path: '/notes/{id}',
    access: 'viewer',
    params: idParamsSchema,
    response: defineJsonResponse(200, noteSchema),
    handle: ({ db, session, params }) => getNote(db, session.company.id, params.id),
  }),
  defineRoute({
    operationId: 'updateNote',
    summary: 'Edit, complete or reopen a maintenance note',
    method: 'patch',
    path: '/notes/{id}',
    access: 'member',
    params: idParamsSchema,
    body: noteChangesSchema,
    response: defineJsonResponse(200, noteSchema),
    handle: ({ db, session, params, body }) => updateNote(db, session.company.id, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteNote',
    summary: 'Delete a maintenance note',
    method: 'delete',
    path: '/notes/{id}',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponse,
    handle: ({ db, session, params }) => deleteNote(db, session.company.id, params.id),
  }),
];
