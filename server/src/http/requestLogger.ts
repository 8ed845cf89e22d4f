import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. Headers and query strings carry secrets and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, url }: Request) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ status: statusCode }),
    },
  });
}
