import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { authorizeRequest, type Access, type Credentials } from '../auth/access.js';
import { createContext, type Context, type Dependencies } from '../dependencies.js';
import { createAdmissionQueue } from './admissionQueue.js';
import { createValidationError, ProblemError } from './problems.js';
import { createBodyReader, DEFAULT_MAX_BODY_BYTES } from './requestBody.js';
import type { ResponseDefinition } from './responses.js';

type AuthorizedContext<RouteAccess extends Access> = Context &
  Credentials[RouteAccess] & { clientAddress: string };

type RouteContract<RouteAccess, Params, Query, Body, Result> = {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax: `/vessels/{id}`. */
  path: string;
  access: RouteAccess;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  maxBodyBytes?: number;
  /** Bounds the memory and database connections that a route with large bodies can take. */
  maxConcurrency?: number;
  response: ResponseDefinition<Result>;
};

type RouteHandlers<RouteAccess extends Access, Input, Result> = {
  handle: (context: AuthorizedContext<RouteAccess> & Input) => Promise<Result> | Result;
  /** Runs before a malformed, oversized or invalid body is rejected. */
  onInvalidBody?: (context: AuthorizedContext<RouteAccess>, error: ProblemError) => Promise<void>;
};

export type Route = RouteContract<Access, unknown, unknown, unknown, never> & {
  createHandler: (dependencies: Dependencies) => RequestHandler;
};

/** One definition gives the access check, input validation, handler types and OpenAPI entry. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result>(
  definition: RouteContract<RouteAccess, Params, Query, Body, Result> &
    RouteHandlers<RouteAccess, { params: Params; query: Query; body: Body }, NoInfer<Result>>,
): Route {
  const { handle, onInvalidBody, ...contract } = definition;
  const readBody = createBodyReader(contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);

  async function parseBody(
    request: Request,
    response: Response,
    context: AuthorizedContext<RouteAccess>,
  ): Promise<Body> {
    // express.json would treat the unread body of a client that has disconnected as absent.
    if (contract.body && !request.socket.readable) {
      throw new ProblemError(
        400,
        'malformed_json',
        'The connection closed before the body was read',
      );
    }
    try {
      const body = contract.body && (await readBody(request, response));
      return parseInput(contract.body, body, createValidationError);
    } catch (error) {
      if (error instanceof ProblemError) await onInvalidBody?.(context, error);
      throw error;
    }
  }

  function createHandler(dependencies: Dependencies): RequestHandler {
    const enqueue = contract.maxConcurrency && createAdmissionQueue(contract.maxConcurrency);

    return async (request, response) => {
      const clientContext = { ...createContext(dependencies), clientAddress: request.ip ?? '' };
      const credentials = await authorizeRequest(contract.access, request, clientContext);
      const context = Object.assign(clientContext, credentials);

      const params = parseInput(contract.params, request.params, createMalformedIdError);
      const query = parseInput(contract.query, request.query, createValidationError);
      const loadBody = (): Promise<Body> => parseBody(request, response, context);
      const handleBody = async (body: Body): Promise<Result> =>
        handle(Object.assign(context, { params, query, body }));

      const result = await (enqueue ? enqueue(loadBody, handleBody) : loadBody().then(handleBody));
      contract.response.send(response.status(contract.response.status), result);
    };
  }

  return { ...contract, createHandler };
}

/** Without a schema the value is undefined, and its type is inferred as `unknown`. */
function parseInput<Value>(
  schema: z.ZodType<Value> | undefined,
  input: unknown,
  createError: (error: z.ZodError) => ProblemError,
): Value {
  const result = schema?.safeParse(input);
  if (result?.error) throw createError(result.error);
  return result?.data as Value;
}

function createMalformedIdError(): ProblemError {
  return new ProblemError(404, 'not_found', 'The id in the path is not a UUID');
}
