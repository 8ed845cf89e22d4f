import { csvResponse, defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { buildFleetCsv, buildVesselCsv } from './csv.js';
import {
  csvQuerySchema,
  fleetReportSchema,
  reportQuerySchema,
  vesselReportSchema,
} from './schemas.js';
import { getFleetReport, getVesselReport, listTrendBalances } from './service.js';

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: 'getVesselReport',
    summary: "Get a vessel's figures for a calendar period, with their trend",
    method: 'get',
    path: '/vessels/{id}/report',
    access: 'viewer',
    params: idParamsSchema,
    query: reportQuerySchema,
    response: defineJsonResponse(200, vesselReportSchema),
    handle: ({ db, session, params, query, now }) =>
      getVesselReport(db, session.company, params.id, query, now),
  }),
  defineRoute({
    operationId: 'exportVesselReport',
    summary: "Export a vessel's report: the selected period, then the earlier ones of its trend",
    method: 'get',
    path: '/vessels/{id}/report.csv',
    access: 'viewer',
    params: idParamsSchema,
    query: csvQuerySchema,
    response: csvResponse,
    handle: async ({ db, session, params, query, now }) => {
      const report = await getVesselReport(db, session.company, params.id, query, now);
      return buildVesselCsv(report, await listTrendBalances(db, report, now), query.delimiter);
    },
  }),
  defineRoute({
    operationId: 'getFleetReport',
    summary: "Get every vessel's figures for a calendar period, with their totals",
    method: 'get',
    path: '/fleet/report',
    access: 'viewer',
    query: reportQuerySchema,
    response: defineJsonResponse(200, fleetReportSchema),
    handle: ({ db, session, query, now }) => getFleetReport(db, session.company, query, now),
  }),
  defineRoute({
    operationId: 'exportFleetReport',
    summary: 'Export the fleet report: one row per vessel, then the totals',
    method: 'get',
    path: '/fleet/report.csv',
    access: 'viewer',
    query: csvQuerySchema,
    response: csvResponse,
    handle: async ({ db, session, query, now }) => {
      const report = await getFleetReport(db, session.company, query, now);
      return buildFleetCsv(report, query.delimiter);
    },
  }),
];
