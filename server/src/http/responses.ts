import type { Response } from 'express';
import { z } from 'zod';

export type ResponseDefinition<Result> = {
  status: number;
  content?: { mediaType: string; schema: z.ZodType };
  send: (response: Response, result: Result) => void;
};

/** The result is parsed with `schema`, so a column that the schema omits is never sent. */
export function defineJsonResponse<Schema extends z.ZodType>(
  status: number,
  schema: Schema,
): ResponseDefinition<z.input<Schema>> {
  return {
    status,
    content: { mediaType: 'application/json', schema },
    send: (response, result) => response.json(schema.parse(result)),
  };
}

export const emptyResponse: ResponseDefinition<void> = {
  status: 204,
  send: (response) => response.end(),
};

/**
 * A CSV that is truncated at a row boundary still parses, and compression removes Content-Length,
 * so X-Uncompressed-Length states the byte count that a client must receive.
 */
export const csvResponse: ResponseDefinition<{ fileName: string; content: string }> = {
  status: 200,
  content: { mediaType: 'text/csv', schema: z.string() },
  send: (response, { fileName, content }) =>
    response
      .attachment(fileName)
      .set('X-Uncompressed-Length', String(Buffer.byteLength(content)))
      .send(content),
};

export const htmlResponse: ResponseDefinition<string> = {
  status: 200,
  content: { mediaType: 'text/html', schema: z.string() },
  send: (response, html) => response.type('html').send(html),
};
