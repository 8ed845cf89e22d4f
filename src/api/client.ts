import createClient, { type Client } from 'openapi-fetch';
import { createContext } from 'react';
import type { Services } from '@/services/services';
import { useRequiredContext } from '@/utils/useRequiredContext';
import type { paths } from './schema';
import { sendRequest } from './transport';

export type ApiClient = Client<paths>;

export function createApiClient({
  apiBaseUrl,
  fetch,
}: Pick<Services, 'apiBaseUrl' | 'fetch'>): ApiClient {
  return createClient<paths>({
    baseUrl: apiBaseUrl,
    fetch: (request) => sendRequest(fetch, request),
  });
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}

export type ApiResult<Data> = Promise<{ data?: Data }>;

/** `sendRequest` rejects on every failure, so a resolved call always has its data. */
export async function unwrapData<Data>(result: ApiResult<Data>): Promise<Data> {
  return (await result).data as Data;
}

/** The request options for a path with an `{id}` parameter. */
export function withId(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}
