import { sql } from 'kysely';
import { z } from 'zod';
import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: defineJsonResponse(200, z.object({ status: z.string() })),
    handle: async ({ db }) => {
      await sql`SELECT 1`.execute(db);
      return { status: 'ok' };
    },
  }),
];
