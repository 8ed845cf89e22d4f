import { companySchema } from '../auth/schemas.js';
import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { createListSchema } from '../http/schemas.js';
import { createCompany, updateCompany } from './company.js';
import { companyChangesSchema, newCompanySchema, timeZoneOptionSchema } from './schemas.js';
import { listTimeZones } from './timeZones.js';

export const companyRoutes: Route[] = [
  defineRoute({
    operationId: 'createCompany',
    summary: 'Create a company for a user who has none',
    method: 'post',
    path: '/company',
    access: 'user',
    body: newCompanySchema,
    response: defineJsonResponse(201, companySchema),
    handle: (context) => createCompany(context, context.session.user.id, context.body),
  }),
  defineRoute({
    operationId: 'updateCompany',
    summary: "Change the company's name or time zone",
    method: 'patch',
    path: '/company',
    access: 'owner',
    body: companyChangesSchema,
    response: defineJsonResponse(200, companySchema),
    handle: ({ db, session, body }) => updateCompany(db, session.company.id, body),
  }),
  defineRoute({
    operationId: 'listTimeZones',
    summary: 'List the IANA time zones from west to east',
    method: 'get',
    path: '/time-zones',
    access: 'user',
    response: defineJsonResponse(200, createListSchema(timeZoneOptionSchema)),
    handle: ({ now }) => ({ items: listTimeZones(now) }),
  }),
];
