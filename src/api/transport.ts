import type { HttpFetch } from '@/services/services';
import { markOffline, markOnline } from '@/store/connectivityStore';
import { rejectSessionToken, useSessionStore } from '@/store/sessionStore';
import { ensureByteOrderMark } from '@/utils/text/byteOrderMark';
import { ApiError, hasErrorCode, isConnectionError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Sends `request` with the session token, and updates the offline and session state from the
 * outcome. Resolves with a complete successful response or rejects with an `ApiError`.
 */
export async function sendRequest(fetch: HttpFetch, request: Request): Promise<Response> {
  const { token } = useSessionStore.getState();
  try {
    const response = await fetchWithTimeout(fetch, request, token);
    markOnline();
    return response;
  } catch (error) {
    if (isConnectionError(error)) markOffline();
    else markOnline();

    if (token && hasErrorCode(error, 'invalid_session')) rejectSessionToken(token);
    throw error;
  }
}

async function fetchWithTimeout(
  fetch: HttpFetch,
  request: Request,
  token: string | null,
): Promise<Response> {
  const acceptedType = request.headers.get('Accept') ?? 'application/json';
  const headers: Record<string, string> = { Accept: acceptedType };
  const body = (await request.text()) || undefined;
  if (body) headers['Content-Type'] = 'application/json';
  if (token) headers.Authorization = `Bearer ${token}`;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers,
      body,
      signal: controller.signal,
    });
    return await bufferResponse(response, acceptedType);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // expo/fetch rejects with the same plain Error for an abort and a network failure.
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function bufferResponse(
  response: Awaited<ReturnType<HttpFetch>>,
  acceptedType: string,
): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return new Response(null, { status });

  const text = await response.text();
  const contentType = headers.get('Content-Type') ?? '';
  // On Android a connection lost mid-body resolves with partial text, on which this throws.
  const json = contentType.includes('json') ? JSON.parse(text) : null;

  if (contentType.startsWith('application/problem+json')) throw new ApiError(json.code, json);
  // Any other failure or content type comes from a proxy or a captive portal.
  if (status >= 300 || !contentType.startsWith(acceptedType)) throw new ApiError('unreachable');
  if (acceptedType === 'text/csv' && !isCompleteCsv(text, headers))
    throw new ApiError('unreachable');
  return new Response(text, { status, headers });
}

/** A truncated CSV still parses, so its size is compared with the byte count that the server sent. */
function isCompleteCsv(text: string, headers: Headers): boolean {
  const byteCount = new TextEncoder().encode(ensureByteOrderMark(text)).length;
  return byteCount === Number(headers.get('X-Uncompressed-Length'));
}
