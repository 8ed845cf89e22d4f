import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ProblemError } from './problems.js';

export const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

/**
 * Returns a reader that parses the body as JSON whatever its Content-Type, and gives `{}` for a
 * request without one. `maxBytes` applies after decompression.
 */
export function createBodyReader(maxBytes: number): BodyReader {
  const parseJson = promisify(express.json({ limit: maxBytes, type: () => true }));

  return async (request, response) => {
    await parseJson(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? new ProblemError(413, 'body_too_large', `The body exceeds ${maxBytes} bytes`)
        : new ProblemError(400, 'malformed_json', 'The body is not a valid UTF-8 JSON object');
    });
    return (request.body as unknown) ?? {};
  };
}

/** False when the headers prove that the decompressed body fits DEFAULT_MAX_BODY_BYTES. */
export function mayHaveLargeBody(request: Request): boolean {
  const contentLength = Number(request.get('Content-Length') ?? Infinity);
  return contentLength > DEFAULT_MAX_BODY_BYTES || request.get('Content-Encoding') !== undefined;
}
