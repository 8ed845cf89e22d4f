import express, { type Express, type Request, type RequestHandler } from 'express';
import type { Schema } from '@/api/types';
import { DEFAULT_RESPONSES } from './fixtures';
import { listOperations, type OperationId } from './openApiOperations';
import type { Responses } from './responses';

type ReceivedRequest = Pick<Request, 'params' | 'query' | 'body'>;

type StandInApi = {
  app: Express;
  /** The success body of each operation. Assign to change what it answers. */
  responses: Responses;
  /** Replaces an operation's behaviour, for a body that depends on the request. */
  handlers: Partial<Record<OperationId, RequestHandler>>;
  failOperation: (
    operationId: OperationId,
    problem: Pick<Schema<'Problem'>, 'status' | 'code' | 'errors'>,
  ) => void;
  listRequests: (operationId: OperationId) => ReceivedRequest[];
};

/** An in-memory API with the server's routes. It serves fixtures and holds no business rule. */
export function createStandInApi(): StandInApi {
  const app = express().use(express.json());
  const responses = { ...DEFAULT_RESPONSES };
  const handlers: StandInApi['handlers'] = {};
  const requests: Partial<Record<OperationId, ReceivedRequest[]>> = {};

  for (const { operationId, method, path, successStatus } of listOperations()) {
    if (!(operationId in responses)) continue;

    app[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response, next) => {
      const { params, query, body } = request;
      (requests[operationId] ??= []).push({ params, query, body });

      const handler = handlers[operationId];
      if (handler) return handler(request, response, next);

      const responseBody = responses[operationId];
      if (path.endsWith('.csv')) {
        const byteCount = Buffer.byteLength(String(responseBody));
        response.type('csv').set('X-Uncompressed-Length', String(byteCount));
      }
      response.status(successStatus).send(responseBody);
    });
  }

  return {
    app,
    responses,
    handlers,
    failOperation(operationId, problem) {
      handlers[operationId] = (_request, response) => {
        response.status(problem.status).type('application/problem+json').json(problem);
      };
    },
    listRequests: (operationId) => requests[operationId] ?? [],
  };
}
