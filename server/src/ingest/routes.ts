import { defineJsonResponse } from '../http/responses.js';
import { defineRoute, type Route } from '../http/route.js';
import {
  batchResultSchema,
  gatewayBatchSchema,
  gatewayRecordSchema,
  recordResultSchema,
} from './schemas.js';
import { ingestRecord, ingestRecords, recordInvalidPost } from './service.js';

const MAX_BATCH_BYTES = 5 * 1024 * 1024;
/** One batch is validated while PostgreSQL stores the other. Each further one costs memory. */
const MAX_CONCURRENT_BATCH_COUNT = 2;

export const ingestRoutes: Route[] = [
  defineRoute({
    operationId: 'ingestRecord',
    summary: 'Store one sensor record',
    method: 'post',
    path: '/ingest',
    access: 'device',
    body: gatewayRecordSchema,
    response: defineJsonResponse(202, recordResultSchema),
    onInvalidBody: recordInvalidPost,
    handle: (context) => ingestRecord(context, context.body),
  }),
  defineRoute({
    operationId: 'ingestBatch',
    summary: 'Store up to 1,000 sensor records',
    method: 'post',
    path: '/ingest/batch',
    access: 'device',
    body: gatewayBatchSchema,
    maxBodyBytes: MAX_BATCH_BYTES,
    maxConcurrency: MAX_CONCURRENT_BATCH_COUNT,
    response: defineJsonResponse(202, batchResultSchema),
    onInvalidBody: recordInvalidPost,
    handle: (context) => ingestRecords(context, context.body.records),
  }),
];
