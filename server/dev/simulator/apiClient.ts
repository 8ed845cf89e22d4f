import type { z } from 'zod';
import { ProblemError, problemSchema } from '../../src/http/problems.js';
import type { batchResultSchema, GatewayReading } from '../../src/ingest/schemas.js';

export type ApiClient = { baseUrl: string; headers?: Record<string, string> };

export type GatewayRecord = { serial: string; ts: string; readings: GatewayReading[] };

export type BatchResult = z.output<typeof batchResultSchema>;

/** Returns the response body. Throws a ProblemError when the server refuses the request. */
export async function requestApi<Body>(
  { baseUrl, headers }: ApiClient,
  method: 'GET' | 'POST',
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const content: unknown = response.status === 204 ? undefined : await response.json();
  if (response.ok) return content as Body;

  const { status, code, detail } = problemSchema.parse(content);
  throw new ProblemError(status, code, `${method} ${path} returned ${status}: ${detail}`);
}

export function postBatch(
  baseUrl: string,
  deviceKey: string,
  records: GatewayRecord[],
): Promise<BatchResult> {
  const client = { baseUrl, headers: { 'X-Device-Key': deviceKey } };
  return requestApi(client, 'POST', '/ingest/batch', { records });
}
